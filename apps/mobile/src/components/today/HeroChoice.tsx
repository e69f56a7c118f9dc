// One choice among a few, as pills on the violet card.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme/useTheme';
import { ChipLine } from '../Chip';
import { Radios, type ChoiceProps } from '../Radios';
import { Text } from '../Text';

export function HeroChoice<Value>(props: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.group}>
      <ChipLine>
        <Radios {...props} style={styles.target}>
          {(label, isOn) => (
            <View style={[styles.pill, isOn && styles.chosen]}>
              <Text
                look="smallStrong"
                tone="onAccent"
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
                style={isOn && styles.chosenLabel}
              >
                {label}
              </Text>
            </View>
          )}
        </Radios>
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
