// A touch on a view that lies in a container turned a quarter clockwise.
import type { Size } from '@mistake-journal/shared';

export interface Touch {
  x: number;
  y: number;
}

/** Phones report touches in the view's own axes, however it is turned. */
export const turnedTouch = (touch: Touch, _view: Size): Touch => touch;
