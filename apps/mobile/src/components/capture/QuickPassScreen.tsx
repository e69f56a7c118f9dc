// After a batch is saved: offers a pass through its questions while the exam is still fresh.
import { counted, imagesOf, LIMITS, questionTitle } from '@mistake-journal/shared';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileCheck from 'lucide-react-native/icons/file-check';
import { useMemo, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { attachAnswers, quickPassOf, type QuickPass } from '../../features/capture/quickPass';
import type { OpenDraft } from '../../features/drafts/OpenDraft';
import { useDraftState } from '../../features/drafts/useDraft';
import { selectQuestion } from '../../features/journal/selectors';
import { useAppSelector } from '../../store/hooks';
import { Banner } from '../Banner';
import { Badge } from '../Chip';
import { WithDraft } from '../drafts/WithDraft';
import { QuestionCard } from '../question/QuestionCard';
import { RaisedButton } from '../RaisedButton';
import { goBack, Screen } from '../Screen';
import { TextButton } from '../TextButton';
import { useMarkScheme } from './MarkScheme';
import { QuickPassStep } from './QuickPassStep';

function Pass({ draft, ids }: { draft: OpenDraft<QuickPass>; ids: string[] }): ReactNode {
  const { index } = useDraftState(draft);
  const questions = useAppSelector(
    (state) => ids.flatMap((id) => selectQuestion(state, id) ?? []),
    shallowEqual,
  );
  const [addScheme, scheme] = useMarkScheme({
    draft,
    asked: questions.map((question) => ({
      id: question.id,
      number: question.origin?.printedNumber,
      title: questionTitle(question),
      room: LIMITS.imagesPerQuestion - question.imagePaths.length,
    })),
    onAttach: (matches) =>
      attachAnswers(draft.journal, Object.fromEntries(matches.map((one) => [one.id, one.images]))),
  });
  const lacksAnswers = questions.some(
    (question) => question.origin?.printedNumber && imagesOf(question, 'answer').length === 0,
  );
  if (index !== undefined)
    return <QuickPassStep key={index} draft={draft} ids={ids} index={index} />;
  const footer = (
    <>
      <RaisedButton
        label={ids.length === 1 ? 'Add the answer now' : 'Add the answers now'}
        onPress={() => draft.update({ index: 0 })}
      />
      <RaisedButton label="Done" tone="plain" onPress={() => draft.finish().then(goBack)} />
    </>
  );
  return (
    <Screen title={`${counted(ids.length, 'question')} saved`} footer={footer}>
      <Banner
        tone="emerald"
        icon={CircleCheck}
        message="While you still remember, you can add the right answer and why you missed it."
      />
      {lacksAnswers && (
        <TextButton label="Add mark scheme" icon={FileCheck} onPress={() => void addScheme()} />
      )}
      {questions.map((question) => (
        <QuestionCard key={question.id} question={question}>
          {imagesOf(question, 'answer').length > 0 && <Badge label="With answer" tone="emerald" />}
        </QuestionCard>
      ))}
      {scheme}
    </Screen>
  );
}

/** `ids` are the questions' ids, with commas between them. */
export function QuickPassScreen({ ids: listed = '' }: { ids?: string }): ReactNode {
  const ids = useMemo(() => listed.split(','), [listed]);
  const kind = useMemo(() => quickPassOf(ids), [ids]);
  return (
    <WithDraft kind={kind} title="Quick pass">
      {({ draft }) => <Pass draft={draft} ids={ids} />}
    </WithDraft>
  );
}
