// Phones keep an input method's keys to themselves.
export function ignoreComposingKeys(): () => void {
  return () => {};
}
