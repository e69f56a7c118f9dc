// The ways out of the app for a document.
import type { PaperName } from './paper';

export interface Printable {
  html: string;
  paper: PaperName;
  fileName: string;
}

export interface PdfOutput {
  /** Opens the Share sheet with a PDF file. Absent where the print dialog does the saving. */
  share?(document: Printable): Promise<boolean>;
  /** Resolves with false where the system tells that its dialog was closed without printing. */
  print(document: Printable): Promise<boolean>;
}
