// One choice among a few, side by side.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme/useTheme';
import { Radios, type ChoiceProps } from './Radios';
import { Text } from './Text';

export function Segmented<Value>(props: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.track}>
      <Radios {...props} style={styles.target}>
        {(label, isOn) => (
          <View style={[styles.segment, isOn && styles.chosen]}>
            <Text
              look="smallStrong"
              centred
              maxFontSizeMultiplier={1.3}
              style={isOn && styles.chosenLabel}
            >
              {label}
            </Text>
          </View>
        )}
      </Radios>
    </View>
  );
}

const useStyles = themedStyles(({ colours, isDark, radii, spacing, touchTarget }) => ({
  track: { flexDirection: 'row', borderRadius: radii.lg, backgroundColor: colours.track },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: touchTarget,
    padding: 3,
    borderRadius: radii.lg,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.lg,
  },
  chosen: { backgroundColor: isDark ? colours.text : colours.surface },
  chosenLabel: { color: isDark ? colours.ground : colours.tones.violet.ink },
}));
