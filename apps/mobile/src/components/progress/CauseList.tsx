// The concepts, mistake types or chapters behind the most recent misses, each with its trend.
import {
  counted,
  trendOf,
  type Cause,
  type CauseKind,
  type ProgressReport,
} from '@mistake-journal/shared';
import type { Tone, Trend } from '@mistake-journal/shared';
import type { LucideIcon } from 'lucide-react-native';
import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePractise } from '../../features/progress/useProgress';
import { themedStyles } from '../../theme/useTheme';
import { Card } from '../Card';
import { Badge, PillRow } from '../Chip';
import { fill, Row } from '../layout';
import { Hint, Text } from '../Text';
import { TextButton } from '../TextButton';

const FIRST_PAGE = 3;
const PAGE = 10;

const KINDS: Record<CauseKind, { title: string; none: string }> = {
  concepts: {
    title: 'Concepts',
    none: 'Name the concept you forgot when you reflect, and the ones that recur show here.',
  },
  mistakeTypes: {
    title: 'Mistake types',
    none: 'Tap a mistake type when you reflect, and your habits show here.',
  },
  chapters: {
    title: 'Chapters',
    none: 'Give your questions a chapter, and the hardest ones show here.',
  },
};

function trendLook(
  trend: Trend,
  before: number,
): { label: string; tone?: Tone; icon?: LucideIcon } {
  switch (trend) {
    case 'rising':
      return { label: `Up from ${before}`, tone: 'rose', icon: TrendingUp };
    case 'falling':
      return { label: `Down from ${before}`, tone: 'emerald', icon: TrendingDown };
    case 'steady':
      return { label: 'About the same', icon: MoveRight };
    case 'unknown':
      return { label: 'No trend yet' };
  }
}

function CauseRow({ cause, most, trend }: { cause: Cause; most: number; trend: Trend }): ReactNode {
  const styles = useStyles();
  const practise = usePractise();
  const name = [cause.subject, cause.name].filter(Boolean).join(' · ');
  return (
    <View role="listitem" style={styles.row}>
      <Row gap="sm">
        <Text look="strong" numberOfLines={2} style={fill}>
          {name}
        </Text>
        <Text look="smallStrong">{counted(cause.recent, 'miss', 'misses')}</Text>
      </Row>
      <View style={[styles.bar, { width: `${(100 * cause.recent) / most}%` }]} />
      <PillRow style={styles.ends}>
        <Badge {...trendLook(trend, cause.before)} />
        {cause.questions.length > 0 && (
          <TextButton
            label="Practise these"
            aria-label={`Practise these: ${name}`}
            onPress={() => practise(cause)}
            style={styles.practise}
          />
        )}
      </PillRow>
    </View>
  );
}

export function CauseList({
  kind,
  report,
}: {
  kind: CauseKind;
  report: ProgressReport;
}): ReactNode {
  const [count, setCount] = useState(FIRST_PAGE);
  const { title, none } = KINDS[kind];
  const causes = report[kind];
  return (
    <Card>
      <Text look="subheading" aria-level={3}>
        {title}
      </Text>
      {causes.length ? (
        <View role="list" aria-label={title}>
          {causes.slice(0, count).map((cause) => (
            <CauseRow
              key={cause.key}
              cause={cause}
              most={causes[0].recent}
              trend={trendOf(cause, report.canCompare)}
            />
          ))}
        </View>
      ) : (
        <Hint>{`Too little to tell. ${none}`}</Hint>
      )}
      {causes.length > count && (
        <TextButton
          label="Show more"
          aria-label={`Show more ${title.toLowerCase()}`}
          tone="plain"
          onPress={() => setCount(count + PAGE)}
          style={{ marginVertical: -8 }}
        />
      )}
    </Card>
  );
}

const useStyles = themedStyles(({ colours, radii, spacing }) => ({
  row: { paddingTop: spacing.xs },
  bar: {
    height: 6,
    minWidth: 6,
    marginTop: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colours.accentLight,
  },
  ends: { justifyContent: 'space-between', minHeight: 44 },
  practise: { marginRight: -spacing.sm },
}));
