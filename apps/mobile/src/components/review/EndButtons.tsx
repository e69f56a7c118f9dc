// The end screen's bottom bar: Done, and the next sitting where Today or an exam has more.
import type { Exam, Moment } from '@mistake-journal/shared';
import type { ReactNode } from 'react';
import { selectExam } from '../../features/exams/selectors';
import { useExamPlan } from '../../features/exams/useExamPlan';
import { selectPlan } from '../../features/review/selectors';
import { useStartReview } from '../../features/review/useStartReview';
import { useToday } from '../../features/today/useToday';
import { useAppSelector } from '../../store/hooks';
import { fill } from '../layout';
import { RaisedButton } from '../RaisedButton';
import { goBack } from '../Screen';

function Buttons({ count = 0, onNext }: { count?: number; onNext?: () => unknown }): ReactNode {
  return (
    <>
      <RaisedButton label="Done" tone={count ? 'plain' : 'violet'} onPress={goBack} style={fill} />
      {count > 0 && onNext && (
        <RaisedButton label={`Next ${count}`} onPress={onNext} style={fill} />
      )}
    </>
  );
}

function AfterToday(props: { moment: Moment; subject?: string }): ReactNode {
  const { sitting, subject } = useToday(props.moment, props.subject);
  const startReview = useStartReview();
  return (
    <Buttons
      count={sitting.length}
      onNext={() => startReview(sitting, { isToday: true, subject })}
    />
  );
}

function AfterExam({ exam, moment }: { exam: Exam; moment: Moment }): ReactNode {
  const { sittingSize, start } = useExamPlan(exam, moment);
  return <Buttons count={sittingSize} onNext={start} />;
}

export function EndButtons({ moment }: { moment: Moment }): ReactNode {
  const plan = useAppSelector(selectPlan);
  const exam = useAppSelector((state) => selectExam(state, plan?.examId ?? ''));
  if (exam) return <AfterExam exam={exam} moment={moment} />;
  return plan?.isToday ? <AfterToday moment={moment} subject={plan.subject} /> : <Buttons />;
}
