// Keyboard shortcuts in a browser. None fires while typing or under a dialog.
import type { KeyListener } from './keys';

function nameOf({ key, code, ctrlKey, metaKey, altKey, shiftKey }: KeyboardEvent): string | null {
  if (altKey) return null;
  if (ctrlKey || metaKey) return key.toLowerCase() === 'z' && !shiftKey ? 'undo' : null;
  // By position, because a French keyboard's digits need Shift.
  if (code.startsWith('Digit')) return code.slice('Digit'.length);
  return key === ' ' ? 'space' : key.toLowerCase();
}

export function listenToKeys(listener: KeyListener): () => void {
  // Space belongs to a control that was reached with Tab, but not to one that was merely clicked.
  let isTabbing = false;
  const onPointerDown = (): void => {
    isTabbing = false;
  };
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key === 'Tab') isTabbing = true;
    const key = nameOf(event);
    const target = event.target as Element;
    if (!key || event.repeat || document.querySelector('[aria-modal="true"]')) return;
    if (target.closest('input, textarea')) return;
    if (key === 'space' && isTabbing && target.closest('button, [tabindex="0"]')) return;
    if (!listener(key)) return;
    event.preventDefault();
    event.stopPropagation();
  };
  const stopped = new AbortController();
  const options = { capture: true, signal: stopped.signal };
  window.addEventListener('pointerdown', onPointerDown, options);
  window.addEventListener('keydown', onKeyDown, options);
  return () => stopped.abort();
}
