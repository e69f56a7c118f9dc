// The ways out of the app for a document.

export interface PdfOutput {
  /** Opens the Share sheet with a PDF file. Absent where the print dialog does the saving. */
  share?(html: string, fileName: string): Promise<void>;
  print(html: string, fileName: string): Promise<void>;
}
