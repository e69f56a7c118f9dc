// A running reader: a worker in a browser, or a hidden WebView around one on a phone.

export interface Link {
  send(text: string): Promise<void>;
  /** Hands the worker the file at an address, under the name that it asked for. */
  deliver(name: string, uri: string): Promise<void>;
  /** Ends it, which frees all its memory. */
  close(): void;
}

export interface LinkListener {
  onMessage(text: string): void;
  /** The system killed it, or its code failed outside a job. */
  onLost(): void;
}

export type OpenLink = (workerUri: string, listener: LinkListener) => Link;
