// A PDF that the learner brings in: its pages as pictures, and their own text.
import type { PageText, PdfDrawing, PdfProblem } from '@mistake-journal/reader';
import type { PhotoInput } from '@mistake-journal/scanner';
import type { Jpeg } from '@mistake-journal/scanner/engine';
import { LIMITS } from '@mistake-journal/shared';
import pLimit from 'p-limit';
import { newId } from '../ids';
import { openFile } from '../scanner/openFile';
import { runReader } from '.';

export interface PdfFile extends PhotoInput {
  /** Tells it from other PDFs, and names it among the sources if it is kept. */
  path: string;
}

export type OpenedPdf = PdfFile & { pages: number };

const CAUSES: Record<PdfProblem | 'large' | 'unreadable', string> = {
  locked: 'is locked with a password. Save a copy without one, and add that',
  damaged: 'is damaged, or is not a PDF. Try downloading it again',
  large: `is larger than the limit of ${LIMITS.importedPdfBytes / 2 ** 20} MB`,
  unreadable: 'could not be opened. It may have been moved or deleted',
};

const refusal = ({ name }: PhotoInput, cause: keyof typeof CAUSES): Error =>
  new Error(`“${name}” ${CAUSES[cause]}.`);

// The worker has one file open, so opening it and the job on it are one turn.
const inTurn = pLimit(1);
const LIGHT = { isLight: true };

async function open(file: PdfFile): Promise<number> {
  const opened = await runReader('openPdf', [file.path, { file: file.uri }], LIGHT);
  if ('problem' in opened) throw refusal(file, opened.problem);
  return opened.pages;
}

function onOpenFile<Value extends object>(
  file: PdfFile,
  job: () => Promise<Value | { problem: PdfProblem } | null>,
): Promise<Value> {
  return inTurn(async () => {
    const answer = (await job()) ?? (await open(file).then(job));
    if (!answer) throw refusal(file, 'unreadable');
    if ('problem' in answer) throw refusal(file, answer.problem);
    return answer;
  });
}

/** Rejects with a message that names the cause. A file past the limit is never read. */
export async function openPdf({ uri, name }: PhotoInput): Promise<OpenedPdf> {
  const file = { uri, name, path: `${newId()}.pdf` };
  const { length } = await openFile(uri).catch(() => Promise.reject(refusal(file, 'unreadable')));
  if (length > LIMITS.importedPdfBytes) throw refusal(file, 'large');
  return { ...file, pages: await inTurn(() => open(file)) };
}

export function drawPdfPage(
  file: PdfFile,
  page: number,
  drawing: PdfDrawing,
  signal?: AbortSignal,
): Promise<Jpeg> {
  const options = { ...LIGHT, signal };
  return onOpenFile(file, () => runReader('drawPdfPage', [file.path, page, drawing], options));
}

export function readPdfPage(file: PdfFile, page: number, longEdge: number): Promise<PageText> {
  return onOpenFile(file, () => runReader('readPdfPage', [file.path, page, longEdge], LIGHT));
}
