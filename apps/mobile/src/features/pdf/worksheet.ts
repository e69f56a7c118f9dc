// What a PDF holds: only what the chosen options let onto the paper.
import {
  hidesSomething,
  imagesOf,
  MISTAKE_TYPE_LABELS,
  questionTopic,
} from '@mistake-journal/shared';
import type { Question, QuestionImage, ReviewLog, Size, Working } from '@mistake-journal/shared';
import type { PaperName } from '../../lib/pdf/paper';
import { PART_LABELS, PARTS } from '../reflection/reflection';

/** Questions to a page, or as many as fit. */
export const LAYOUTS = [1, 2, 'compact'] as const;

export interface PdfOptions {
  layout: (typeof LAYOUTS)[number];
  paper: PaperName;
  withAnswers: boolean;
  withReflections: boolean;
}

/** An image as it is wanted on paper. */
export interface Figure {
  image: QuestionImage;
  /** As it shows before the answer. What is hidden is then gone from its pixels. */
  isCovered: boolean;
}

/** A figure's pixels, as a data address. */
export interface Picture extends Size {
  uri: string;
}

type Line = [label: string, text: string];

export interface PrintedReflection {
  at: number;
  parts: Line[];
  /** The correct method, as a photo or as it was worked on the scratch pad. */
  figures: Figure[];
  working?: Working;
}

export interface Exercise {
  /** Where it came from and what it is about, in the order in which they are printed. */
  labels: string[];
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

export function figuresOf({ figures, answerFigures, reflections }: Exercise): Figure[] {
  return [...figures, ...answerFigures, ...reflections.flatMap((one) => one.figures)];
}

function methodFigure({ imagePath, ...size }: NonNullable<ReviewLog['methodImage']>): Figure {
  return { image: { ...size, path: imagePath, role: 'answer', covers: [] }, isCovered: false };
}

function reflectionsOf(logs: readonly ReviewLog[]): PrintedReflection[] {
  // What was reused from an earlier review is printed once, under its latest date.
  const printed = new Set<string>();
  const isFirst = (content: unknown): boolean => {
    const key = JSON.stringify(content);
    return !printed.has(key) && Boolean(printed.add(key));
  };
  return [...logs]
    .reverse()
    .map((log): PrintedReflection => {
      const { at, mistakeType, methodImage, methodWorking } = log;
      const type: Line[] = mistakeType ? [['Mistake type', MISTAKE_TYPE_LABELS[mistakeType]]] : [];
      const words = PARTS.map((part): Line => [PART_LABELS[part], log[part].trim()]);
      return {
        at,
        parts: [...type, ...words.filter((line) => line[1] && isFirst(line))],
        figures: methodImage && isFirst(methodImage) ? [methodFigure(methodImage)] : [],
        working: methodWorking?.length && isFirst(methodWorking) ? methodWorking : undefined,
      };
    })
    .filter(({ parts, figures, working }) => parts.length || figures.length || working);
}

export function exerciseOf(
  question: Question,
  logs: readonly ReviewLog[],
  { layout, withAnswers, withReflections }: PdfOptions,
): Exercise {
  const asked = imagesOf(question, 'question');
  // A compact sheet stays fit to be solved, so what its photos hide is shown in the key instead.
  const hasKey = withAnswers && layout === 'compact';
  const answered = withAnswers
    ? [...imagesOf(question, 'answer'), ...(hasKey ? asked.filter(hidesSomething) : [])]
    : [];
  const number = question.origin?.printedNumber;
  const source = [question.examRange, number && `Q${number}`].filter(Boolean).join(' · ');
  return {
    labels: [source, questionTopic(question)].filter(Boolean),
    text: question.text.trim(),
    figures: asked.map((image) => ({ image, isCovered: hasKey || !withAnswers })),
    answer: withAnswers ? question.answer.trim() : '',
    answerFigures: answered.map((image) => ({ image, isCovered: false })),
    reflections: withReflections ? reflectionsOf(logs) : [],
  };
}
