// The papers that a PDF is printed on. Measures are in CSS pixels, of which four make three points.
import type { Size } from '@mistake-journal/shared';
import { getLocales } from 'expo-localization';

export const PAPER_NAMES = ['A4', 'Letter'] as const;
export type PaperName = (typeof PAPER_NAMES)[number];

export const PAPERS: Record<PaperName, Size> = {
  A4: { width: 793, height: 1122 },
  Letter: { width: 816, height: 1056 },
};
export const MARGIN = 52;

/** The widest page with the desk around it, as the preview shows it. */
export const PREVIEW_WIDTH = PAPERS.Letter.width + 48;

/** From Unicode CLDR's measurement data. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function paperOfRegion(): PaperName {
  return LETTER_REGIONS.includes(getLocales()[0]?.regionCode ?? '') ? 'Letter' : 'A4';
}

export const inPoints = (pixels: number): number => Math.round(pixels * 0.75);
