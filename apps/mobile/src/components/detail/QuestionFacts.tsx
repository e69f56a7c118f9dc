// A question's next due date, with the way to retire it, and its details.
import {
  counted,
  dueTime,
  isNew,
  MISTAKE_TYPE_LABELS,
  type Question,
} from '@mistake-journal/shared';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Notebook from 'lucide-react-native/icons/notebook';
import type { ReactNode } from 'react';
import { useAccount } from '../../features/account/useAccount';
import { dateWords, dueWords } from '../../features/clock/dateWords';
import { useMoment } from '../../features/clock/useMoment';
import { selectNotebooks } from '../../features/journal/selectors';
import { retireWithUndo } from '../../features/review/retire';
import { useAppSelector } from '../../store/hooks';
import { useTheme } from '../../theme/useTheme';
import { Card } from '../Card';
import { Badge, PillRow } from '../Chip';
import { Row } from '../layout';
import { MarkBadges } from '../marks/MarkBadges';
import { RowWords } from '../RowWords';
import { TextButton } from '../TextButton';

export function QuestionFacts({ question }: { question: Question }): ReactNode {
  const { colours } = useTheme();
  const { journal } = useAccount();
  const { now, timezone } = useMoment();
  const notebooks = useAppSelector(selectNotebooks).filter(({ id }) =>
    question.notebookIds.includes(id),
  );
  const { srs, retired, difficulty, mistakeType } = question;
  const record = isNew(srs)
    ? [`Added ${dateWords(question.createdAt, now)}`]
    : [
        !retired && dateWords(dueTime(srs, timezone), now),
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
      <Row gap="md">
        <CalendarClock size={24} color={colours.tones.violet.ink} />
        <RowWords
          label={retired ? 'Retired' : dueWords(srs, { now, timezone })}
          detail={record.filter(Boolean).join(' · ')}
        />
        <TextButton
          label={retired ? 'Bring back' : 'Retire'}
          onPress={() => retireWithUndo(journal, [question.id], !retired)}
        />
      </Row>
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
