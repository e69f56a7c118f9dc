// A touch on a view that lies in a container turned a quarter clockwise.
import type { Size } from '@mistake-journal/shared';
import type { Touch } from './turnedTouch';

/** In a browser, gestures are measured from the corner of the view's box on the screen. */
export const turnedTouch = ({ x, y }: Touch, view: Size): Touch => ({ x: y, y: view.height - x });
