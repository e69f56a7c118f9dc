// Names the Library's order, and switches to the other one.
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { memo, type ReactNode } from 'react';
import type { Order } from '../../features/library/useLibrary';
import { TextButton } from '../TextButton';

interface Props {
  order: Order;
  isSearching: boolean;
  onChange: (order: Order) => void;
}

export const SortButton = memo(function SortButton(props: Props): ReactNode {
  const { order, isSearching, onChange } = props;
  const usual = isSearching ? 'Best match' : 'Newest';
  const label = order === 'mostMissed' ? 'Most missed' : usual;
  return (
    <TextButton
      label={label}
      aria-label={`Sort: ${label}`}
      icon={ArrowUpDown}
      onPress={() => onChange(order === 'newest' ? 'mostMissed' : 'newest')}
    />
  );
});
