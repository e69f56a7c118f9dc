// A step back and a step forward through a list, on either side of its children.
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { IconButton, type IconButtonProps } from './IconButton';

interface Props extends Record<'back' | 'on', Partial<IconButtonProps> & { label: string }> {
  index: number;
  count: number;
  onStep: (index: number) => void;
  children: ReactNode;
}

export function Stepper({ back, on, index, count, onStep, children }: Props): ReactNode {
  const to = (next: number) => ({
    disabled: next < 0 || next >= count,
    onPress: () => onStep(next),
  });
  return (
    <>
      <IconButton icon={ChevronLeft} repeats {...to(index - 1)} {...back} />
      {children}
      <IconButton icon={ChevronRight} repeats {...to(index + 1)} {...on} />
    </>
  );
}
