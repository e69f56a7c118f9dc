// What a tap on a page does while the Box tool is in hand.
import type { Point } from '@mistake-journal/shared';
import { centreOf, holds } from '../covers/rects';
import { WHOLE_IMAGE, without } from '../covers/shapes';
import { numberAt, targetAt, type Scene } from '../covers/touches';
import { takesIn } from './found';
import type { Picking } from './usePicking';

/** A number picks or unpicks its question, and bare paper picks. False for any other tap. */
export function tapToPick(picking: Picking, at: Point, scene: Scene): boolean {
  const { markup, findings } = picking;
  const unpicked = (findings?.questions ?? [])
    .filter(({ box }) => !markup.frames.some(({ rect }) => takesIn(rect, box)))
    .map(({ box }) => ({ rect: box, id: undefined }));
  const numbered = numberAt(scene, [...markup.frames, ...unpicked], at);
  if (numbered?.id) picking.change(without(markup, { kind: 'frame', id: numbered.id }));
  else if (numbered) picking.pickAt(centreOf(numbered.rect));
  else if (holds(WHOLE_IMAGE, at) && !targetAt(scene, at)) picking.pickAt(at);
  else return false;
  return true;
}
