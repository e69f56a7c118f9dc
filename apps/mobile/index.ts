// The address bar is set up first, because the router reads it as it loads.
import './src/lib/addressBar';
import 'expo-router/entry';
