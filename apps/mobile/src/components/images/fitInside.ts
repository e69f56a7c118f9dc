// The largest size with the content's proportions that fits a frame.
import type { Size } from '@mistake-journal/shared';

export function fitInside(content: Size, frame: Size): Size {
  const scale = Math.min(frame.width / content.width, frame.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}
