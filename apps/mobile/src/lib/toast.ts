// Short messages that go away by themselves.
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { log } from './log';
import { describeProblem } from './problems';

export interface ToastOptions {
  isProblem?: boolean;
  action?: { label: string; onPress: () => void };
}

const BRIEF_MS = 3000;
const LINGERING_MS = 7000;

export function showToast(message: string, options: ToastOptions = {}): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'note',
    text1: message,
    props: options,
    visibilityTime: options.action || options.isProblem ? LINGERING_MS : BRIEF_MS,
  });
}

/** For work that nobody waits on: `save().catch(showProblem)`. */
export function showProblem(error: unknown): void {
  log.warn('A problem was shown', error);
  showToast(describeProblem(error), { isProblem: true });
}
