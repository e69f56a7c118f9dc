// Sets words and pictures as strips of HTML whose heights are known.
import { directionOf, type Working } from '@mistake-journal/shared';
import { INK_WIDTH, pathOf, spanOf } from '../review/ink';
import { linesOf } from './lineBreaks';
import type { Strip, Wrapper } from './pageLayout';
import { piecesOf, readableSize, type Piece } from './pictureSize';
import type { Figure, Picture } from './worksheet';
import { GAP, NOTE_TYPE, type Type } from './worksheetStyle';

/** Undefined for an image that is not on this device. */
export type PictureOf = (figure: Figure) => Picture | undefined;

/** Where strips are set. */
export interface Column {
  width: number;
  within: Wrapper[];
  type: Type;
}

const BOLD_WIDENING = 1.1;
/** About as wide as the scratch pad is on a phone, with a margin for the strokes' own width. */
const WORKING = { width: 320, margin: 10 };

export const escaped = (text: string): string =>
  text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);

/** Each paragraph runs in its own direction. A label leads the first, and stays apart from it. */
export function textStrips(text: string, { width, within, type }: Column, label = ''): Strip[] {
  return (text ? text.split(/\r\n?|[\n\u2028\u2029]/) : []).flatMap((words, index) => {
    const lead = index || !label ? '' : `${label}: `;
    const paragraph = { open: `<p dir="${directionOf(words)}">`, close: '</p>' };
    const widthEm = width / type.size / (lead ? BOLD_WIDENING : 1);
    return linesOf(lead + words, widthEm).map((line, number) => ({
      html:
        lead && !number
          ? `<b><bdi>${label}</bdi>:</b> ${escaped(line.slice(lead.length))}`
          : escaped(line),
      height: type.line,
      within: [...within, paragraph],
    }));
  });
}

function pieceHtml({ whole, top, height }: Piece, uri: string): string {
  const size = `width="${whole.width}" height="${whole.height}" style="margin-top: ${-top}px"`;
  return `<figure style="height: ${height}px"><img alt="Photo" ${size} src="${uri}"></figure>`;
}

export interface PictureRules {
  pictureOf: PictureOf;
  tallest: number;
  shrink: number;
}

type PictureRow = Strip & { width: number };

/** Pictures stand side by side while they fit, as words do in a line. */
export function pictureStrips(
  figures: readonly Figure[],
  { width, within }: Column,
  { pictureOf, tallest, shrink }: PictureRules,
): PictureRow[] {
  const strips: PictureRow[] = [];
  for (const figure of figures) {
    const picture = pictureOf(figure);
    if (!picture) {
      const html = '<p class="missing">An image is missing here.</p>';
      strips.push({ html, height: NOTE_TYPE.line, within, width });
      continue;
    }
    for (const piece of piecesOf(readableSize(figure.image, picture, width), shrink, tallest)) {
      if ((strips.at(-1)?.width ?? width) + piece.whole.width > width) {
        const row = { open: '<div class="pictures">', close: '</div>' };
        strips.push({ html: '', height: 0, within: [...within, row], width: 0 });
      }
      const row = strips[strips.length - 1];
      row.html += pieceHtml(piece, picture.uri);
      row.height = Math.max(row.height, piece.height + GAP);
      row.width += piece.whole.width + GAP;
    }
  }
  return strips;
}

export function workingStrip(working: Working, { within }: Column, tallest: number): Strip {
  const { top, bottom } = spanOf(working);
  const span = bottom - top + 2 * WORKING.margin;
  const height = Math.min(tallest, Math.ceil((span * WORKING.width) / INK_WIDTH));
  const frame = `width="${WORKING.width}" height="${height}" viewBox="0 ${top - WORKING.margin} ${INK_WIDTH} ${span}"`;
  const path = `<path d="${working.map(pathOf).join('')}"/>`;
  return { html: `<svg role="img" aria-label="Working" ${frame}>${path}</svg>`, height, within };
}

const roomHtml = (height: number): string =>
  `<div class="room" style="min-height: ${height}px"></div>`;

/** Opens and closes the strips' wrappers as they change. */
export function stripsHtml(strips: readonly Strip[]): string {
  const html: string[] = [];
  const open: Wrapper[] = [];
  const enter = (within: Wrapper[]): void => {
    while (open.some((wrapper, depth) => wrapper !== within[depth])) html.push(open.pop()!.close);
    for (const wrapper of within.slice(open.length)) {
      open.push(wrapper);
      html.push(wrapper.open);
    }
  };
  for (const strip of strips) {
    enter(strip.within);
    html.push(strip.role === 'room' ? roomHtml(strip.height) : strip.html);
  }
  enter([]);
  return html.join('');
}
