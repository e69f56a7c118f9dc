// Today's exams: each counts down, offers its weakest questions near the day, and then to retire them.
import {
  counted,
  daysUntil,
  RUN_UP_DAYS,
  type Moment,
  type Question,
} from '@mistake-journal/shared';
import { router } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Target from 'lucide-react-native/icons/target';
import { useMemo, type ReactNode } from 'react';
import { useAccount } from '../../features/account/useAccount';
import { closeExam, doneWith, removeExam } from '../../features/exams/examActions';
import {
  countdownWords,
  examDateWords,
  paceWords,
  weakestWords,
} from '../../features/exams/examWords';
import { selectExams, type NamedExam } from '../../features/exams/selectors';
import { useExamPlan, useExamRanking } from '../../features/exams/useExamPlan';
import { selectAreLogsLoaded, selectQuestions } from '../../features/journal/selectors';
import { useAppSelector, useFocusedSelector } from '../../store/hooks';
import { themedStyles } from '../../theme/useTheme';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { ProgressTrack } from '../ProgressTrack';
import { RaisedButton } from '../RaisedButton';
import { Hint } from '../Text';
import { TextButton } from '../TextButton';

const NO_QUESTIONS: Question[] = [];

interface Props {
  exam: NamedExam;
  moment: Moment;
}

function ComingExam({ exam, moment }: Props): ReactNode {
  const styles = useStyles();
  const plan = useExamPlan(exam, moment);
  const areLogsLoaded = useAppSelector(selectAreLogsLoaded);
  const { questions, daysLeft, notYetSeen, sittingSize } = plan;
  const isNear = daysLeft <= RUN_UP_DAYS;
  // The memory model reads each history once, so doing it now spares the tap a wait.
  useExamRanking(exam, isNear ? questions : NO_QUESTIONS, moment);
  return (
    <Card role="group" aria-label={`${exam.name} exam`} style={styles.card}>
      <ListRow
        icon={GraduationCap}
        tone={isNear ? 'amber' : 'violet'}
        label={`${exam.name} exam ${countdownWords(daysLeft)}`}
        detail={`${examDateWords(exam, moment.now)} · ${counted(questions.length, 'question')}`}
        onPress={() => router.push(`/exam/${exam.id}`)}
      />
      {isNear && questions.length > 0 && (
        <>
          <ProgressTrack
            label="Seen before the exam"
            fraction={1 - notYetSeen / questions.length}
          />
          <Hint>{areLogsLoaded ? paceWords(plan) : ' '}</Hint>
          {sittingSize > 0 && (
            <RaisedButton
              label={weakestWords(sittingSize)}
              icon={Target}
              tone="plain"
              onPress={plan.start}
            />
          )}
        </>
      )}
    </Card>
  );
}

function PastExam({ exam, moment }: Props): ReactNode {
  const { journal } = useAccount();
  const exams = useAppSelector(selectExams);
  const questions = useFocusedSelector(selectQuestions);
  const done = useMemo(
    () => doneWith(exam, exams, questions, moment),
    [exam, exams, questions, moment],
  );
  const offer = `Retire its ${counted(done.length, 'question')}? Retired questions leave Today and stay in your Library.`;
  return (
    <Banner
      tone="emerald"
      icon={PartyPopper}
      message={`Your ${exam.name} exam is behind you. ${done.length ? offer : 'Well done.'}`}
    >
      <TextButton
        label={done.length ? 'Keep reviewing' : 'Dismiss'}
        tone="plain"
        onPress={() => removeExam(journal, exam)}
      />
      {done.length > 0 && (
        <TextButton
          label={`Retire ${done.length}`}
          tone="emerald"
          onPress={() => closeExam(journal, exam, done)}
        />
      )}
    </Banner>
  );
}

export function ExamCards({ moment }: { moment: Moment }): ReactNode {
  return useAppSelector(selectExams).map((exam) => {
    const Shown = daysUntil(exam, moment) < 0 ? PastExam : ComingExam;
    return <Shown key={exam.id} exam={exam} moment={moment} />;
  });
}

const useStyles = themedStyles(({ spacing }) => ({ card: { padding: spacing.md } }));
