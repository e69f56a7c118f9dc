// One question's turn: the status row and progress bar, and the question's own page under them.
import type { Moment, Question } from '@mistake-journal/shared';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { markViewed } from '../../features/questions/questionActions';
import { selectPlace } from '../../features/review/selectors';
import type { Turn } from '../../features/review/session';
import { useAppSelector } from '../../store/hooks';
import { themedStyles, useIsTablet } from '../../theme/useTheme';
import { ProgressTrack } from '../ProgressTrack';
import { GlancePanel, GlanceStrip } from './Glance';
import { LoadAhead } from './LoadAhead';
import { QuestionPage } from './QuestionPage';
import { StatusRow } from './StatusRow';

interface Props {
  turn: Turn;
  question: Question;
  moment: Moment;
  onSkip: () => void;
}

export function TurnView({ turn, question, moment, onSkip }: Props): ReactNode {
  const styles = useStyles();
  const isTablet = useIsTablet();
  const { number, total, nextId } = useAppSelector((state) => selectPlace(state, moment.now));
  const { logId, questionId } = turn;

  // Named by turn, because a field that is removed while focused reports no blur.
  const [typing, setTyping] = useState<{ logId: string; isGlancing?: boolean }>();
  const onTyping = useCallback(
    (isTyping: boolean) => setTyping(isTyping ? { logId } : undefined),
    [logId],
  );
  const glance = !isTablet && typing?.logId === logId ? typing : undefined;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`Question ${number}`);
    // A device that cannot store this says so when the grade is given.
    markViewed(questionId).catch(() => {});
  }, [questionId, number]);

  return (
    <>
      <View style={styles.status}>
        {glance ? (
          <GlanceStrip
            question={question}
            isOpen={Boolean(glance.isGlancing)}
            onPress={() => setTyping({ logId, isGlancing: !glance.isGlancing })}
          />
        ) : (
          <StatusRow question={question} moment={moment} place={`${number} of ${total}`} />
        )}
        <ProgressTrack label="Progress" fraction={(number - 1) / total} />
      </View>
      <View style={styles.fill}>
        <QuestionPage
          key={logId}
          question={question}
          isRevealed={Boolean(turn.isRevealed)}
          onTyping={onTyping}
          onSkip={onSkip}
        />
        {glance?.isGlancing && <GlancePanel question={question} />}
      </View>
      <LoadAhead questionId={questionId} role="answer" />
      {nextId && <LoadAhead questionId={nextId} role="question" />}
    </>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  status: { marginTop: -spacing.sm, paddingHorizontal: spacing.gutter },
  fill: { flex: 1 },
}));
