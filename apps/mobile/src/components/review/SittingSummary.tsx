// The end screen: how the sitting went, what kept going wrong, and what comes next.
import { counted, type Moment } from '@mistake-journal/shared';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GRADE_LOOKS } from '../../features/review/gradeWords';
import { beginSitting } from '../../features/review/sittings';
import { selectSummary, type Summary } from '../../features/review/summary';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { themedStyles } from '../../theme/useTheme';
import { Card, HeroCard } from '../Card';
import { Badge, PillRow } from '../Chip';
import { Row } from '../layout';
import { RaisedButton } from '../RaisedButton';
import { Text } from '../Text';
import { DueNext } from './DueNext';
import { MistakeChart } from './MistakeChart';

function tally({ reviewed, practised, skipped }: Summary): string {
  const parts = [
    counted(reviewed, 'review'),
    practised > 0 && `${practised} as practice`,
    skipped > 0 && `${skipped} skipped`,
  ];
  return parts.filter(Boolean).join(' · ');
}

export function SittingSummary({ moment }: { moment: Moment }): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const summary = useAppSelector(selectSummary);
  const { grades, mistakeTypes, concepts, missedIds } = summary;
  return (
    <>
      <HeroCard>
        <View role="status">
          <Text look="title" aria-level={2} tone="onAccent">
            Review complete
          </Text>
          <Text tone="onAccent">{tally(summary)}</Text>
        </View>
      </HeroCard>
      <Row role="list" aria-label="Grades" gap="sm" stretch>
        {grades.map(({ grade, count }) => {
          const { label, tone } = GRADE_LOOKS[grade];
          return (
            <Card
              key={grade}
              accessible
              role="listitem"
              aria-label={`${label}: ${count}`}
              tone={tone}
              style={styles.grade}
            >
              <Text look="label" tone={tone} maxFontSizeMultiplier={1.4} style={styles.count}>
                {count}
              </Text>
              <Text look="smallStrong" tone={tone} maxFontSizeMultiplier={1.4}>
                {label}
              </Text>
            </Card>
          );
        })}
      </Row>
      <DueNext moment={moment} />
      {missedIds.length > 0 && (
        <RaisedButton
          label="Practise the missed ones"
          icon={Dumbbell}
          tone="plain"
          onPress={() => dispatch(beginSitting(missedIds, { isPractising: true }))}
        />
      )}
      {mistakeTypes.length > 0 && <MistakeChart mistakeTypes={mistakeTypes} />}
      {concepts.length > 0 && (
        <Card>
          <Text look="subheading">Concepts that came up</Text>
          <PillRow>
            {concepts.map((concept) => (
              <Badge key={concept} label={concept} tone="violet" />
            ))}
          </PillRow>
        </Card>
      )}
    </>
  );
}

const useStyles = themedStyles(({ fontSizes, radii, spacing }) => ({
  grade: {
    flex: 1,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  count: { fontSize: fontSizes.title, lineHeight: 34 },
}));
