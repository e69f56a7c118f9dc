// What a PDF holds: only what the chosen options let onto the paper.
import { imagesOf, questionTopic } from '@mistake-journal/shared';
import type { Cover, Question, ReviewLog, Size } from '@mistake-journal/shared';
import { PART_LABELS, PARTS } from '../reflection/reflection';

export interface PdfOptions {
  perPage: 1 | 2;
  withAnswers: boolean;
  withReflections: boolean;
}

/** An image as it is wanted on paper, with the covers to paint into it. */
export interface Figure {
  path: string;
  covers: Cover[];
}

/** A figure's pixels, as a data address. */
export interface Picture extends Size {
  uri: string;
}

type Line = [label: string, text: string];

export interface PrintedReflection {
  at: number;
  parts: Line[];
}

export interface Exercise {
  heading: string;
  text: string;
  figures: Figure[];
  answer: string;
  answerFigures: Figure[];
  /** Newest first. */
  reflections: PrintedReflection[];
}

export function hasAnswer({ answer, answerFigures }: Exercise): boolean {
  return answer !== '' || answerFigures.length > 0;
}

function reflectionsOf(logs: readonly ReviewLog[]): PrintedReflection[] {
  // Words reused from an earlier review are printed once, under their latest date.
  const printed = new Set<string>();
  const isWorthPrinting = ([label, text]: Line): boolean => {
    const isRepeat = printed.has(label + text);
    printed.add(label + text);
    return text !== '' && !isRepeat;
  };
  return [...logs]
    .reverse()
    .map((log) => ({
      at: log.at,
      parts: PARTS.map((part): Line => [PART_LABELS[part], log[part].trim()]).filter(
        isWorthPrinting,
      ),
    }))
    .filter(({ parts }) => parts.length > 0);
}

export function exerciseOf(
  question: Question,
  logs: readonly ReviewLog[],
  { withAnswers, withReflections }: PdfOptions,
): Exercise {
  const answerImages = withAnswers ? imagesOf(question, 'answer') : [];
  return {
    heading: [questionTopic(question), question.examRange].filter(Boolean).join(' · '),
    text: question.text.trim(),
    figures: imagesOf(question, 'question').map(({ path, covers }) => ({
      path,
      covers: withAnswers ? [] : covers,
    })),
    answer: withAnswers ? question.answer.trim() : '',
    answerFigures: answerImages.map(({ path }) => ({ path, covers: [] })),
    reflections: withReflections ? reflectionsOf(logs) : [],
  };
}
