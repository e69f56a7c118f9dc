// The state of the handwriting editor: one image's hiding, with Undo.
import { AUTOMATIC_HIDING, LIMITS, TOO_MANY_CORRECTIONS } from '@mistake-journal/shared';
import type { Correction, Cover, Hiding, ImageInfo } from '@mistake-journal/shared';
import pLimit from 'p-limit';
import { useRef, useState } from 'react';
import { runReader } from '../../lib/reader';
import { showProblem, showToast } from '../../lib/toast';
import { useUndoable } from '../undo/useUndo';
import { planOf } from './findWriting';
import { useWritingPicture, type WritingLook, type WritingPicture } from './useWritingPicture';

export interface Correcting {
  hiding: Hiding;
  isOn: boolean;
  picture: WritingPicture;
  canUndo: boolean;
  undo(): void;
  set(fields: Partial<Hiding>): void;
  /** A single point is a tap, which hides the pen stroke there or brings it back. */
  stroke(stroke: Cover, hides: boolean): void;
  /** Once the taps under way are in it. */
  finished(): Promise<Hiding>;
}

export function useCorrecting(image: ImageInfo, look: WritingLook): Correcting {
  const { value: hiding, change, canUndo, undo } = useUndoable(image.hiding ?? AUTOMATIC_HIDING);
  const picture = useWritingPicture({ ...image, hiding }, look, true);
  // A tap's meaning depends on the corrections before it.
  const [inTurn] = useState(() => pLimit(1));
  const latest = useRef(hiding);
  latest.current = hiding;

  function add(correction: Correction | null): void {
    if (!correction) return;
    if (latest.current.corrections.length >= LIMITS.correctionsPerImage)
      return showToast(TOO_MANY_CORRECTIONS);
    change((now) => (latest.current = { ...now, corrections: [...now.corrections, correction] }));
  }

  async function correctionOf(stroke: Cover, hides: boolean): Promise<Correction | null> {
    const { groundwork } = picture;
    if (stroke.kind !== 'stroke' || !groundwork) return null;
    if (stroke.points.length > 1) return { ...stroke, hides };
    const plan = planOf(groundwork, { ...image, hiding: latest.current });
    const { points, width } = stroke;
    return runReader('correctionAt', [plan, points[0], width, ...groundwork.pictures], {
      isUrgent: true,
      isLight: true,
    });
  }

  return {
    hiding,
    picture,
    canUndo,
    undo,
    isOn: hiding.isOn ?? !(image.hidden ?? picture.groundwork)?.isHandwritten,
    set: (fields) => change((now) => ({ ...now, ...fields })),
    stroke: (stroke, hides) =>
      void inTurn(async () => add(await correctionOf(stroke, hides))).catch(showProblem),
    finished: () => inTurn(() => latest.current),
  };
}
