// Chooses the notebooks that a question is in, and can make a new one.
import Notebook from 'lucide-react-native/icons/notebook';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { selectNotebooks } from '../../features/journal/selectors';
import { toggled } from '../../lib/toggled';
import { useAppSelector } from '../../store/hooks';
import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';
import { NotebookNameSheet } from './NotebookNameSheet';

interface Props {
  value: readonly string[];
  onChange: (notebookIds: string[]) => void;
}

export function NotebookPicker({ value, onChange }: Props): ReactNode {
  const notebooks = useAppSelector(selectNotebooks);
  const [isMaking, setMaking] = useState(false);
  return (
    <ChipGroup label="Notebooks">
      {notebooks.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          icon={Notebook}
          tone="emerald"
          isOn={value.includes(id)}
          onPress={() => onChange(toggled(value, id))}
        />
      ))}
      <Chip label="New notebook" icon={Plus} onPress={() => setMaking(true)} />
      {isMaking && (
        <NotebookNameSheet
          onSaved={({ id }) => onChange([...new Set([...value, id])])}
          onClose={() => setMaking(false)}
        />
      )}
    </ChipGroup>
  );
}
