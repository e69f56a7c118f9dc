// Keyboard shortcuts on phones. React Native reports no key presses outside text fields, so there
// is nothing to listen to.

/** `space`, `undo`, or the character that was typed. Returns whether it was used. */
export type KeyListener = (key: string) => boolean;

export function listenToKeys(_listener: KeyListener): () => void {
  return () => {};
}
