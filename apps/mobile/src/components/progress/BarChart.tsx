// A small chart of upright bars. To a screen reader it is one sentence.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme/useTheme';
import { Text } from '../Text';

const TALLEST = 84;
const SHORTEST = 3;

export interface Bar {
  /** From 0 to 1; a larger one is drawn with a break in it. Absent where there is too little to draw. */
  size?: number;
  value: string;
  name: string;
  /** How a screen reader says it. */
  words: string;
  isNow?: boolean;
}

export function BarChart({ label, bars }: { label: string; bars: Bar[] }): ReactNode {
  const styles = useStyles();
  const description = `${label}. ${bars.map(({ words }) => words).join('; ')}.`;
  const small = {
    look: 'caption',
    allowFontScaling: false,
    centred: true,
    style: styles.small,
  } as const;
  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      {bars.map(({ size, value, name, isNow }, index) => (
        <View key={index} style={styles.column}>
          <Text {...small} tone={size ? undefined : 'soft'}>
            {value}
          </Text>
          <View
            style={[
              styles.bar,
              isNow && styles.now,
              !size && styles.empty,
              { height: Math.max(SHORTEST, TALLEST * Math.min(1, size ?? 0)) },
            ]}
          >
            {(size ?? 0) > 1 && <View style={styles.break} />}
          </View>
          <Text {...small} tone={isNow ? 'violet' : 'soft'}>
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colours, spacing }) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end', marginTop: spacing.xs },
  column: { flex: 1, alignItems: 'center', gap: 2 },
  // Wider than its column, so that three digits never wrap.
  small: { width: 44, fontSize: 11, lineHeight: 14 },
  bar: { width: '72%', maxWidth: 36, borderRadius: 6, backgroundColor: colours.accentLight },
  now: { backgroundColor: colours.accent },
  break: {
    height: 4,
    marginTop: 14,
    marginHorizontal: -1,
    backgroundColor: colours.surface,
    transform: [{ skewY: '-18deg' }],
  },
  empty: { backgroundColor: colours.track },
}));
