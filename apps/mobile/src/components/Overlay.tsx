// A layer over the whole screen. Mount it to show it; Android's back button and Escape close it.
import { useEffect, useState, type ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';
import { useTheme } from '../theme/useTheme';
import { fill } from './layout';
import { TabBarSpace } from './Screen';
import { usePress } from './taps';
import { Toasts } from './Toasts';

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

let openOverlays = 0;

/**
 * iOS refuses a modal beside another, and closing two at once leaves an empty one that takes every
 * touch. So there only the first overlay is a modal. Later ones also lie above the system's pickers,
 * and must not open one.
 */
function useIsModal(): boolean {
  const [isModal] = useState(() => Platform.OS !== 'ios' || openOverlays === 0);
  useEffect(() => {
    openOverlays++;
    return () => void openOverlays--;
  }, []);
  return isModal;
}

export function Overlay({ label, onClose, children }: Props): ReactNode {
  const animation = useReducedMotion() ? 'none' : 'fade';
  // On Android a modal is a window of its own, which the app's gesture root does not reach.
  const content = (
    <GestureHandlerRootView style={fill}>
      <TabBarSpace value={0}>{children}</TabBarSpace>
      <Toasts />
    </GestureHandlerRootView>
  );
  if (!useIsModal()) return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={animation}
      aria-label={label}
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}

/** Dims what is behind a panel, and closes the panel when tapped. */
export function Scrim({ onPress }: { onPress: () => void }): ReactNode {
  const { press } = usePress({ onPress });
  const style = [StyleSheet.absoluteFill, { backgroundColor: useTheme().colours.scrim }];
  return <Pressable aria-hidden tabIndex={-1} onPress={press} style={style} />;
}
