// One account's image files, kept outside the key-value store.

/** `images` holds what questions show; `sources` holds the full-size photos behind scans. */
export type ImageFolder = 'images' | 'sources';

export interface StoredFile {
  name: string;
  size: number;
  modifiedAt: number;
}

export interface ImageFiles {
  /** Stores the whole file or, if it fails, none of it. */
  write(folder: ImageFolder, name: string, bytes: Uint8Array): Promise<void>;
  /** Copies in a file that a picker, the camera or a paste handed over. */
  adopt(folder: ImageFolder, name: string, uri: string): Promise<void>;
  read(folder: ImageFolder, name: string): Promise<Uint8Array | null>;
  /** An address that image views can load, or null when the file is not on this device. */
  uri(folder: ImageFolder, name: string): Promise<string | null>;
  list(folder: ImageFolder): Promise<StoredFile[]>;
  remove(folder: ImageFolder, name: string): Promise<void>;
  removeAll(): Promise<void>;
}
