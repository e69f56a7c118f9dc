// The small square that shows whether a row or a page has been chosen.
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles, useTheme } from '../../theme/useTheme';

export function Tick({ isOn, isRound }: { isOn: boolean; isRound?: boolean }): ReactNode {
  const { colours } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.tick, isRound && styles.round, isOn && styles.ticked]}>
      {isOn && <Check size={16} color={colours.onAccent} />}
    </View>
  );
}

const useStyles = themedStyles(({ colours, radii, tile }) => ({
  tick: {
    ...tile(24),
    borderWidth: 2,
    borderColor: colours.accentLight,
    borderRadius: radii.sm,
    backgroundColor: colours.surface,
  },
  round: { borderRadius: radii.round },
  ticked: { borderColor: colours.accent, backgroundColor: colours.accent },
}));
