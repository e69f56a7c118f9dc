// The pieces that styles are built from. `themedStyles` hands them over with the tokens.
import { radii, type Palette } from '@mistake-journal/shared';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';

/** Fits a view, a text and an image alike. */
type Part = ViewStyle & TextStyle & ImageStyle;

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

export type StyleParts = Record<'row' | 'centred' | 'outlined', Part> &
  Record<'column' | 'tile' | 'disc', (size: number) => Part>;

export const styleParts = ({ outline, surface }: Palette): StyleParts => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  centred,
  outlined: {
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: outline,
    backgroundColor: surface,
  },
  column: (maxWidth: number) => ({ width: '100%', maxWidth, alignSelf: 'center' }),
  tile: (side: number) => ({ ...centred, width: side, height: side, borderRadius: radii.md }),
  disc: (side: number) => ({ ...centred, width: side, height: side, borderRadius: radii.round }),
});
