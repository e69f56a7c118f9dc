// The review session's frame: header, then the current question or the summary, then the bottom bar.
import Sun from 'lucide-react-native/icons/sun';
import Undo from 'lucide-react-native/icons/undo-2';
import { useEffect, type ReactNode } from 'react';
import { useMoment } from '../../features/clock/useMoment';
import { selectQuestion } from '../../features/journal/selectors';
import { reviewChanged } from '../../features/review/reviewSlice';
import { selectProgress, selectSteps } from '../../features/review/selectors';
import type { Progress } from '../../features/review/session';
import { leaveSession, moveOn } from '../../features/review/sessionActions';
import { useSessionControls } from '../../features/review/useSessionControls';
import { showToast } from '../../lib/toast';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useIsTablet } from '../../theme/useTheme';
import { Banner } from '../Banner';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { RaisedButton } from '../RaisedButton';
import { goBack, Screen } from '../Screen';
import { BottomBar } from './BottomBar';
import { QuestionTools } from './QuestionTools';
import { SessionSummary } from './SessionSummary';
import { TurnView } from './TurnView';

export function ReviewScreen(): ReactNode {
  const progress = useAppSelector(selectProgress);
  const isRestored = useAppSelector((state) => state.review.isRestored);
  if (progress) return <Session progress={progress} />;
  return (
    <Screen title="Review" leave="close">
      {isRestored && (
        <EmptyState
          icon={Sun}
          title="No review is under way"
          message="Start one from Today, a notebook or the Library."
        >
          <RaisedButton label="Done" onPress={goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}

function Session({ progress }: { progress: Progress }): ReactNode {
  const dispatch = useAppDispatch();
  const isTablet = useIsTablet();
  const moment = useMoment();
  const [controls, problem] = useSessionControls();
  const { turn } = progress;
  const question = useAppSelector((state) => turn && selectQuestion(state, turn.questionId));
  const canUndo = useAppSelector((state) => selectSteps(state).length > 0);

  useEffect(() => {
    dispatch(reviewChanged({ isOpen: true }));
    return () => dispatch(leaveSession());
  }, [dispatch]);

  useEffect(() => {
    if (!turn || question) return;
    showToast('That question was deleted, so it is left out.');
    dispatch(moveOn());
  }, [dispatch, turn, question]);

  return (
    <Screen
      title="Review"
      leave="close"
      layout={turn ? 'bare' : 'scroll'}
      wide={isTablet && Boolean(turn)}
      actions={
        <>
          {question && <QuestionTools question={question} />}
          <IconButton icon={Undo} label="Undo" disabled={!canUndo} onPress={controls.undo} />
        </>
      }
      footer={
        <>
          {problem ? <Banner message={problem} tone="rose" /> : null}
          <BottomBar progress={progress} question={question} moment={moment} controls={controls} />
        </>
      }
    >
      {!turn && <SessionSummary moment={moment} />}
      {turn && question && (
        <TurnView turn={turn} question={question} moment={moment} onSkip={controls.skip} />
      )}
    </Screen>
  );
}
