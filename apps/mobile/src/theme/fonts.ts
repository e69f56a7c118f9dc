// The bundled typefaces. Each weight is imported alone, so the others stay out of the bundle.
import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import { NunitoSans_400Regular } from '@expo-google-fonts/nunito-sans/400Regular';
import { NunitoSans_700Bold } from '@expo-google-fonts/nunito-sans/700Bold';
import { Platform } from 'react-native';

export const FONT_FILES = { Fredoka_600SemiBold, NunitoSans_400Regular, NunitoSans_700Bold };

// For letters that a typeface lacks a phone falls back by itself; a browser would pick a serif.
const family = (name: keyof typeof FONT_FILES): string =>
  Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name;

export const typefaces = {
  rounded: family('Fredoka_600SemiBold'),
  reading: family('NunitoSans_400Regular'),
  readingBold: family('NunitoSans_700Bold'),
};
