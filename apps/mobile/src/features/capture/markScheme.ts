// Cuts from a mark scheme the answer that has each question's number.
import { answersInScheme, READING_LONG_EDGE, type PageText } from '@mistake-journal/reader';
import type { PhotoInput } from '@mistake-journal/scanner';
import { LIMITS, type ImageInfo } from '@mistake-journal/shared';
import { newImagePath } from '../../lib/ids';
import { runReader } from '../../lib/reader';
import { drawPdfPage, openPdf, readPdfPage, type PdfFile } from '../../lib/reader/pdfFile';
import { previewOf } from '../../lib/scanner/previewOf';
import type { OpenDraft } from '../drafts/OpenDraft';

const DRAWING = { longEdge: LIMITS.imageLongEdge, quality: LIMITS.jpegQuality };

export interface Asked {
  id: string;
  /** As printed. */
  number?: string | null;
  /** How many more images it can hold. */
  room: number;
}

export interface Match extends Asked {
  /** None where the scheme has no such number. */
  images: ImageInfo[];
}

/** A scheme that was scanned has no text of its own, and takes far longer. */
async function readPicture(pdf: PdfFile, page: number, signal: AbortSignal): Promise<PageText> {
  const { uri, ...size } = previewOf(await drawPdfPage(pdf, page, DRAWING));
  const lines = await runReader('readLines', [{ picture: uri }], { isUrgent: true, signal });
  const runs = lines.map(({ spine, height, letters }) => {
    const [[x, middle], [right]] = [spine[0], spine[spine.length - 1]];
    const text = letters.map((letter) => letter.text).join('');
    return { text: text.trim(), x, y: middle - height / 2, width: right - x, height };
  });
  return { ...size, runs };
}

/** The images are the draft's own files, and go with it unless a question takes them. */
export async function matchScheme(
  draft: OpenDraft,
  file: PhotoInput,
  asked: readonly Asked[],
  onProgress: (words: string) => void,
  signal: AbortSignal,
): Promise<Match[]> {
  const pdf = await openPdf(file);
  async function readAll(read: (page: number) => Promise<PageText>): Promise<PageText[]> {
    const pages = [];
    for (let page = 1; page <= pdf.pages && !signal.aborted; page += 1) {
      onProgress(`Reading page ${page} of ${pdf.pages}…`);
      pages.push(await read(page));
    }
    return pages;
  }
  let parts = answersInScheme(await readAll((page) => readPdfPage(pdf, page, READING_LONG_EDGE)));
  if (parts.length === 0 && pdf.pages <= LIMITS.pagesPerScan)
    parts = answersInScheme(await readAll((page) => readPicture(pdf, page, signal)));

  onProgress('Cutting out the answers…');
  const matches: Match[] = [];
  for (const question of asked) {
    const images: ImageInfo[] = [];
    for (const { page, region } of parts.filter(({ number }) => number === question.number)) {
      const { bytes, ...size } = await drawPdfPage(pdf, page, { ...DRAWING, region }, signal);
      const path = newImagePath();
      await draft.files.write('images', path, bytes);
      images.push({ path, role: 'answer', covers: [], ...size });
    }
    matches.push({ ...question, images });
  }
  return matches;
}
