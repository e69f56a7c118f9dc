// The measures and the style sheet of the PDF and its preview, in CSS pixels.
import { palettes, type Size } from '@mistake-journal/shared';
import { MARGIN, PAPERS, type PaperName } from '../../lib/pdf/paper';

const { text, textSoft, outline, tones } = palettes.light;

export interface Type {
  size: number;
  line: number;
}

export const QUESTION_TYPE: Type = { size: 15, line: 22 };
export const NOTE_TYPE: Type = { size: 13, line: 18 };
export const GAP = 8;
export const NOTE_INDENT = 14;
export const HEADING_HEIGHT = QUESTION_TYPE.line + 4 + GAP;

/** Printers round differently, and a page that is a hair too full would spill on to another. */
const SLACK: Size = { width: 1, height: 10 };

export function columnOf(paper: PaperName): Size {
  const { width, height } = PAPERS[paper];
  return { width: width - 2 * MARGIN - SLACK.width, height: height - 2 * MARGIN - SLACK.height };
}

// The column has a fixed width because iOS scales a document to fit its paper; this way every
// printer breaks the same lines. Nothing depends on a background, which printers leave out.
export const worksheetStyle = (paper: PaperName): string => `
@page { size: ${paper}; margin: ${MARGIN}px; }
* { box-sizing: border-box; margin: 0; }
html { color-scheme: only light; -webkit-text-size-adjust: none; text-size-adjust: none; }
body {
  color: ${text};
  font: ${QUESTION_TYPE.size}px/${QUESTION_TYPE.line}px -apple-system, 'Segoe UI', Roboto, Arial, sans-serif;
  overflow-wrap: anywhere;
  tab-size: 4;
}
.page, article { width: ${columnOf(paper).width}px; }
.page + .page { page-break-before: always; }
article { display: flex; flex-direction: column; }
h2, h3 { overflow: hidden; color: ${tones.violet.ink}; font-size: inherit; text-overflow: ellipsis; white-space: nowrap; }
h2 { height: ${HEADING_HEIGHT - GAP}px; margin-bottom: ${GAP}px; border-bottom: 1px solid ${outline}; }
h3 { height: ${NOTE_TYPE.line}px; }
h2 span, h3 span { margin-left: ${GAP}px; color: ${textSoft}; font-size: ${NOTE_TYPE.size}px; font-weight: normal; }
p { white-space: pre-wrap; }
p:empty::before { content: ' '; }
.pictures { display: flex; padding-bottom: ${GAP}px; }
figure { flex: none; overflow: hidden; }
figure + figure { margin-left: ${GAP}px; }
img { display: block; }
.missing { color: ${textSoft}; font-style: italic; }
.missing, section { font-size: ${NOTE_TYPE.size}px; line-height: ${NOTE_TYPE.line}px; }
.room { flex-grow: 1; }
section { border-left: 2px solid ${tones.violet.ink}; padding-left: ${NOTE_INDENT - 2}px; }
section + section { margin-top: ${GAP}px; }
article:not(:last-child) section:last-child { margin-bottom: ${GAP}px; }
svg { display: block; fill: none; stroke: ${text}; stroke-width: 4; stroke-linecap: round; }
.answer { border-color: ${tones.emerald.ink}; }
.answer h3 { color: ${tones.emerald.ink}; }
@media screen {
  html { background: ${outline}; }
  .page {
    width: ${PAPERS[paper].width}px;
    min-height: ${PAPERS[paper].height}px;
    margin: 24px auto;
    border-radius: ${GAP}px;
    padding: ${MARGIN}px;
    background: white;
  }
}`;
