// A question's next due date and its details.
import { counted, isNew, MISTAKE_TYPE_LABELS, type Question } from '@mistake-journal/shared';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Notebook from 'lucide-react-native/icons/notebook';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { dateWords, dueWords } from '../../features/clock/dateWords';
import { useMoment } from '../../features/clock/useMoment';
import { selectNotebooks } from '../../features/journal/selectors';
import { useAppSelector } from '../../store/hooks';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { Card } from '../Card';
import { Badge, PillRow } from '../Chip';
import { MarkBadges } from '../marks/MarkBadges';
import { Text } from '../Text';

export function QuestionFacts({ question }: { question: Question }): ReactNode {
  const { colours } = useTheme();
  const styles = useStyles();
  const { now } = useMoment();
  const notebooks = useAppSelector(selectNotebooks).filter(({ id }) =>
    question.notebookIds.includes(id),
  );
  const { srs, difficulty, mistakeType } = question;
  const record = isNew(srs)
    ? [`Added ${dateWords(question.createdAt, now)}`]
    : [
        dateWords(srs.dueAt, now),
        counted(srs.reps, 'review'),
        srs.lapses && `missed ${srs.lapses}×`,
      ];
  const details = [
    question.subject,
    question.chapter,
    question.examRange,
    difficulty && `Difficulty ${difficulty}`,
  ];
  return (
    <Card>
      <View style={styles.schedule}>
        <CalendarClock size={24} color={colours.tones.violet.ink} />
        <View style={styles.words}>
          <Text look="strong">{dueWords(srs, now)}</Text>
          <Text look="small" tone="soft">
            {record.filter(Boolean).join(' · ')}
          </Text>
        </View>
      </View>
      <PillRow>
        {details.map((detail, index) => (detail ? <Badge key={index} label={detail} /> : null))}
        {mistakeType && <Badge label={MISTAKE_TYPE_LABELS[mistakeType]} tone="rose" />}
        <MarkBadges question={question} />
        {question.tags.map((tag) => (
          <Badge key={tag} label={`#${tag}`} tone="violet" />
        ))}
        {notebooks.map((notebook) => (
          <Badge key={notebook.id} label={notebook.name} icon={Notebook} tone="emerald" />
        ))}
      </PillRow>
    </Card>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  schedule: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1 },
}));
