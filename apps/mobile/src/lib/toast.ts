// Short messages that go away by themselves, one at a time.
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { log } from './log';
import { describeProblem } from './problems';
import { watched } from './watched';

interface ToastOptions {
  isProblem?: boolean;
  action?: { label: string; onPress: () => unknown };
  /** Takes the toast away early, when its action can no longer work. */
  until?: AbortSignal;
}

export interface ShownToast extends ToastOptions {
  message: string;
  /** Tells the layer that should draw it from those that drew it before. */
  showing: number;
}

const BRIEF_MS = 3000;
const LINGERING_MS = 7000;

export const shownToast = watched<ShownToast>();
let showings = 0;
let timer: ReturnType<typeof setTimeout>;

/** Hands a toast to the topmost layer. */
export function raiseToast(toast: Omit<ShownToast, 'showing'>): void {
  const showing = (showings += 1);
  shownToast.set({ ...toast, showing });
  Toast.show({ type: 'note', props: { showing } });
}

export function hideToast(): void {
  clearTimeout(timer);
  shownToast.get()?.until?.removeEventListener('abort', hideToast);
  shownToast.set(undefined);
  Toast.hide();
}

export function showToast(message: string, options: ToastOptions = {}): void {
  if (options.until?.aborted) return;
  hideToast();
  options.until?.addEventListener('abort', hideToast);
  timer = setTimeout(hideToast, options.action || options.isProblem ? LINGERING_MS : BRIEF_MS);
  AccessibilityInfo.announceForAccessibility(message);
  raiseToast({ message, ...options });
}

/** The message names what Undo will bring back. */
export function showUndoToast(message: string, undo: () => unknown, until?: AbortSignal): void {
  showToast(message, { action: { label: 'Undo', onPress: undo }, until });
}

/** For work that nobody waits on: `save().catch(showProblem)`. */
export function showProblem(error: unknown): void {
  log.warn('A problem was shown', error);
  showToast(describeProblem(error), { isProblem: true });
}
