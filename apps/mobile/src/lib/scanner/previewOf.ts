// A JPEG in the form that an image view or a document can show.
import type { Jpeg } from '@mistake-journal/scanner/engine';
import { toBase64, type Size } from '@mistake-journal/shared';

export interface Preview extends Size {
  /** A data address, which needs no cleaning up. */
  uri: string;
}

export function previewOf({ bytes, width, height }: Jpeg): Preview {
  return { uri: `data:image/jpeg;base64,${toBase64(bytes)}`, width, height };
}
