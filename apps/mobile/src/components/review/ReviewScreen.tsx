// The review sitting's frame: header, then the current question or the summary, then the bottom bar.
import type { Moment } from '@mistake-journal/shared';
import Sun from 'lucide-react-native/icons/sun';
import { useEffect, type ReactNode } from 'react';
import { useMoment } from '../../features/clock/useMoment';
import { reviewChanged } from '../../features/review/reviewSlice';
import {
  selectProgress,
  selectSteps,
  selectTurn,
  selectTurnQuestion,
} from '../../features/review/selectors';
import { moveOn } from '../../features/review/sittingActions';
import { leaveSitting, refreshSitting } from '../../features/review/sittings';
import { useSittingControls } from '../../features/review/useSittingControls';
import { showToast } from '../../lib/toast';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useIsTablet } from '../../theme/useTheme';
import { Banner } from '../Banner';
import { EmptyState } from '../EmptyState';
import { RaisedButton } from '../RaisedButton';
import { goBack, Screen } from '../Screen';
import { UndoButton } from '../UndoButton';
import { BottomBar } from './BottomBar';
import { QuestionTools } from './QuestionTools';
import { SittingSummary } from './SittingSummary';
import { TurnView } from './TurnView';

export function ReviewScreen(): ReactNode {
  const isUnderWay = useAppSelector((state) => Boolean(selectProgress(state)));
  const isRestored = useAppSelector((state) => state.review.isRestored);
  if (isUnderWay) return <Sitting />;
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

// Each part reads the turn for itself, so that a tap redraws only what it changes.
function Sitting(): ReactNode {
  const dispatch = useAppDispatch();
  const isTablet = useIsTablet();
  const moment = useMoment();
  const [controls, problem] = useSittingControls();
  const hasTurn = useAppSelector((state) => Boolean(selectTurn(state)));
  const canUndo = useAppSelector((state) => selectSteps(state).length > 0);
  const deletedId = useAppSelector((state) =>
    selectTurnQuestion(state) ? undefined : selectTurn(state)?.questionId,
  );

  useEffect(() => {
    dispatch(reviewChanged({ isOpen: true }));
    dispatch(refreshSitting({ isOpening: true }));
    return () => dispatch(leaveSitting());
  }, [dispatch]);

  useEffect(() => {
    if (!deletedId) return;
    showToast('That question was deleted, so it is left out.');
    dispatch(moveOn());
  }, [dispatch, deletedId]);

  return (
    <Screen
      title="Review"
      leave="close"
      layout={hasTurn ? 'bare' : 'scroll'}
      wide={isTablet && hasTurn}
      actions={
        <>
          <CurrentTools />
          <UndoButton disabled={!canUndo} onPress={controls.undo} />
        </>
      }
      footer={
        <>
          {problem ? <Banner message={problem} tone="rose" /> : null}
          <BottomBar moment={moment} controls={controls} />
        </>
      }
    >
      {hasTurn ? (
        <CurrentTurn moment={moment} onSkip={controls.skip} />
      ) : (
        <SittingSummary moment={moment} />
      )}
    </Screen>
  );
}

function CurrentTools(): ReactNode {
  const question = useAppSelector(selectTurnQuestion);
  const isRevealed = useAppSelector((state) => Boolean(selectTurn(state)?.isRevealed));
  return question && <QuestionTools question={question} isRevealed={isRevealed} />;
}

function CurrentTurn(props: { moment: Moment; onSkip: () => void }): ReactNode {
  const turn = useAppSelector(selectTurn);
  const question = useAppSelector(selectTurnQuestion);
  return turn && question && <TurnView turn={turn} question={question} {...props} />;
}
