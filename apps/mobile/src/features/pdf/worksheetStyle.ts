// The style sheet of the PDF and its preview.
import { palettes } from '@mistake-journal/shared';
import { PAPER } from '../../lib/pdf/paper';
import { COLUMN_WIDTH, GAP, NOTE_INDENT, NOTE_TYPE, QUESTION_TYPE } from './pageLayout';

const { text, textSoft, outline, tones } = palettes.light;

// The column has a fixed width because iOS scales a document to fit its paper; this way every
// printer breaks the same lines. Nothing depends on a background, which printers leave out.
export const WORKSHEET_STYLE = `
@page { size: A4; margin: ${PAPER.margin}px; }
* { box-sizing: border-box; margin: 0; }
html { color-scheme: only light; -webkit-text-size-adjust: none; text-size-adjust: none; }
body {
  color: ${text};
  font: ${QUESTION_TYPE.size}px/${QUESTION_TYPE.line}px -apple-system, 'Segoe UI', Roboto, Arial, sans-serif;
  overflow-wrap: anywhere;
}
.page { width: ${COLUMN_WIDTH}px; }
.page + .page { page-break-before: always; }
article { display: flex; flex-direction: column; min-height: var(--part); }
article + article { page-break-inside: avoid; }
h2 {
  margin-bottom: ${GAP}px;
  border-bottom: 1px solid ${outline};
  padding-bottom: 3px;
  color: ${tones.violet.ink};
  font-size: inherit;
  page-break-after: avoid;
}
h2 span, h3 span { margin-left: ${GAP}px; color: ${textSoft}; font-size: ${NOTE_TYPE.size}px; font-weight: normal; }
p { white-space: pre-wrap; }
.pictures { font-size: 0; line-height: 0; }
img { margin: ${GAP}px ${GAP}px 0 0; vertical-align: top; page-break-inside: avoid; }
.missing { color: ${textSoft}; font-style: italic; }
.room { flex-grow: 1; min-height: var(--room); }
/* At the end of a page the rest of it is the room; more could spill over as a blank page. */
article:last-child .room:last-child { min-height: 0; }
section {
  border-left: 2px solid ${tones.violet.ink};
  padding-left: ${NOTE_INDENT - 2}px;
  font-size: ${NOTE_TYPE.size}px;
  line-height: ${NOTE_TYPE.line}px;
}
section + section { margin-top: ${GAP}px; }
article:not(:last-child) section:last-child { margin-bottom: ${2 * GAP}px; }
h3 { color: ${tones.violet.ink}; font-size: inherit; page-break-after: avoid; }
.answer { border-color: ${tones.emerald.ink}; }
.answer h3 { color: ${tones.emerald.ink}; }
@media screen {
  html { background: ${outline}; }
  .page {
    width: ${PAPER.width}px;
    min-height: ${PAPER.height}px;
    margin: 24px auto;
    border-radius: ${GAP}px;
    padding: ${PAPER.margin}px;
    background: white;
  }
}`;
