// Reads and moves a text field's caret on a phone.
import type { TextInput } from 'react-native';

export interface Selection {
  start: number;
  end: number;
}

/** A phone tells of its selection only through events; `reported` is the last of them. */
export function selectionOf(_input: TextInput, reported?: Selection): Selection | undefined {
  return reported;
}

export function placeCaret(input: TextInput, at: number): void {
  input.setSelection(at, at);
}
