// A draft's pages that come from a PDF, which is kept among its sources until the draft ends.
import { newImagePath } from '../../lib/ids';
import { drawPdfPage, readPdfPage, type PdfFile } from '../../lib/reader/pdfFile';
import type { DraftPhoto } from './draft';
import type { OpenDraft } from './OpenDraft';

type PdfPage = NonNullable<DraftPhoto['pdf']>;

/** About 250 dots an inch on A4, so that a question cut from it stays sharp when zoomed. */
const SOURCE = { longEdge: 2900, quality: 0.92 };

/** Less than this is a stamp or a page number on a scanned page. */
export const FEWEST_OWN_LETTERS = 40;

export async function fileOf(draft: OpenDraft, { path, name }: PdfPage): Promise<PdfFile> {
  const uri = await draft.files.uri('sources', path);
  if (!uri) throw new Error(`“${name}” is no longer on this device.`);
  return { path, name, uri };
}

/** Draws it as a source photo, and gives that file's name. */
export async function storePdfPage(draft: OpenDraft, pdf: PdfPage): Promise<string> {
  const { bytes } = await drawPdfPage(await fileOf(draft, pdf), pdf.page, SOURCE, draft.signal);
  const path = newImagePath();
  await draft.files.write('sources', path, bytes);
  return path;
}

/** Otherwise it is a scan, which may have been written on. */
export async function hasOwnText(draft: OpenDraft, pdf: PdfPage): Promise<boolean> {
  const { runs } = await readPdfPage(await fileOf(draft, pdf), pdf.page, SOURCE.longEdge);
  return runs.reduce((letters, { text }) => letters + text.length, 0) >= FEWEST_OWN_LETTERS;
}
