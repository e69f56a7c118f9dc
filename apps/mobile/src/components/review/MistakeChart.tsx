// A bar for each type of mistake that the sitting met.
import { MISTAKE_TYPE_LABELS } from '@mistake-journal/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Summary } from '../../features/review/summary';
import { themedStyles } from '../../theme/useTheme';
import { Card } from '../Card';
import { Text } from '../Text';

export function MistakeChart({ mistakeTypes }: Pick<Summary, 'mistakeTypes'>): ReactNode {
  const styles = useStyles();
  const most = mistakeTypes[0].count;
  return (
    <Card>
      <Text look="subheading">Mistake types</Text>
      {mistakeTypes.map(({ type, count }) => (
        <View
          key={type}
          accessible
          role="img"
          aria-label={`${MISTAKE_TYPE_LABELS[type]}: ${count}`}
          style={styles.row}
        >
          <Text look="small" maxFontSizeMultiplier={1.3} style={styles.name}>
            {MISTAKE_TYPE_LABELS[type]}
          </Text>
          <View style={[styles.bar, { flex: count }]} />
          <Text look="smallStrong">{count}</Text>
          <View style={{ flex: most - count }} />
        </View>
      ))}
    </Card>
  );
}

const useStyles = themedStyles(({ colours, radii, row, spacing }) => ({
  row: { ...row, gap: spacing.sm },
  name: { width: 96 },
  bar: { height: 14, borderRadius: radii.sm, backgroundColor: colours.tones.violet.ink },
}));
