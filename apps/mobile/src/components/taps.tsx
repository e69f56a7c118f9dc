// One tap, one effect. A press can move a screen, row or bar under the finger, so the rest of a
// double or triple tap is dropped, whatever it lands on.
import { useRef, useState, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { showProblem } from '../lib/toast';
import { watched } from '../lib/watched';

const DOUBLE_TAP_MS = 350;
/** How far apart the taps of a double tap may land. Neighbouring controls are further apart. */
const REACH = 24;

interface Tap {
  x: number;
  y: number;
  at: number;
}

/** A phone's touch, or a browser's click or key. */
interface PressEvent {
  timeStamp?: number;
  nativeEvent?: { pageX?: number; pageY?: number; timestamp?: number; detail?: number };
}

// The events' own times decide, since a busy app can handle two quick taps far apart.
let lastTap: Tap | undefined;
const shieldedTap = watched<Tap>();

/** A keyboard or a screen reader presses at no point, and always means it. */
function tapOf({ nativeEvent = {}, timeStamp = 0 }: PressEvent = {}): Tap | undefined {
  const { pageX: x = 0, pageY: y = 0, timestamp: at = timeStamp, detail } = nativeEvent;
  return (x || y) && detail !== 0 ? { x, y, at } : undefined;
}

function followsLastTap({ x, y, at }: Tap): boolean {
  if (!lastTap || Math.abs(at - lastTap.at) >= DOUBLE_TAP_MS) return false;
  return Math.abs(x - lastTap.x) < REACH && Math.abs(y - lastTap.y) < REACH;
}

function remember(tap: Tap | undefined): void {
  lastTap = tap;
  shieldedTap.set(tap);
  if (tap) setTimeout(() => lastTap === tap && shieldedTap.set(undefined), DOUBLE_TAP_MS);
}

export interface PressProps {
  /** If it returns a promise, the control is off until that ends, and a failure is shown. */
  onPress: () => unknown;
  /** For controls that are tapped in quick runs, such as zoom, undo and page turns. */
  repeats?: boolean;
}

export function usePress({ onPress, repeats }: PressProps): {
  press(event?: PressEvent): void;
  isRunning: boolean;
} {
  const [isRunning, setRunning] = useState(false);
  // State would change too late to stop a press that is already queued.
  const running = useRef(false);
  const markRunning = (value: boolean): void => setRunning((running.current = value));

  function press(event?: PressEvent): void {
    const tap = tapOf(event);
    const isStray = tap && followsLastTap(tap);
    remember(repeats && !isStray ? undefined : tap);
    if (isStray || running.current) return;
    const work = onPress();
    if (!(work instanceof Promise)) return;
    markRunning(!repeats);
    void work.catch(showProblem).then(() => markRunning(false));
  }

  return { press, isRunning };
}

/** Lies over the last tap for a moment, to keep the next off fields and gestures as well. */
export function TapShield(): ReactNode {
  const tap = useSyncExternalStore(shieldedTap.subscribe, shieldedTap.get);
  if (!tap) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <View
        testID="tap-shield"
        onStartShouldSetResponder={() => true}
        onResponderGrant={(event) => remember(tapOf(event))}
        style={[styles.shield, { left: tap.x - REACH, top: tap.y - REACH }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden', pointerEvents: 'box-none' },
  shield: { position: 'absolute', width: 2 * REACH, height: 2 * REACH },
});
