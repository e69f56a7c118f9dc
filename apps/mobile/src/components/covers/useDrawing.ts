// One finger on an image: turns taps and drags into changes of its boxes and covers.
import type { Point } from '@mistake-journal/shared';
import { useMemo, useRef, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import type { Markup, Target } from '../../features/covers/shapes';
import { dragged, gripAt, targetAt, type Grip, type Scene } from '../../features/covers/touches';
import { newId } from '../../lib/ids';

/** Less movement than this is a tap. */
const SLOP = 7;
const LONGEST_TAP_MS = 5000;

export interface Drawing {
  /** As it is at this moment, because the zoom changes without a render. */
  scene(): Scene;
  toImage(viewportX: number, viewportY: number): Point;
  onChange(markup: Markup, selected?: Target): void;
  onTap(target: Target | undefined, at: Point): void;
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
    let drag: { scene: Scene; grip: Grip; path: Point[] } | undefined;
    const drop = (): void => {
      drag = undefined;
      setPreview(undefined);
    };
    const pan = Gesture.Pan()
      .withTestId('draw')
      .enabled(isEnabled)
      .runOnJS(true)
      .maxPointers(1)
      .minDistance(SLOP)
      // The shape starts where the finger came down, not where the drag was recognised.
      .onBegin(({ x, y }) => {
        const [scene, at] = [latest.current.scene(), latest.current.toImage(x, y)];
        drag = { scene, grip: gripAt(scene, at, newId()), path: [at] };
      })
      .onTouchesDown(({ numberOfTouches }) => {
        if (numberOfTouches > 1) drop();
      })
      .onUpdate(({ x, y }) => {
        if (!drag) return;
        drag.path.push(latest.current.toImage(x, y));
        setPreview(dragged(drag.scene, drag.grip, drag.path));
      })
      .onEnd(({ x, y }, isDone) => {
        if (!drag || !isDone) return;
        const { scene, grip, path } = drag;
        const markup = dragged(scene, grip, [...path, latest.current.toImage(x, y)]);
        if (markup !== scene.markup)
          latest.current.onChange(markup, selectionAfter(scene, grip, path[0]));
      })
      .onFinalize(drop);
    const tap = Gesture.Tap()
      .withTestId('point')
      .enabled(isEnabled)
      .runOnJS(true)
      .maxDistance(SLOP)
      .maxDuration(LONGEST_TAP_MS)
      .onEnd(({ x, y, numberOfPointers }, isDone) => {
        if (!isDone || numberOfPointers > 1) return;
        const [scene, at] = [latest.current.scene(), latest.current.toImage(x, y)];
        if (scene.tool === 'brush')
          latest.current.onChange(dragged(scene, { does: 'stroke' }, [at]));
        else latest.current.onTap(targetAt(scene, at), at);
      });
    return Gesture.Race(pan, tap);
  }, [isEnabled]);

  return [gesture, preview];
}

/** A new cover is left unselected, so that the next drag beside it covers more. */
function selectionAfter(scene: Scene, grip: Grip, start: Point): Target | undefined {
  if (grip.does === 'pull') return grip.target;
  if (grip.does === 'frame') return { kind: 'frame', id: grip.id };
  return targetAt({ ...scene, markup: { ...scene.markup, covers: [] } }, start);
}
