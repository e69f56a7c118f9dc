// What differs between a phone and a browser when the app starts.
import type { SessionRequest } from '@mistake-journal/shared';

export interface LinkedSignIn {
  serverUrl: string;
  request: SessionRequest;
}

export interface Launch {
  /** A page that came from a server talks only to that one. */
  canChooseServer: boolean;
  /** Empty where there is none. */
  defaultServerUrl(): string;
  /** Throws why this device could never reach that address. */
  checkServerUrl(url: string): void;
  /** Gets the app ready to run, or throws why it cannot run here. */
  prepare(): void;
  /** The sign-in that the address bar holds, which is cleared from it by being taken. */
  takeLinkedSignIn(): LinkedSignIn | undefined;
  /** For a link that is followed while the app is open. Gives back the way to stop listening. */
  onLinkFollowed(listener: (linked: LinkedSignIn) => void): () => void;
}
