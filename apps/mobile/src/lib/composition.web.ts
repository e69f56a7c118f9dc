// While an input method is composing, its keys are its own: Escape drops the candidates and Enter
// takes one. Neither may close a sheet, submit a field or work a shortcut.

/** Safari ends the composition before it reports the last key, which still has this code. */
const INPUT_METHOD_KEY = 229;

/** Keeps such keys from every listener in the page, until the returned function is called. */
export function ignoreComposingKeys(): () => void {
  // A dialog closes when Escape comes up, by which time the composition is over.
  const held = new Set<string>();
  const onKey = (event: KeyboardEvent): void => {
    const isComposing = event.isComposing || event.keyCode === INPUT_METHOD_KEY;
    const wasHeld = held.delete(event.code);
    if (event.type === 'keydown' && isComposing) held.add(event.code);
    if (isComposing || (wasHeld && event.type === 'keyup')) event.stopImmediatePropagation();
  };
  const stopped = new AbortController();
  for (const type of ['keydown', 'keyup'] as const)
    window.addEventListener(type, onKey, { capture: true, signal: stopped.signal });
  return () => stopped.abort();
}
