// The pieces that styles are built from. `themedStyles` hands them over with the tokens.
import { radii, type Palette } from '@mistake-journal/shared';

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

export const styleParts = ({ outline, surface }: Palette) => ({
  row: { flexDirection: 'row', alignItems: 'center' } as const,
  centred,
  outlined: {
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: outline,
    backgroundColor: surface,
  },
  column: (maxWidth: number) => ({ width: '100%', maxWidth, alignSelf: 'center' }) as const,
  tile: (side: number) => ({ ...centred, width: side, height: side, borderRadius: radii.md }),
  disc: (side: number) => ({ ...centred, width: side, height: side, borderRadius: radii.round }),
});
