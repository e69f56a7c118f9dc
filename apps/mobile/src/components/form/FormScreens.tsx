// Opens the form on a new question or on a saved one.
import FileX from 'lucide-react-native/icons/file-x';
import { useMemo, type ReactNode } from 'react';
import { useAccount } from '../../features/account/useAccount';
import { ADD_FORM, editFormOf } from '../../features/form/formDraft';
import { WithDraft } from '../drafts/WithDraft';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';
import { QuestionForm } from './QuestionForm';

export function AddScreen(): ReactNode {
  const title = 'Add question';
  return (
    <WithDraft kind={ADD_FORM} title={title}>
      {(held) => <QuestionForm {...held} title={title} />}
    </WithDraft>
  );
}

export function EditScreen({ id, isRevealed }: { id: string; isRevealed: boolean }): ReactNode {
  const { journal } = useAccount();
  const title = 'Edit question';
  // Read once, so that a change or a delete from another device cannot disturb the typing.
  const kind = useMemo(() => {
    const question = journal.entry('questions', id)?.record;
    return question && editFormOf(question);
  }, [journal, id]);
  return kind ? (
    <WithDraft kind={kind} title={title}>
      {(held) => <QuestionForm {...held} title={title} hidesAnswer={!isRevealed} />}
    </WithDraft>
  ) : (
    <Screen title={title} leave="close">
      <EmptyState icon={FileX} title="This question has not reached this device" />
    </Screen>
  );
}
