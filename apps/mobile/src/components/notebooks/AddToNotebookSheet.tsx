// Puts questions into a notebook, or into a new one.
import { counted, type Notebook } from '@mistake-journal/shared';
import NotebookIcon from 'lucide-react-native/icons/notebook';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../features/account/useAccount';
import { selectNotebooks } from '../../features/journal/selectors';
import { addToNotebook } from '../../features/notebooks/notebookActions';
import { selectContentsOf } from '../../features/notebooks/notebookContents';
import { showToast } from '../../lib/toast';
import { useAppSelector } from '../../store/hooks';
import { ProblemLine } from '../Field';
import { ListRow } from '../ListRow';
import { RaisedButton } from '../RaisedButton';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { useTask } from '../useTask';
import { NotebookNameSheet } from './NotebookNameSheet';

interface Props {
  questionIds: readonly string[];
  onAdded?: () => void;
  onClose: () => void;
}

export function AddToNotebookSheet({ questionIds, onAdded, onClose }: Props): ReactNode {
  const { journal } = useAccount();
  const notebooks = useAppSelector(selectNotebooks);
  const contentsOf = useAppSelector(selectContentsOf);
  const task = useTask();
  const [isMaking, setMaking] = useState(false);

  async function add({ id, name }: Notebook): Promise<void> {
    await addToNotebook(journal, id, questionIds);
    onClose();
    onAdded?.();
    showToast(`${counted(questionIds.length, 'question')} added to “${name}”.`);
  }

  return (
    <Sheet
      title="Add to notebook"
      onClose={onClose}
      footer={
        <>
          <ProblemLine problem={task.problem} />
          <RaisedButton
            label="New notebook"
            icon={Plus}
            tone={notebooks.length ? 'plain' : 'violet'}
            onPress={() => setMaking(true)}
          />
        </>
      }
    >
      {notebooks.map((notebook) => {
        const held = new Set(contentsOf(notebook.id).map(({ id }) => id));
        const holdsAll = questionIds.every((id) => held.has(id));
        return (
          <ListRow
            key={notebook.id}
            icon={NotebookIcon}
            tone="emerald"
            label={notebook.name}
            detail={holdsAll ? 'Already in this notebook' : counted(held.size, 'question')}
            disabled={holdsAll}
            onPress={() => task.run(() => add(notebook))}
          />
        );
      })}
      {!notebooks.length && <Text tone="soft">You have no notebooks yet. Make your first.</Text>}
      {isMaking && <NotebookNameSheet onSaved={add} onClose={() => setMaking(false)} />}
    </Sheet>
  );
}
