// A question's reviews in its detail. What would give the answer away waits for the reveal or for a
// tap: every correct method, and all that was written before today.
import {
  startOfToday,
  type Question,
  type Reflection,
  type ReviewLog,
} from '@mistake-journal/shared';
import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactNode } from 'react';
import { useMoment } from '../../features/clock/useMoment';
import { selectLogs } from '../../features/journal/selectors';
import { EMPTY_REFLECTION, hasMethod, hasReflection } from '../../features/reflection/reflection';
import { useFocusedSelector } from '../../store/hooks';
import { Card } from '../Card';
import { Hint, Text } from '../Text';
import { TextButton } from '../TextButton';
import { CorrectionSheet } from './CorrectionSheet';
import { Timeline } from './Timeline';

interface Props {
  question: Question;
  isRevealed: boolean;
}

export function ReflectionHistory({ question, isRevealed }: Props): ReactNode {
  const { now, timezone } = useMoment();
  const logs = useFocusedSelector((state) => selectLogs(state, question.id));
  const [wasAsked, setAsked] = useState(false);
  const [corrected, setCorrected] = useState<ReviewLog>();
  if (!logs.length) return null;
  const today = startOfToday(now, timezone);
  const givesAway = (log: ReviewLog): boolean =>
    log.at < today ? hasReflection(log) : hasMethod(log);
  const isHiding = !isRevealed && !wasAsked && logs.some(givesAway);
  const shownOf = (log: ReviewLog): Reflection | undefined => {
    if (!isHiding || !givesAway(log)) return undefined;
    const { whyMissed, concept, mistakeType } = log;
    return log.at < today
      ? EMPTY_REFLECTION
      : { ...EMPTY_REFLECTION, whyMissed, concept, mistakeType };
  };
  return (
    <Card>
      <Text look="subheading">Reflection history</Text>
      {isHiding && (
        <>
          <Hint>Whatever may give the answer away is hidden.</Hint>
          <TextButton label="Show reflections" icon={Eye} onPress={() => setAsked(true)} />
        </>
      )}
      <Timeline logs={logs} censored={shownOf} onCorrect={setCorrected} />
      {corrected && (
        <CorrectionSheet
          log={corrected}
          subject={question.subject}
          onClose={() => setCorrected(undefined)}
        />
      )}
    </Card>
  );
}
