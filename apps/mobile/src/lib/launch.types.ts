// What differs between a phone and a browser when the app starts.
import type { SessionRequest } from '@mistake-journal/shared';

export interface Launch {
  /** A browser talks only to the server that it came from. */
  canChooseServer: boolean;
  defaultServerUrl(): string;
  /** Gets the app ready to run, or throws why it cannot run here. */
  prepare(): void;
  /** The sign-in that the address bar holds, which is cleared from it by being taken. */
  takeLinkedSignIn(): SessionRequest | undefined;
  /** For a link that is followed while the app is open. Gives back the way to stop listening. */
  onLinkFollowed(listener: (request: SessionRequest) => void): () => void;
}
