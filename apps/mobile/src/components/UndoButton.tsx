// Takes back the last change, as often as it is tapped.
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { IconButton, type IconButtonProps } from './IconButton';

export function UndoButton(props: Partial<IconButtonProps> & { onPress: () => void }): ReactNode {
  return <IconButton icon={Undo} label="Undo" repeats {...props} />;
}
