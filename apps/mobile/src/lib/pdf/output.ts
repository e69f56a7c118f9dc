// Turns HTML into a PDF file on a phone, and hands it to the Share sheet or the printer.
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { log } from '../log';
import type { PdfOutput, Printable } from './output.types';
import { inPoints, MARGIN, PAPERS } from './paper';

const PRINT_CANCELLED_ON_IOS = 'ERR_PRINT_INCOMPLETE';

async function writePdf({ html, paper, fileName }: Printable): Promise<string> {
  const margin = inPoints(MARGIN);
  const { uri, base64 } = await printToFileAsync({
    html,
    width: inPoints(PAPERS[paper].width),
    height: inPoints(PAPERS[paper].height),
    // iOS takes its margins from here, and Android from the document's @page rule.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Android would otherwise print at the system's font size.
    textZoom: 100,
    // In Expo Go on Android, the printed file lies outside the folders that the app may touch.
    base64: true,
  });
  if (!base64) throw new Error('The PDF could not be made. Try again with fewer questions.');
  try {
    new File(uri).delete();
  } catch (error) {
    log.warn('A printed file was left for the system to clear', error);
  }
  // The app that it is shared with may still be reading the file, so only the next export removes it.
  const folder = new Directory(Paths.cache, 'exports');
  if (folder.exists) folder.delete();
  folder.create();
  const named = new File(folder, `${fileName}.pdf`);
  named.write(base64, { encoding: 'base64' });
  return named.uri;
}

export const pdfOutput: PdfOutput = {
  async share(document) {
    await shareAsync(await writePdf(document), {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
      dialogTitle: document.fileName,
    });
    return true;
  },
  async print(document) {
    try {
      await printAsync({ uri: await writePdf(document) });
      return true;
    } catch (error) {
      if ((error as { code?: string }).code === PRINT_CANCELLED_ON_IOS) return false;
      throw error;
    }
  },
};
