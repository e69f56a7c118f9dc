// One question's turn: the status row and progress bar, and the question's own page under them.
import type { Moment, Question } from '@mistake-journal/shared';
import { startTransition, useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useAccount } from '../../features/account/useAccount';
import { selectQuestion } from '../../features/journal/selectors';
import { markViewed } from '../../features/questions/questionActions';
import { selectPlace } from '../../features/review/selectors';
import type { Turn } from '../../features/review/sitting';
import { logged } from '../../lib/log';
import { useAppSelector } from '../../store/hooks';
import { themedStyles, useIsTablet } from '../../theme/useTheme';
import { fill, unseen } from '../layout';
import { ProgressTrack } from '../ProgressTrack';
import { GlancePanel, GlanceStrip } from './Glance';
import { IMAGES_AHEAD, LoadAhead } from './LoadAhead';
import { QuestionPage } from './QuestionPage';
import { StatusRow } from './StatusRow';

const READING_AFTER_MS = 250;

interface Props {
  turn: Turn;
  question: Question;
  moment: Moment;
  onSkip: () => void;
}

export function TurnView({ turn, question, moment, onSkip }: Props): ReactNode {
  const { journal } = useAccount();
  const styles = useStyles();
  const isTablet = useIsTablet();
  const { number, total, nextId } = useAppSelector((state) => selectPlace(state, moment.now));
  const { logId, questionId } = turn;

  const [typing, setTyping] = useState<{ questionId: string; isGlancing?: boolean }>();
  const onTyping = useCallback((id?: string) => setTyping(id ? { questionId: id } : undefined), []);
  // A field that is removed while focused reports no blur.
  if (typing && (typing.questionId !== questionId || !turn.isRevealed)) setTyping(undefined);
  const glance = isTablet ? undefined : typing;

  // What can wait is done once the question is on screen, and being read.
  const [readId, setReadId] = useState<string>();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`Question ${number}`);
    const timer = setTimeout(() => {
      startTransition(() => setReadId(logId));
      // A device that cannot store this says so when the grade is given.
      markViewed(journal, questionId).catch(logged('A view was not noted'));
    }, READING_AFTER_MS);
    return () => clearTimeout(timer);
  }, [journal, logId, questionId, number]);

  // The next page is built out of sight, so that a grade has only to show it.
  const next = useAppSelector((state) =>
    readId === logId && nextId ? selectQuestion(state, nextId) : undefined,
  );
  const pages = next && next.imagePaths.length <= IMAGES_AHEAD ? [question, next] : [question];

  return (
    <>
      <View style={styles.status}>
        {glance ? (
          <GlanceStrip
            question={question}
            isOpen={Boolean(glance.isGlancing)}
            onPress={() => setTyping({ questionId, isGlancing: !glance.isGlancing })}
          />
        ) : (
          <StatusRow question={question} moment={moment} place={`${number} of ${total}`} />
        )}
        <ProgressTrack label="Progress" fraction={(number - 1) / total} />
      </View>
      <View style={fill}>
        {pages.map((shown, ahead) => (
          <View
            key={`${number + ahead} ${shown.id}`}
            aria-hidden={ahead > 0}
            style={[StyleSheet.absoluteFill, ahead > 0 && unseen]}
          >
            <QuestionPage
              question={shown}
              isRevealed={!ahead && Boolean(turn.isRevealed)}
              isBeingRead={!ahead && readId === logId}
              onTyping={onTyping}
              onSkip={onSkip}
            />
          </View>
        ))}
        {glance?.isGlancing && <GlancePanel question={question} />}
      </View>
      <LoadAhead questionId={questionId} role="answer" />
      {next && <LoadAhead questionId={next.id} role="question" />}
    </>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  status: { marginTop: -spacing.sm, paddingHorizontal: spacing.gutter },
}));
