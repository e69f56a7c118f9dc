// Reads and moves a text field's caret in a browser, where the field is the element itself.
import type { TextInput } from 'react-native';
import type { Selection } from './caret';

const elementOf = (input: TextInput) => input as unknown as HTMLTextAreaElement;

export function selectionOf(input: TextInput): Selection {
  const { selectionStart, selectionEnd } = elementOf(input);
  return { start: selectionStart, end: selectionEnd };
}

export function placeCaret(input: TextInput, at: number): void {
  elementOf(input).setSelectionRange(at, at);
}
