// What a phone knows at launch about where to sign in.

export function defaultServerUrl(): string {
  return process.env.EXPO_PUBLIC_API_URL ?? '';
}

/** Only the web is signed in by a link. */
export function takeLinkedCode(): string | null {
  return null;
}
