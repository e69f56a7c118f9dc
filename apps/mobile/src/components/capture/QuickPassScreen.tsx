// After a batch is saved: offers a pass through its questions while the exam is still fresh.
import { counted } from '@mistake-journal/shared';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo, type ReactNode } from 'react';
import { quickPassOf, type QuickPass } from '../../features/capture/quickPass';
import type { OpenDraft } from '../../features/drafts/OpenDraft';
import { useDraftState } from '../../features/drafts/useDraft';
import { selectQuestion } from '../../features/journal/selectors';
import { useAppSelector } from '../../store/hooks';
import { Banner } from '../Banner';
import { WithDraft } from '../drafts/WithDraft';
import { QuestionCard } from '../question/QuestionCard';
import { RaisedButton } from '../RaisedButton';
import { goBack, Screen } from '../Screen';
import { QuickPassStep } from './QuickPassStep';

function SavedCard({ id }: { id: string }): ReactNode {
  const question = useAppSelector((state) => selectQuestion(state, id));
  return question ? <QuestionCard question={question} /> : null;
}

function Pass({ draft, ids }: { draft: OpenDraft<QuickPass>; ids: string[] }): ReactNode {
  const { index } = useDraftState(draft);
  if (index !== undefined)
    return <QuickPassStep key={index} draft={draft} ids={ids} index={index} />;
  const footer = (
    <>
      <RaisedButton
        label={ids.length === 1 ? 'Add the answer now' : 'Add the answers now'}
        onPress={() => draft.update({ index: 0 })}
      />
      <RaisedButton label="Done" tone="plain" onPress={goBack} />
    </>
  );
  return (
    <Screen title={`${counted(ids.length, 'question')} saved`} footer={footer}>
      <Banner
        tone="emerald"
        icon={CircleCheck}
        message="While you still remember, you can add the right answer and why you missed it."
      />
      {ids.map((id) => (
        <SavedCard key={id} id={id} />
      ))}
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
