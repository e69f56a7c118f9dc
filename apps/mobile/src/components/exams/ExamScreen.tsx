// One exam: its countdown, and its questions in the order in which they will be offered.
import type { Readiness, Tone } from '@mistake-journal/shared';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Pencil from 'lucide-react-native/icons/pencil';
import Target from 'lucide-react-native/icons/target';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useDeferredValue, useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useAccount } from '../../features/account/useAccount';
import { useMoment } from '../../features/clock/useMoment';
import { removeExam } from '../../features/exams/examActions';
import {
  countdownWords,
  examDateWords,
  paceWords,
  weakestWords,
} from '../../features/exams/examWords';
import { selectExam, type NamedExam } from '../../features/exams/selectors';
import { useExamPlan, useExamRanking } from '../../features/exams/useExamPlan';
import { useAppSelector } from '../../store/hooks';
import { useTheme } from '../../theme/useTheme';
import { Badge } from '../Chip';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { QuestionCard } from '../question/QuestionCard';
import { RaisedButton } from '../RaisedButton';
import { goBack, Screen } from '../Screen';
import { Hint, Text } from '../Text';
import { TextButton } from '../TextButton';
import { ExamSheet } from './ExamSheet';

const FIRST_SCREENFUL = 6;
const PAGE = 20;
const SEEN_WORDS = { inRunUp: 'Seen', today: 'Seen today' };

function toneOf(missChance: number): Tone {
  if (missChance >= 0.3) return 'rose';
  return missChance >= 0.1 ? 'amber' : 'emerald';
}

const RankedCard = memo(function RankedCard({ question, seen, missChance }: Readiness): ReactNode {
  return (
    <QuestionCard question={question}>
      <Badge
        label={`${Math.max(1, Math.round(100 * missChance))}% chance of a miss`}
        tone={toneOf(missChance)}
      />
      {seen !== 'notYet' && <Badge label={SEEN_WORDS[seen]} />}
    </QuestionCard>
  );
});

function Ranking({ ranked }: { ranked: Readiness[] }): ReactNode {
  const { spacing } = useTheme();
  const [wanted, setWanted] = useState(PAGE);
  const count = useDeferredValue(wanted, FIRST_SCREENFUL);
  return (
    <View testID="questions" style={{ gap: spacing.md }}>
      {ranked.slice(0, count).map((readiness) => (
        <RankedCard key={readiness.question.id} {...readiness} />
      ))}
      {ranked.length > wanted && (
        <TextButton label="Show more" onPress={() => setWanted(wanted + PAGE)} />
      )}
    </View>
  );
}

export function ExamScreen({ id }: { id: string }): ReactNode {
  const exam = useAppSelector((state) => selectExam(state, id));
  if (exam) return <Preparation exam={exam} />;
  return (
    <Screen title="Exam" leave="back">
      <EmptyState
        icon={GraduationCap}
        title="This exam is not here"
        message="It was removed, or has not reached this device yet."
      />
    </Screen>
  );
}

function Preparation({ exam }: { exam: NamedExam }): ReactNode {
  const { journal } = useAccount();
  const { colours } = useTheme();
  const moment = useMoment();
  const plan = useExamPlan(exam, moment);
  const { questions, daysLeft, sittingSize } = plan;
  const [isEditing, setEditing] = useState(false);
  const ranked = useExamRanking(exam, questions, moment);

  const noQuestions = (
    <EmptyState
      icon={GraduationCap}
      title="No questions for this exam"
      message={`Questions in ${exam.name} appear here, unless they are retired.`}
    />
  );
  return (
    <Screen
      title={`${exam.name} exam`}
      leave="back"
      actions={
        <>
          <IconButton icon={Pencil} label="Change this exam" onPress={() => setEditing(true)} />
          <IconButton
            icon={Trash}
            label="Remove this exam"
            onPress={() => removeExam(journal, exam).then(goBack)}
          />
        </>
      }
      footer={
        sittingSize > 0 && (
          <RaisedButton label={weakestWords(sittingSize)} icon={Target} onPress={plan.start} />
        )
      }
    >
      <Text look="subheading">
        {daysLeft < 0 ? 'It was on ' : ''}
        {examDateWords(exam, moment.now)}
        {daysLeft < 0 ? '' : `, ${countdownWords(daysLeft)}`}
      </Text>
      {questions.length > 0 && (
        <Hint>{`${paceWords(plan)} The chances are estimates for the day, from your reviews.`}</Hint>
      )}
      {!ranked && <ActivityIndicator aria-label="Ranking the questions" color={colours.accent} />}
      {ranked && (ranked.length ? <Ranking ranked={ranked} /> : noQuestions)}
      {isEditing && <ExamSheet exam={exam} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
