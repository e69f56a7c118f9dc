// Prints HTML in a browser, whose print dialog can also save it as a PDF.
import type { PdfOutput } from './output.types';

let lastFrame: HTMLIFrameElement | undefined;

export const pdfOutput: PdfOutput = {
  async print({ html, fileName }) {
    // Some browsers return from print() while their dialog still needs the frame.
    lastFrame?.remove();
    const frame = document.createElement('iframe');
    lastFrame = frame;
    frame.name = 'print';
    frame.inert = true;
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
    frame.srcdoc = html;
    await new Promise((loaded) => {
      frame.onload = loaded;
      document.body.append(frame);
    });
    // The dialog names the file after the tab.
    const { title } = document;
    document.title = fileName;
    frame.contentWindow?.print();
    document.title = title;
    return true;
  },
};
