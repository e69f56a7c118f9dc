// The one template, for the preview and for the file.
import { format } from 'date-fns/format';
import { PREVIEW_WIDTH } from '../../lib/pdf/paper';
import { fitExercise, intoPages, printedSize, type Fit } from './pageLayout';
import { hasAnswer, type Exercise, type Figure, type PdfOptions, type Picture } from './worksheet';
import { WORKSHEET_STYLE } from './worksheetStyle';

/** Undefined for an image that is not on this device. */
export type PictureOf = (figure: Figure) => Picture | undefined;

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

function article(
  exercise: Exercise,
  number: number,
  perPage: number,
  pictureOf: PictureOf,
): { html: string; fit: Fit } {
  const asked = exercise.figures.map(pictureOf);
  const answered = exercise.answerFigures.map(pictureOf);
  const groups = [asked, answered].map((group) => group.filter((one) => one !== undefined));
  const fit = fitExercise(exercise, groups, perPage);
  const answer = paragraph(exercise.answer) + picturesHtml(answered, fit.tallestPicture);
  const reflections = exercise.reflections.map(({ at, parts }) => {
    const lines = parts.map(([label, text]) => `<p><b>${label}:</b> ${escaped(text)}</p>`);
    const date = format(at, 'd MMM yyyy');
    return `<section><h3>Reflection <span>${date}</span></h3>${lines.join('')}</section>`;
  });
  const html = [
    `<article style="--part: ${fit.part}px; --room: ${fit.room}px">`,
    `<h2>Question ${number} <span>${escaped(exercise.heading)}</span></h2>`,
    paragraph(exercise.text),
    picturesHtml(asked, fit.tallestPicture),
    '<div class="room"></div>',
    hasAnswer(exercise) ? `<section class="answer"><h3>Answer</h3>${answer}</section>` : '',
    ...reflections,
    '</article>',
  ].join('');
  return { html, fit };
}

export function worksheetHtml(
  exercises: readonly Exercise[],
  perPage: PdfOptions['perPage'],
  pictureOf: PictureOf,
): string {
  const articles = exercises.map((one, index) => article(one, index + 1, perPage, pictureOf));
  const pages = intoPages(articles, perPage).map(
    (page) => `<div class="page">${page.map(({ html }) => html).join('')}</div>`,
  );
  return `<!doctype html>
<html lang="en-GB">
<meta charset="utf-8">
<meta name="viewport" content="width=${PREVIEW_WIDTH}">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<title>Mistake Journal</title>
<style>${WORKSHEET_STYLE}</style>
<body>${pages.join('')}</body>
</html>`;
}
