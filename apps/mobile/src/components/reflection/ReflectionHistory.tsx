// A question's reviews in its detail. Reflections from before today would give the answer away, so
// they wait for the reveal or for a tap.
import { startOfToday, type Question, type ReviewLog } from '@mistake-journal/shared';
import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactNode } from 'react';
import { useMoment } from '../../features/clock/useMoment';
import { selectLogs } from '../../features/journal/selectors';
import { hasReflection } from '../../features/reflection/reflection';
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
  const isHiding =
    !isRevealed && !wasAsked && logs.some((log) => log.at < today && hasReflection(log));
  return (
    <Card>
      <Text look="subheading">Reflection history</Text>
      {isHiding && (
        <>
          <Hint>Earlier reflections are hidden, as they may give the answer away.</Hint>
          <TextButton label="Show reflections" icon={Eye} onPress={() => setAsked(true)} />
        </>
      )}
      <Timeline logs={logs} hideBefore={isHiding ? today : 0} onCorrect={setCorrected} />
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
