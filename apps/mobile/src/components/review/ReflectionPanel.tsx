// The reflection after the reveal: the last one to reuse, the three parts, and what they point to.
import type { Question, Reflection } from '@mistake-journal/shared';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import type { View } from 'react-native';
import { selectLogs } from '../../features/journal/selectors';
import { filledFrom, hasReflection } from '../../features/reflection/reflection';
import { editAttempt } from '../../features/review/attemptActions';
import { selectAttempt } from '../../features/review/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Banner } from '../Banner';
import { ConceptPattern } from '../reflection/ConceptPattern';
import { LastReflection } from '../reflection/LastReflection';
import { ReflectionFields } from '../reflection/ReflectionFields';

const LAPSES_BEFORE_PROMPT = 4;

interface Props {
  question: Question;
  onTyping: (part: View | null) => void;
}

export function ReflectionPanel({ question, onTyping }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { id, subject, srs } = question;
  const reflection = useAppSelector((state) => selectAttempt(state, id).reflection);
  const earlier = useAppSelector((state) => selectLogs(state, id)).filter(hasReflection);
  const change = (next: Reflection): void => dispatch(editAttempt(id, { reflection: next }));
  const concept = reflection.concept.trim() || earlier.findLast((log) => log.concept)?.concept;
  return (
    <>
      <LastReflection logs={earlier} onReuse={(log) => change(filledFrom(log, reflection))} />
      {srs.lapses >= LAPSES_BEFORE_PROMPT && (
        <Banner
          icon={Sprout}
          message={`This one has slipped ${srs.lapses} times, which happens to everyone. Try rewriting the method in fresh words, one small step at a time.`}
        />
      )}
      <ReflectionFields
        value={reflection}
        onChange={change}
        subject={subject}
        onTyping={onTyping}
        conceptNote={concept ? <ConceptPattern concept={concept} questionId={id} /> : null}
      />
    </>
  );
}
