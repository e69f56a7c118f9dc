// Chooses a question's marks, the built-in one among them, and can make a new one.
import { LIMITS } from '@mistake-journal/shared';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { selectMarks } from '../../features/journal/selectors';
import { IMPORTANT_MARK } from '../../features/marks/markActions';
import { toggled } from '../../lib/toggled';
import { useAppSelector } from '../../store/hooks';
import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';
import { markIcon } from './markIcons';
import { MarkSheet } from './MarkSheet';

interface Props {
  value: readonly string[];
  onChange: (markIds: string[]) => void;
  important: boolean;
  onImportantChange: (important: boolean) => void;
}

export function MarkPicker({ value, onChange, important, onImportantChange }: Props): ReactNode {
  const marks = useAppSelector(selectMarks);
  const [isMaking, setMaking] = useState(false);
  const toggle = (id: string): void =>
    id === IMPORTANT_MARK.id ? onImportantChange(!important) : onChange(toggled(value, id));
  return (
    <ChipGroup label="Marks">
      {[IMPORTANT_MARK, ...marks].map(({ id, icon, label }) => (
        <Chip
          key={id}
          label={label}
          icon={markIcon(icon)}
          tone="amber"
          isOn={id === IMPORTANT_MARK.id ? important : value.includes(id)}
          onPress={() => toggle(id)}
        />
      ))}
      {marks.length < LIMITS.marks && (
        <Chip label="New mark" icon={Plus} onPress={() => setMaking(true)} />
      )}
      {isMaking && (
        <MarkSheet
          onSaved={({ id }) => onChange([...value, id])}
          onClose={() => setMaking(false)}
        />
      )}
    </ChipGroup>
  );
}
