// The backup's own web page, which shows the journal without the app.
import { counted, imagesOf, MISTAKE_TYPE_LABELS, questionTitle } from '@mistake-journal/shared';
import type { ImageRole, Question, ReviewLog, Working } from '@mistake-journal/shared';
import { format } from 'date-fns/format';
import type { Journal } from '../../storage/Journal';
import { escaped, workingStrip } from '../pdf/strips';
import { NOTE_TYPE } from '../pdf/worksheetStyle';
import { PART_LABELS, PARTS } from '../reflection/reflection';
import { GRADE_LOOKS } from '../review/gradeWords';
import { imageEntry } from './layout';
import type { Step } from './pace';

const STYLE = `:root { color-scheme: light dark }
body { max-width: 46rem; margin: auto; padding: 1rem; font: 1rem/1.5 system-ui, sans-serif; overflow-wrap: anywhere }
article { border-top: 1px solid #8888; padding-bottom: 1rem; content-visibility: auto }
h2 { font-size: 1.15rem; margin-bottom: 0 } h3 { font-size: 1rem; margin-bottom: 0 }
p { white-space: pre-wrap; unicode-bidi: plaintext; margin: .4rem 0 }
img, svg { display: block; max-width: 100%; height: auto; margin: .5rem 0; background: #fff }
svg path { fill: none; stroke: #1f2937; stroke-width: 4; stroke-linecap: round }
summary { cursor: pointer; padding: .6rem 0; font-weight: 600 }`;

const dateOf = (at: number): string => format(at, 'd MMMM yyyy');
const line = (text: string, label = ''): string =>
  text && `<p>${label && `<b>${label}:</b> `}${escaped(text)}</p>`;
const folded = (title: string, html: string): string =>
  html && `<details><summary>${title}</summary>${html}</details>`;
const picture = (path: string, name: string): string =>
  `<img loading="lazy" alt="${name}" src="${escaped(imageEntry(path))}">`;
const drawing = (working?: Working): string =>
  working?.length
    ? workingStrip(working, { width: 320, within: [], type: NOTE_TYPE }, Infinity).html
    : '';

function logHtml(log: ReviewLog): string {
  const { at, grade, practice, mistakeType, methodImage } = log;
  return [
    `<h3>${dateOf(at)} · ${practice ? 'Practice' : GRADE_LOOKS[grade].label}</h3>`,
    line(mistakeType ? MISTAKE_TYPE_LABELS[mistakeType] : '', 'Mistake type'),
    ...PARTS.map((part) => line(log[part], PART_LABELS[part])),
    drawing(log.methodWorking),
    methodImage ? picture(methodImage.imagePath, PART_LABELS.correctMethod) : '',
  ].join('');
}

function detailsOf(journal: Journal, question: Question): string[] {
  const { subject, chapter, examRange, difficulty, mistakeType, important, tags } = question;
  const notebooks = question.notebookIds.map((id) => journal.entry('notebooks', id)?.record);
  const marks = question.markIds.map((id) => journal.entry('marks', id)?.record);
  return [
    subject,
    chapter,
    examRange,
    difficulty && `Difficulty ${difficulty}`,
    mistakeType && MISTAKE_TYPE_LABELS[mistakeType],
    important && 'Important',
    ...marks.map((mark) => !mark?.deleted && mark?.label),
    ...notebooks.map((notebook) => !notebook?.deleted && notebook?.name),
    ...tags.map((tag) => `#${tag}`),
    `Added ${dateOf(question.createdAt)}`,
  ].flatMap((words) => words || []);
}

function questionHtml(journal: Journal, question: Question): string {
  const pictures = (role: ImageRole): string =>
    imagesOf(question, role)
      .map(({ path }) => picture(path, `Photo of the ${role}`))
      .join('');
  const logs = journal.logsOf(question.id).filter((log) => !log.deleted);
  const title = questionTitle(question);
  return `<article><h2 dir="auto">${escaped(title)}</h2>
<small>${detailsOf(journal, question)
    .map((words) => `<bdi>${escaped(words)}</bdi>`)
    .join(' · ')}</small>
${question.text === title ? '' : line(question.text)}${pictures('question')}
${folded('Answer', line(question.answer) + pictures('answer'))}
${folded(`History (${logs.length})`, logs.map(logHtml).join(''))}</article>\n`;
}

/** A piece at a time. */
export async function* readablePage(
  journal: Journal,
  questions: Question[],
  { now, step }: { now: number; step: Step },
): AsyncGenerator<string> {
  yield `<!doctype html>
<html lang="en-GB">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src 'self' file:; style-src 'unsafe-inline'">
<title>Mistake Journal</title>
<style>${STYLE}</style>
<main><h1>Mistake Journal</h1>
<p>${counted(questions.length, 'question')}, exported on ${dateOf(now)}. To see the photos, unpack the whole zip first.</p>\n`;
  for (const question of questions) {
    yield questionHtml(journal, question);
    await step();
  }
  yield '</main></html>\n';
}
