// One exam: its countdown, and its questions in the order in which they will be offered.
import type { Question, Readiness, Tone } from '@mistake-journal/shared';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Pencil from 'lucide-react-native/icons/pencil';
import Target from 'lucide-react-native/icons/target';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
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
import { rankForExam, useExamPlan } from '../../features/exams/useExamPlan';
import { useStudied, type Study } from '../../features/progress/useStudied';
import { useAppSelector } from '../../store/hooks';
import { useTheme } from '../../theme/useTheme';
import { Badge } from '../Chip';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { QuestionList } from '../library/QuestionList';
import { QuestionCard } from '../question/QuestionCard';
import { RaisedButton } from '../RaisedButton';
import { goBack, Screen } from '../Screen';
import { Hint, Text } from '../Text';
import { ExamSheet } from './ExamSheet';

const SEEN_WORDS = { inRunUp: 'Seen', today: 'Seen today' };

function toneOf(missChance: number): Tone {
  if (missChance >= 0.3) return 'rose';
  return missChance >= 0.1 ? 'amber' : 'emerald';
}

function rowFor({ question, seen, missChance }: Readiness): ReactElement {
  return (
    <QuestionCard question={question}>
      <Badge
        label={`${Math.max(1, Math.round(100 * missChance))}% chance of a miss`}
        tone={toneOf(missChance)}
      />
      {seen !== 'notYet' && <Badge label={SEEN_WORDS[seen]} />}
    </QuestionCard>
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
  const study: Study<Readiness[]> = useCallback(
    (...how) => rankForExam(exam, questions, ...how),
    [exam, questions],
  );
  const ranked = useStudied(study, moment);
  const list = useMemo(() => {
    const readiness = new Map(ranked?.map((each) => [each.question, each]));
    return {
      questions: [...readiness.keys()],
      renderRow: (question: Question) => rowFor(readiness.get(question)!),
    };
  }, [ranked]);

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
      layout="fixed"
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
      <QuestionList
        {...list}
        empty={
          ranked ? (
            noQuestions
          ) : (
            <ActivityIndicator aria-label="Ranking the questions" color={colours.accent} />
          )
        }
      />
      {isEditing && <ExamSheet exam={exam} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
