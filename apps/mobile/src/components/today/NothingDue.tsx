// Today with an empty list: says what comes next.
import { counted } from '@mistake-journal/shared';
import Plus from 'lucide-react-native/icons/plus';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { untilWords } from '../../features/clock/dateWords';
import type { Today } from '../../features/today/useToday';
import { EmptyState } from '../EmptyState';
import { RaisedButton } from '../RaisedButton';

interface Props {
  today: Today;
  now: number;
  onAdd: () => void;
}

function outlook({ nextDueAt, waiting }: Today, now: number): string {
  const sentences = [
    nextDueAt !== undefined && `Your next review is ${untilWords(nextDueAt, now)}.`,
    waiting > 0 && `Your daily limit is holding back ${counted(waiting, 'new question')}.`,
  ].filter(Boolean);
  return (
    sentences.join(' ') ||
    'Photograph one that you got wrong, and it will come back until it sticks.'
  );
}

export function NothingDue({ today, now, onAdd }: Props): ReactNode {
  return (
    <EmptyState icon={Sun} title="Nothing due — add a question" message={outlook(today, now)}>
      <RaisedButton label="Add" icon={Plus} onPress={onAdd} />
    </EmptyState>
  );
}
