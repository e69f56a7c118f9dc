// The one template, for the preview and for the file.
import { format } from 'date-fns/format';
import { PREVIEW_WIDTH } from '../../lib/pdf/paper';
import {
  COLUMN_HEIGHT,
  GAP,
  LINE_HEIGHT,
  printedSize,
  ROOM_SHARE,
  tallestPicture,
  textHeight,
} from './pageLayout';
import type { Exercise, Figure, PdfOptions, Picture } from './worksheet';
import { WORKSHEET_STYLE } from './worksheetStyle';

/** Undefined for an image that is not on this device. */
export type PictureOf = (figure: Figure) => Picture | undefined;

const HEADING_HEIGHT = LINE_HEIGHT + 4 + GAP;
const NOTE_HEADING_HEIGHT = LINE_HEIGHT + GAP;
const MISSING_IMAGE = '<p class="missing">An image is missing here.</p>';

const escaped = (text: string): string =>
  text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);

const paragraph = (text: string): string => text && `<p dir="auto">${escaped(text)}</p>`;

function picturesHtml(pictures: (Picture | undefined)[], tallest: number): string {
  const images = pictures
    .filter((picture) => picture !== undefined)
    .map((picture) => {
      const { width, height } = printedSize(picture, tallest);
      return `<img alt="Photo" width="${width}" height="${height}" src="${picture.uri}">`;
    });
  const note = images.length < pictures.length ? MISSING_IMAGE : '';
  return `<div class="pictures">${images.join('')}</div>${note}`;
}

const hasAnswer = ({ answer, answerFigures }: Exercise): boolean =>
  answer !== '' || answerFigures.length > 0;

function wordsHeight(exercise: Exercise): number {
  const notes = exercise.reflections.map(({ parts }) =>
    parts.map((part) => part.join(': ')).join('\n'),
  );
  if (hasAnswer(exercise)) notes.push(exercise.answer);
  return notes.reduce(
    (sum, note) => sum + NOTE_HEADING_HEIGHT + textHeight(note),
    HEADING_HEIGHT + textHeight(exercise.text),
  );
}

function exerciseHtml(
  exercise: Exercise,
  number: number,
  partHeight: number,
  pictureOf: PictureOf,
): string {
  const asked = exercise.figures.map(pictureOf);
  const answered = exercise.answerFigures.map(pictureOf);
  const groups = [asked, answered].map((group) => group.filter((one) => one !== undefined));
  const tallest = tallestPicture(groups, wordsHeight(exercise), partHeight);
  const answer = paragraph(exercise.answer) + picturesHtml(answered, tallest);
  const reflections = exercise.reflections.map(({ at, parts }) => {
    const lines = parts.map(([label, text]) => `<p><b>${label}:</b> ${escaped(text)}</p>`);
    const date = format(at, 'd MMM yyyy');
    return `<section><h3>Reflection <span>${date}</span></h3>${lines.join('')}</section>`;
  });
  return [
    `<article><h2>Question ${number} <span>${escaped(exercise.heading)}</span></h2>`,
    paragraph(exercise.text),
    picturesHtml(asked, tallest),
    '<div class="room"></div>',
    hasAnswer(exercise) ? `<section class="answer"><h3>Answer</h3>${answer}</section>` : '',
    ...reflections,
    '</article>',
  ].join('');
}

export function worksheetHtml(
  exercises: readonly Exercise[],
  perPage: PdfOptions['perPage'],
  pictureOf: PictureOf,
): string {
  const partHeight = COLUMN_HEIGHT / perPage;
  const articles = exercises.map((exercise, index) =>
    exerciseHtml(exercise, index + 1, partHeight, pictureOf),
  );
  const pages = Array.from({ length: Math.ceil(articles.length / perPage) }, (_, page) => {
    const onPage = articles.slice(page * perPage, (page + 1) * perPage);
    return `<div class="page">${onPage.join('')}</div>`;
  });
  return `<!doctype html>
<html lang="en-GB">
<meta charset="utf-8">
<meta name="viewport" content="width=${PREVIEW_WIDTH}">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<title>Mistake Journal</title>
<style>${WORKSHEET_STYLE}</style>
<body style="--part: ${partHeight}px; --room: ${partHeight * ROOM_SHARE}px">${pages.join('')}</body>
</html>`;
}
