// The scanner on phones. Skia is loaded with the first photo, not with the first screen.
import type { Scanner } from '@mistake-journal/scanner/engine';

let scanner: Scanner | undefined;

export function engine(): Scanner {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  scanner ??= (require('./phoneHost') as typeof import('./phoneHost')).createPhoneScanner();
  return scanner;
}
