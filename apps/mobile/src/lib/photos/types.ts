// What the camera and the picker look like to the app, on every platform.
import type { PhotoInput } from '@mistake-journal/scanner';
import type { Ref } from 'react';

/** `denied` can be asked again; `blocked` can be changed only in the settings. */
export type CameraTrouble = 'denied' | 'blocked' | 'missing' | 'busy';

export class CameraError extends Error {
  constructor(readonly trouble: CameraTrouble) {
    super('The camera cannot be used.');
  }
}

/** `type` is its media type, where the system knows that. */
export type PickedFile = PhotoInput & { type?: string };

export const PDF_TYPE = 'application/pdf';

export const isPdf = ({ name, type }: Omit<PickedFile, 'uri'>): boolean =>
  type === PDF_TYPE || /\.pdf$/i.test(name);

export interface PhotoPicker {
  /** In the order in which they were picked. More than `most` may come back. */
  choose(most: number): Promise<PhotoInput[]>;
  /** Opens the system's files. */
  chooseFiles(wanted: 'one PDF' | 'PDFs and photos'): Promise<PickedFile[]>;
  /** Opens the system's camera. Rejects with a CameraError where it cannot. */
  take(): Promise<PhotoInput[]>;
  /** What was picked while Android had ended the app. It is handed over once. */
  takeInterrupted(): Promise<PhotoInput[]>;
  hasInterrupted(): Promise<boolean>;
  /** Frees the picker's or the camera's copy of a photo that has been stored. */
  release(uri: string): void;
  /** Hears of files that are pasted or dropped, until the returned function is called. */
  onHandedOver(listener: (files: PickedFile[]) => void): () => void;
  /** Absent where the app cannot open the place in which permissions are changed. */
  openSettings?(): void;
}

export interface Shutter {
  /** Resolves with the photo's address. One shot at a time. */
  shoot(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<Shutter>;
  isTorchOn: boolean;
  onReady(camera: { hasTorch: boolean }): void;
  onTrouble(trouble: CameraTrouble): void;
}
