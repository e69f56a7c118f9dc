// Turns HTML into a PDF file on a phone, and hands it to the Share sheet or the printer.
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { PdfOutput } from './output.types';
import { PAPER_POINTS } from './paper';

const PRINT_CANCELLED_ON_IOS = 'ERR_PRINT_INCOMPLETE';

async function writePdf(html: string, fileName: string): Promise<string> {
  const { width, height, margin } = PAPER_POINTS;
  const printed = await printToFileAsync({
    html,
    width,
    height,
    // iOS takes its margins from here, and Android from the document's @page rule.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Android would otherwise print at the system's font size.
    textZoom: 100,
  });
  // The app that it is shared with may still be reading the file, so only the next export removes it.
  const folder = new Directory(Paths.cache, 'exports');
  if (folder.exists) folder.delete();
  folder.create();
  const named = new File(folder, `${fileName}.pdf`);
  await new File(printed.uri).move(named);
  return named.uri;
}

export const pdfOutput: PdfOutput = {
  async share(html, fileName) {
    await shareAsync(await writePdf(html, fileName), {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
      dialogTitle: fileName,
    });
  },
  async print(html, fileName) {
    try {
      await printAsync({ uri: await writePdf(html, fileName) });
    } catch (error) {
      if ((error as { code?: string }).code !== PRINT_CANCELLED_ON_IOS) throw error;
    }
  },
};
