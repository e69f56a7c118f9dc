// Names a new notebook, or renames one.
import type { Notebook } from '@mistake-journal/shared';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../features/account/useAccount';
import { createNotebook, renameNotebook } from '../../features/notebooks/notebookActions';
import { Field } from '../Field';
import { RaisedButton } from '../RaisedButton';
import { Sheet } from '../Sheet';
import { useTask } from '../useTask';

interface Props {
  notebook?: Notebook;
  onSaved?: (notebook: Notebook) => void | Promise<void>;
  onClose: () => void;
}

export function NotebookNameSheet({ notebook, onSaved, onClose }: Props): ReactNode {
  const { journal } = useAccount();
  const task = useTask();
  const [name, setName] = useState(notebook?.name ?? '');
  const save = (): void =>
    task.run(async () => {
      const saved = await (notebook
        ? renameNotebook(journal, notebook.id, name)
        : createNotebook(journal, name));
      await onSaved?.(saved);
      onClose();
    });
  return (
    <Sheet title={notebook ? 'Rename notebook' : 'New notebook'} onClose={onClose}>
      <Field
        label="Name"
        placeholder="Before the June mock"
        value={name}
        onChangeText={setName}
        onSubmitEditing={save}
        problem={task.problem}
        returnKeyType="done"
        autoFocus
      />
      <RaisedButton label={notebook ? 'Rename' : 'Create'} busy={task.busy} onPress={save} />
    </Sheet>
  );
}
