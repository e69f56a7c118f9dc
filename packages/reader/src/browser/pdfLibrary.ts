// pdf.js inside the reader's worker, which has no document and can fetch nothing. Neither its
// viewer nor its scripting is loaded, so nothing in a PDF ever runs.
/// <reference lib="dom" />
import { unzipSync } from 'fflate';
import type { PDFDocumentLoadingTask } from 'pdfjs-dist';
import type { Runtime } from '../runtime';

const ARCHIVES = {
  cMapUrl: 'pdf-character-maps.bin',
  standardFontDataUrl: 'pdf-fonts.bin',
  wasmUrl: 'pdf-decoders.bin',
} as const;

type Held = { canvas: OffscreenCanvas };

class CanvasFactory {
  create(width: number, height: number) {
    const canvas = new OffscreenCanvas(width, height);
    return { canvas, context: canvas.getContext('2d', { willReadFrequently: true }) };
  }
  reset = ({ canvas }: Held, width: number, height: number) =>
    Object.assign(canvas, { width, height });
  destroy = (held: Held) => this.reset(held, 0, 0);
}

/** Its filters are SVG elements, which a worker cannot make. */
class FilterFactory {
  addFilter = () => 'none';
  addAlphaFilter = () => 'none';
  addLuminosityFilter = () => 'none';
  destroy() {}
}

/** The parser takes this worker for one of its own, and would greet the app in its own words. */
async function loadParser(): Promise<void> {
  const { postMessage } = self;
  self.postMessage = () => {};
  try {
    // @ts-expect-error -- it has no types, and only registers itself
    await import('pdfjs-dist/legacy/build/pdf.worker.mjs');
  } finally {
    self.postMessage = postMessage;
  }
}

export async function loadPdf(
  runtime: Runtime,
  data: Uint8Array,
): Promise<{ task: PDFDocumentLoadingTask }> {
  await loadParser();
  const { getDocument, VerbosityLevel } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const archives = new Map<string, Promise<Uint8Array>>();

  class BinaryDataFactory {
    async fetch({ kind, filename }: { kind: keyof typeof ARCHIVES; filename: string }) {
      const archive = archives.get(kind) ?? runtime.file(ARCHIVES[kind]);
      archives.set(kind, archive);
      const file = unzipSync(await archive, { filter: ({ name }) => name === filename })[filename];
      if (!file) throw new Error(`pdf.js has no ${filename}.`);
      return file;
    }
  }
  const task = getDocument({
    data,
    CanvasFactory,
    FilterFactory,
    BinaryDataFactory,
    useWorkerFetch: false,
    disableFontFace: true,
    useSystemFonts: false,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  });
  return { task };
}
