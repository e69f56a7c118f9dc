// Draws a PDF's pages and reads their text. One file stays open between jobs; a job gives null
// where that is not the one asked for, since the worker may have been started again.
/// <reference lib="dom" />
import type { Rect, Size } from '@mistake-journal/shared';
import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';
import type { TextContent } from 'pdfjs-dist/types/src/display/api';
import type { PageText, Run } from '../pdf/pageText';
import type { Runtime } from '../runtime';
import { onCanvas } from './canvas';
import { loadPdf } from './pdfLibrary';

export type PdfProblem = 'locked' | 'damaged';

export interface PdfDrawing {
  /** Of the whole page. */
  longEdge: number;
  quality: number;
  /** Draws only this part, without the blank paper around its ink. */
  region?: Rect;
}

type Answer<Value> = Promise<Value | { problem: PdfProblem } | null>;

export interface PdfJobs {
  openPdf(id: string, bytes: Uint8Array): Promise<{ pages: number } | { problem: PdfProblem }>;
  /** Pages are counted from 1. */
  drawPdfPage(id: string, page: number, drawing: PdfDrawing): Answer<Size & { bytes: Uint8Array }>;
  /** As on an image of the page with this long edge. */
  readPdfPage(id: string, page: number, longEdge: number): Answer<PageText>;
}

const WHOLE_PAGE: Rect = { x: 0, y: 0, width: 1, height: 1 };
/** Darker than this is ink, and not a watermark or a cell's shading. */
const INK = 170;
const INK_MARGIN = 12;

function viewportOf(page: PDFPageProxy, longEdge: number) {
  const { width, height } = page.getViewport({ scale: 1 });
  return page.getViewport({ scale: longEdge / Math.max(width, height) });
}

function inkBounds({ data, width, height }: ImageData): Rect {
  let [left, top, right, bottom] = [width, height, 0, 0];
  for (let y = 0; y < height; y++)
    for (let x = 0; x < width; x++) {
      if (data[4 * (y * width + x) + 1] > INK) continue;
      [left, right] = [Math.min(left, x), Math.max(right, x)];
      [top, bottom] = [Math.min(top, y), y];
    }
  if (right < left) return { x: 0, y: 0, width, height };
  const [x, y] = [Math.max(0, left - INK_MARGIN), Math.max(0, top - INK_MARGIN)];
  return {
    x,
    y,
    width: Math.min(width, right + INK_MARGIN) - x,
    height: Math.min(height, bottom + INK_MARGIN) - y,
  };
}

function draw(page: PDFPageProxy, { longEdge, quality, region }: PdfDrawing) {
  const viewport = viewportOf(page, longEdge);
  const part = region ?? WHOLE_PAGE;
  const width = Math.max(1, Math.round(part.width * viewport.width));
  const height = Math.max(1, Math.round(part.height * viewport.height));
  return onCanvas({ width, height }, async (context) => {
    const { canvas } = context;
    await page.render({
      canvas: canvas as unknown as HTMLCanvasElement,
      viewport,
      transform: [1, 0, 0, 1, -part.x * viewport.width, -part.y * viewport.height],
      // Drawing for the screen waits for animation frames, which a hidden page never gets.
      intent: 'print',
    }).promise;
    if (region) {
      const ink = inkBounds(context.getImageData(0, 0, width, height));
      const kept = context.getImageData(ink.x, ink.y, ink.width, ink.height);
      Object.assign(canvas, { width: ink.width, height: ink.height });
      context.putImageData(kept, 0, 0);
    }
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
    const bytes = new Uint8Array(await jpeg.arrayBuffer());
    return { bytes, width: canvas.width, height: canvas.height };
  });
}

/** Only level text counts, which leaves out watermarks and the warnings along a margin. */
async function read(page: PDFPageProxy, longEdge: number): Promise<PageText> {
  const viewport = viewportOf(page, longEdge);
  const runs: Run[] = [];
  // WebKit cannot iterate over a stream, as `getTextContent` does.
  const stream: ReadableStreamDefaultReader<TextContent> = page.streamTextContent().getReader();
  for (let chunk = await stream.read(); !chunk.done; chunk = await stream.read()) {
    for (const item of chunk.value.items) {
      if (!('str' in item) || !item.str.trim()) continue;
      const [alongX, alongY, upX, upY, atX, atY] = item.transform as number[];
      const [x, baseline] = viewport.convertToViewportPoint(atX, atY) as number[];
      const [toX, toY] = viewport.convertToViewportPoint(atX + alongX, atY + alongY) as number[];
      const height = Math.hypot(upX, upY) * viewport.scale;
      const width = item.width * viewport.scale;
      if (toX - x > 10 * Math.abs(toY - baseline))
        runs.push({ text: item.str.trim(), x, y: baseline - 0.8 * height, width, height });
    }
  }
  return { width: Math.round(viewport.width), height: Math.round(viewport.height), runs };
}

export function createPdfJobs(runtime: Runtime): PdfJobs {
  let open: { id: string; pdf: PDFDocumentProxy } | undefined;

  async function onPage<Value>(
    id: string,
    number: number,
    work: (page: PDFPageProxy) => Promise<Value>,
  ): Answer<Value> {
    if (open?.id !== id) return null;
    const page = await open.pdf.getPage(number).catch(() => undefined);
    return page ? work(page).finally(() => page.cleanup()) : { problem: 'damaged' };
  }

  return {
    async openPdf(id, bytes) {
      await open?.pdf.destroy();
      open = undefined;
      const { task } = await loadPdf(runtime, bytes);
      try {
        open = { id, pdf: await task.promise };
        return open.pdf.numPages > 0 ? { pages: open.pdf.numPages } : { problem: 'damaged' };
      } catch (error) {
        await task.destroy();
        return { problem: (error as Error).name === 'PasswordException' ? 'locked' : 'damaged' };
      }
    },
    drawPdfPage: (id, number, drawing) => onPage(id, number, (page) => draw(page, drawing)),
    readPdfPage: (id, number, longEdge) => onPage(id, number, (page) => read(page, longEdge)),
  };
}
