// What surrounds every screen: the store, the theme, gestures and toasts.
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { createStore } from '../../features/appStore';
import { HiddenPages } from '../../lib/reader/HiddenPages';
import { ignoreComposingKeys } from '../../lib/composition';
import { Themed } from '../../theme/useTheme';
import { fill } from '../layout';
import { Toasts } from '../Toasts';
import { AuthGate } from './AuthGate';

export function AppRoot(): ReactNode {
  const [store] = useState(createStore);
  useEffect(ignoreComposingKeys, []);
  return (
    <GestureHandlerRootView style={fill}>
      <Provider store={store}>
        <Themed>
          <StatusBar style="auto" />
          <AuthGate />
          <Toasts />
          <HiddenPages />
        </Themed>
      </Provider>
    </GestureHandlerRootView>
  );
}
