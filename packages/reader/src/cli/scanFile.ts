// Scans one photo file the way the app does.
import { mkdir, realpath, writeFile } from 'node:fs/promises';
import { basename, join, parse } from 'node:path';
import {
  suggestedFraming,
  WHOLE_PHOTO,
  type Finding,
  type Framing,
} from '@mistake-journal/scanner';
import type { Point, ScanFilter } from '@mistake-journal/shared';
import { flattened } from './flattened';
import { pageToRead, readPhoto, readSlices, type PhotoReading, type Tools } from './questions';
import { withoutWriting } from './withoutWriting';

export interface ScanOptions {
  filter: ScanFilter;
  whole: boolean;
  detectOnly: boolean;
  questions: boolean;
  hideWriting: boolean;
  out: string;
  /** The real paths of files that a result must not replace: the photos, and earlier results. */
  taken: Set<string>;
}

export interface ScanReport extends Partial<PhotoReading> {
  /** In pixels of the upright photo. */
  corners: Point[] | null;
  detectMs: number;
  totalMs: number;
}

const NOTHING_FOUND: Finding = { corners: null, skew: 0 };
const toTenths = (value: number) => Math.round(value * 10) / 10;

/** A name that is taken gets a number, and a note on the error stream. */
async function claim(file: string, { out, taken }: ScanOptions): Promise<string> {
  await mkdir(out, { recursive: true });
  const stem = join(await realpath(out), parse(file).name);
  let path = `${stem}.jpg`;
  for (let number = 2; taken.has(path); number++) path = `${stem}-${number}.jpg`;
  if (path !== `${stem}.jpg`) console.error(`${file} → ${path}`);
  taken.add(path);
  return path;
}

export async function scanFile(
  tools: Tools,
  file: string,
  options: ScanOptions,
): Promise<ScanReport> {
  const { scanner, reader } = tools;
  const { filter, whole, detectOnly, questions } = options;
  const started = performance.now();
  const input = { uri: file, name: basename(file) };
  const { photo, slices } = await scanner.measure(input);

  const detectStarted = performance.now();
  const finding = whole || slices.length > 0 ? NOTHING_FOUND : await scanner.find(input);
  const detectMs = performance.now() - detectStarted;

  let framing = suggestedFraming(finding);
  const isShaped = !whole && slices.length === 0 && (questions || !detectOnly);
  if (isShaped) framing = await flattened(scanner, input, framing);
  let reading: PhotoReading | undefined;
  if (questions)
    reading = await (slices.length > 0
      ? readSlices(tools, input, slices)
      : readPhoto(tools, input, framing));
  if (isShaped)
    framing.rotation =
      reading?.rotation ?? (await reader.findRotation(await pageToRead(scanner, input, framing)));

  async function finish(uri: string, shape: Framing): Promise<Uint8Array> {
    const [source, recipe] = [
      { ...input, uri },
      { ...shape, filter },
    ];
    if (options.hideWriting) return withoutWriting(tools, source, recipe);
    return (await scanner.render(source, recipe)).bytes;
  }

  if (!detectOnly && slices.length === 0) {
    const bytes = await finish(file, framing);
    await writeFile(await claim(file, options), bytes);
  } else if (!detectOnly) {
    const parts = [];
    for (const part of slices) parts.push(await scanner.slice(input, part));
    for (const part of parts) {
      const uri = await claim(file, options);
      await writeFile(uri, part.bytes);
      await writeFile(uri, await finish(uri, WHOLE_PHOTO));
    }
  }

  return {
    corners:
      framing.corners?.map(([x, y]) => [toTenths(x * photo.width), toTenths(y * photo.height)]) ??
      null,
    detectMs: toTenths(detectMs),
    totalMs: toTenths(performance.now() - started),
    ...reading,
  };
}
