// A browser runs the reader in a worker of its own.
export function HiddenPages(): null {
  return null;
}
