// What goes on each page of a PDF, in each layout.
import { format } from 'date-fns/format';
import { heightOf, intoPages, type Article, type Part, type Strip } from './pageLayout';
import { LEAST_SHRINK } from './pictureSize';
import { escaped, pictureStrips, textStrips, workingStrip } from './strips';
import type { Column, PictureOf, PictureRules } from './strips';
import { hasAnswer, type Exercise, type PdfOptions } from './worksheet';
import { columnOf, GAP, HEADING_HEIGHT, NOTE_INDENT } from './worksheetStyle';
import { NOTE_TYPE, QUESTION_TYPE } from './worksheetStyle';

/** The least room to work in: three lines of handwriting, or a fifth of the question's share. */
const ROOM = { compact: 72, share: 0.2, shareAboveNotes: 0.1 };
/** Photos narrower than this share of the page leave room enough beside them. */
const NARROW = 0.6;
const SHRINKS = [1, 0.95, LEAST_SHRINK];

function heading(title: string, labels: readonly string[] = []): Strip {
  // Isolated, so that a right-to-left name cannot reorder its neighbours.
  const names = labels
    .flatMap((label) => label.split(' · '))
    .map((name) => `<bdi>${escaped(name)}</bdi>`);
  const html = `<h2>${title} <span>${names.join(' · ')}</span></h2>`;
  return { html, height: HEADING_HEIGHT, within: [], role: 'heading' };
}

const room = (height: number): Strip => ({ html: '', height, within: [], role: 'room' });

function note(title: string, kind: string, width: number, body: (column: Column) => Strip[]) {
  const within = [{ open: `<section class="${kind}">`, close: '</section>' }];
  const height = title ? NOTE_TYPE.line + GAP : GAP;
  const strips = body({ width: width - NOTE_INDENT, within, type: NOTE_TYPE });
  return [
    { html: title && `<h3>${title}</h3>`, height, within, role: 'heading' } as const,
    ...strips,
  ];
}

function noteStrips(
  exercise: Exercise,
  width: number,
  pictures: PictureRules,
  answerTitle: string,
): Strip[] {
  const tallest = pictures.tallest - NOTE_TYPE.line - GAP;
  const answer = note(answerTitle, 'answer', width, (column) => [
    ...textStrips(exercise.answer, column),
    ...pictureStrips(exercise.answerFigures, column, { ...pictures, tallest }),
  ]);
  const reflections = exercise.reflections.flatMap(({ at, parts, figures, working }) =>
    note(`Reflection <span>${format(at, 'd MMM yyyy')}</span>`, 'reflection', width, (column) => [
      ...parts.flatMap(([label, text]) => textStrips(text, column, label)),
      ...(working ? [workingStrip(working, column, tallest)] : []),
      ...pictureStrips(figures, column, { ...pictures, tallest }),
    ]),
  );
  return [...(hasAnswer(exercise) ? answer : []), ...reflections];
}

/** The largest pictures with which the strips keep to the first of the heights that they can. */
function fitted(stripsAt: (shrink: number) => Strip[], heights: number[]): Strip[] {
  const largest = stripsAt(1);
  if (heightOf(largest) <= heights[0]) return largest;
  const tries = [largest, ...SHRINKS.slice(1).map(stripsAt)];
  const within = (most: number) => tries.find((strips) => heightOf(strips) <= most);
  return heights.map(within).find(Boolean) ?? largest;
}

/** No further question could join this page. */
export function isFull(page: readonly Part[], { paper }: PdfOptions): boolean {
  return heightOf(page) + HEADING_HEIGHT > columnOf(paper).height;
}

export function worksheetPages(
  exercises: readonly Exercise[],
  { layout, paper }: PdfOptions,
  pictureOf: PictureOf,
): Part[][] {
  const { width, height } = columnOf(paper);
  const column: Column = { width, within: [], type: QUESTION_TYPE };
  const perPage = layout === 'compact' ? undefined : layout;
  const share = Math.floor(height / (perPage ?? 1));
  const rules = (shrink: number) => ({ pictureOf, shrink, tallest: height - HEADING_HEIGHT - GAP });

  function question(exercise: Exercise, index: number): Article {
    const title = `Question ${index + 1}`;
    const stripsAt = (shrink: number): Strip[] => {
      const notes = perPage ? noteStrips(exercise, width, rules(shrink), 'Answer') : [];
      const roomShare = notes.length ? ROOM.shareAboveNotes : ROOM.share;
      const pictures = pictureStrips(exercise.figures, column, rules(shrink));
      const beside = pictures.filter((row) => row.width < width * NARROW);
      const compactRoom = heightOf(beside) > 2 * ROOM.compact ? GAP : ROOM.compact;
      return [
        heading(title, exercise.labels),
        ...textStrips(exercise.text, column),
        ...pictures,
        room(perPage ? Math.round(share * roomShare) : compactRoom),
        ...notes,
      ];
    };
    return { strips: fitted(stripsAt, [share, height]), continued: heading(title, ['continued']) };
  }

  function keyEntry(exercise: Exercise, index: number): Article[] {
    const title = `${hasAnswer(exercise) ? 'Answer' : 'Notes on'} ${index + 1}`;
    const notes = noteStrips(exercise, width, rules(1), '');
    const strips = [heading(title, exercise.labels), ...notes, room(GAP)];
    return notes.length ? [{ strips, continued: heading(title, ['continued']) }] : [];
  }

  // The key has pages of its own, so that it can be put aside.
  const key = perPage ? [] : exercises.flatMap(keyEntry);
  return [
    ...intoPages(exercises.map(question), { height, perPage }),
    ...intoPages(key, { height }),
  ];
}
