// The reflection after the reveal: the last one to reuse, the three parts, and what they point to.
import type { Question, Reflection } from '@mistake-journal/shared';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import type { View } from 'react-native';
import { selectLogs } from '../../features/journal/selectors';
import { filledFrom, hasReflection } from '../../features/reflection/reflection';
import { editReflection, makeInkMethod } from '../../features/review/attemptActions';
import { workingOf } from '../../features/review/ink';
import { selectAttempt } from '../../features/review/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Banner } from '../Banner';
import { ConceptPattern } from '../reflection/ConceptPattern';
import { LastReflection } from '../reflection/LastReflection';
import { MethodAttachments } from '../reflection/MethodAttachments';
import { ReflectionFields } from '../reflection/ReflectionFields';

const LAPSES_BEFORE_PROMPT = 4;

interface Props {
  question: Question;
  onTyping: (part: View | null) => void;
  onOpenPad: () => void;
}

export function ReflectionPanel({ question, onTyping, onOpenPad }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { id, subject, srs } = question;
  const reflection = useAppSelector((state) => selectAttempt(state, id).reflection);
  const earlier = useAppSelector((state) => selectLogs(state, id)).filter(hasReflection);
  const change = (next: Reflection): void => dispatch(editReflection(id, next));
  const concept = reflection.concept.trim() || earlier.findLast((log) => log.concept)?.concept;
  const hasWorking = useAppSelector((state) => Boolean(workingOf(selectAttempt(state, id).ink)));

  function takeWorking(): void {
    dispatch(makeInkMethod(id));
    if (!hasWorking) onOpenPad();
  }

  return (
    <>
      <LastReflection logs={earlier} onReuse={(last) => change(filledFrom(last, reflection))} />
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
        methodNote={
          <MethodAttachments
            value={reflection}
            onChange={change}
            working={{
              label: hasWorking ? 'Use my working' : 'Write by hand',
              onPress: takeWorking,
            }}
          />
        }
      />
    </>
  );
}
