// One choice among a few, side by side.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme/useTheme';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value>({ label, options, value, onChange }: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isOn = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isOn}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isOn && styles.chosen]}>
              <Text
                look="smallStrong"
                centred
                maxFontSizeMultiplier={1.3}
                style={isOn && styles.chosenLabel}
              >
                {option.label}
              </Text>
            </View>
          </Tappable>
        );
      })}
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
