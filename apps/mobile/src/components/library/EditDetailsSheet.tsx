// The details of all the selected questions, in one sheet.
import { counted, type Question } from '@mistake-journal/shared';
import { useState, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { useAccount } from '../../features/account/useAccount';
import { problemsOfDetails } from '../../features/form/details';
import { selectQuestions } from '../../features/journal/selectors';
import { changeDetails, sharedDetails } from '../../features/library/sharedDetails';
import { showToast } from '../../lib/toast';
import { useAppSelector } from '../../store/hooks';
import { DetailInputs } from '../form/DetailInputs';
import { Sheet } from '../Sheet';
import { TaskButton } from '../TaskButton';
import { Hint } from '../Text';
import { useDiscardGuard } from '../useDiscardGuard';

interface Props {
  questions: readonly Question[];
  onSaved: () => void;
  onClose: () => void;
}

export function EditDetailsSheet({ questions, onSaved, onClose }: Props): ReactNode {
  const { journal } = useAccount();
  const known = useAppSelector(selectQuestions);
  const [opened] = useState(() => sharedDetails(questions));
  const [typed, setTyped] = useState(opened);
  const problems = problemsOfDetails(typed);
  const isChanged = !shallowEqual(opened, typed);
  const message = 'The details will stay as they were.';
  const guard = useDiscardGuard({ isChanged, message, onClose });

  async function save(): Promise<void> {
    const [problem] = Object.values(problems);
    if (problem) throw new Error(problem);
    const ids = questions.map(({ id }) => id);
    await changeDetails(journal, ids, { opened, typed, known });
    onSaved();
    showToast(`Details saved for ${counted(ids.length, 'question')}.`);
  }

  return (
    <Sheet
      title="Edit details"
      onClose={guard.leave}
      footer={<TaskButton label="Save" disabled={!isChanged} onPress={save} />}
    >
      {questions.length > 1 && (
        <Hint>This is what they all share. Whatever you leave alone stays as it is.</Hint>
      )}
      <DetailInputs
        details={typed}
        problems={problems}
        onChange={(changed) => setTyped((before) => ({ ...before, ...changed }))}
      />
      {guard.question}
    </Sheet>
  );
}
