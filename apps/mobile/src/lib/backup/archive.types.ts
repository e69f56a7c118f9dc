// Large files that leave or enter the app a piece at a time, so that neither is ever held whole.

export interface OutgoingFile {
  append(bytes: Uint8Array): Promise<void>;
  /** Opens the Share sheet on a phone, and downloads it in a browser. */
  handOver(): Promise<void>;
  /** For a file that was not finished. */
  discard(): Promise<void>;
}

export interface IncomingFile {
  name: string;
  size: number;
  /** Shorter than `length` only at the file's end. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): void;
}

export interface Archives {
  /** Takes the place of the account's last one. */
  create(accountId: string, name: string): Promise<OutgoingFile>;
  /** Whoever it was handed to may read it for a while, so it is removed only later. */
  removeLast(accountId: string, ifMadeBefore?: number): Promise<void>;
  /** Undefined if the learner chooses none. */
  choose(): Promise<IncomingFile | undefined>;
}
