// One finger on an image: turns taps and drags into changes of its boxes and covers.
import type { Point } from '@mistake-journal/shared';
import { useMemo, useRef, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import type { Markup, Target } from '../../features/covers/shapes';
import { dragged, gripAt, type Grip, type Scene } from '../../features/covers/touches';
import { newId } from '../../lib/ids';

/** Less movement than this is a tap. */
const SLOP = 7;
const LONGEST_TAP_MS = 5000;

export interface Drawing {
  /** As it is at this moment, because the zoom changes without a render. */
  scene(): Scene;
  toImage(viewportX: number, viewportY: number): Point;
  onChange(markup: Markup, selected?: Target): void;
  onTap(scene: Scene, at: Point): void;
}

type Finger = { x: number; y: number };

/**
 * Made apart from the gestures: Babel turns a function written inside a gesture into a worklet,
 * which would get a copy of `drag` of its own.
 */
function fingerHandlers(latest: { current: Drawing }, show: (preview?: Markup) => void) {
  let drag: { scene: Scene; grip: Grip; path: Point[] } | undefined;
  const pointOf = ({ x, y }: Finger): Point => latest.current.toImage(x, y);
  const drop = (): void => {
    drag = undefined;
    show(undefined);
  };
  return {
    drop,
    // The shape starts where the finger came down, not where the drag was recognised.
    begin(finger: Finger) {
      const [scene, at] = [latest.current.scene(), pointOf(finger)];
      drag = { scene, grip: gripAt(scene, at, newId()), path: [at] };
    },
    touch({ numberOfTouches }: { numberOfTouches: number }) {
      if (numberOfTouches > 1) drop();
    },
    move(finger: Finger) {
      if (!drag) return;
      drag.path.push(pointOf(finger));
      show(dragged(drag.scene, drag.grip, drag.path));
    },
    lift(finger: Finger, isDone: boolean) {
      if (!drag || !isDone) return;
      const { scene, grip, path } = drag;
      const markup = dragged(scene, grip, [...path, pointOf(finger)]);
      if (markup === scene.markup) return;
      latest.current.onChange(markup, selectionAfter(grip));
    },
    tap(finger: Finger & { numberOfPointers: number }, isDone: boolean) {
      if (!isDone || finger.numberOfPointers > 1) return;
      const [scene, at] = [latest.current.scene(), pointOf(finger)];
      if (scene.tool === 'brush') latest.current.onChange(dragged(scene, { does: 'stroke' }, [at]));
      else latest.current.onTap(scene, at);
    },
  };
}

/** Also gives the markup as it would be if the finger were lifted now. */
export function useDrawing(
  drawing: Drawing,
  isEnabled: boolean,
): [ComposedGesture, Markup | undefined] {
  const [preview, setPreview] = useState<Markup>();
  const latest = useRef(drawing);
  latest.current = drawing;

  const gesture = useMemo(() => {
    const handlers = fingerHandlers(latest, setPreview);
    const pan = Gesture.Pan()
      .enabled(isEnabled)
      .runOnJS(true)
      .maxPointers(1)
      .minDistance(SLOP)
      .onBegin(handlers.begin)
      .onTouchesDown(handlers.touch)
      .onUpdate(handlers.move)
      .onEnd(handlers.lift)
      .onFinalize(handlers.drop);
    const tap = Gesture.Tap()
      .enabled(isEnabled)
      .runOnJS(true)
      .maxDistance(SLOP)
      .maxDuration(LONGEST_TAP_MS)
      .onEnd(handlers.tap);
    return Gesture.Race(pan, tap);
  }, [isEnabled]);

  return [gesture, preview];
}

/** A new cover is left unselected, so that the next drag beside it covers more. */
function selectionAfter(grip: Grip): Target | undefined {
  if (grip.does === 'pull') return grip.target;
  return grip.does === 'frame' ? { kind: 'frame', id: grip.id } : undefined;
}
