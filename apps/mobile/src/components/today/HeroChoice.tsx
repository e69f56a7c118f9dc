// One choice among a few, as pills on the violet card.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme/useTheme';
import { ChipLine } from '../Chip';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function HeroChoice<Value>({ label, options, value, onChange }: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <ChipLine>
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
              <View style={[styles.pill, isOn && styles.chosen]}>
                <Text
                  look="smallStrong"
                  tone="onAccent"
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.4}
                  style={isOn && styles.chosenLabel}
                >
                  {option.label}
                </Text>
              </View>
            </Tappable>
          );
        })}
      </ChipLine>
    </View>
  );
}

const useStyles = themedStyles(({ colours, radii, spacing, touchTarget }) => ({
  group: { flexShrink: 1 },
  target: {
    minHeight: touchTarget,
    maxWidth: 200,
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  pill: {
    minWidth: 52,
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radii.round,
    backgroundColor: colours.tones.violet.lip,
  },
  chosen: { backgroundColor: colours.cover },
  chosenLabel: { color: colours.pen },
}));
