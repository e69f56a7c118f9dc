// A JPEG in the form that an image view or a document can show.
import type { Jpeg } from '@mistake-journal/scanner/engine';
import type { Size } from '@mistake-journal/shared';

export interface Preview extends Size {
  /** A data address, which needs no cleaning up. */
  uri: string;
}

const ARGUMENTS_PER_CALL = 8192;

export function previewOf({ bytes, width, height }: Jpeg): Preview {
  let binary = '';
  for (let at = 0; at < bytes.length; at += ARGUMENTS_PER_CALL) {
    binary += Reflect.apply(String.fromCharCode, null, bytes.subarray(at, at + ARGUMENTS_PER_CALL));
  }
  return { uri: `data:image/jpeg;base64,${btoa(binary)}`, width, height };
}
