// Prepares the PDF's document: its first page, then the other pictures, then all of it.
import type { Question } from '@mistake-journal/shared';
import { useEffect, useState } from 'react';
import { describeProblem } from '../../lib/problems';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { useAccount } from '../account/useAccount';
import { selectAreLogsLoaded, selectLogs } from '../journal/selectors';
import { PictureStock, sharpnessFor } from './PictureStock';
import { exerciseOf, figuresOf, type Exercise, type Figure, type PdfOptions } from './worksheet';
import { worksheetHtml } from './worksheetHtml';
import { isFull, worksheetPages } from './worksheetPages';

interface Progress {
  /** The first page, and in the end the whole document. */
  html?: string;
  /** Undefined until the document is whole. */
  pages?: number;
  done: number;
  total: number;
  /** Pictures that had to be left out, and why the first of them was. */
  missing?: { count: number; reason: string };
}

export interface Worksheet extends Progress {
  retry(): void;
}

// Their look-ups and downloads overlap, and the progress is drawn once for them all.
const PICTURES_AT_ONCE = 4;

async function prepare(
  exercises: readonly Exercise[],
  options: PdfOptions,
  stock: PictureStock,
  { signal, report }: { signal: AbortSignal; report: (progress: Progress) => void },
): Promise<void> {
  const figures = exercises.flatMap(figuresOf);
  const sharpness = sharpnessFor(figures);
  const waiting = new Set(figures.filter((figure) => !stock.pictureOf(figure)));
  const problems: unknown[] = [];
  const total = figures.length;
  const pagesOf = (some: readonly Exercise[]) => worksheetPages(some, options, stock.pictureOf);
  const add = async (figure: Figure): Promise<void> => {
    if (!waiting.has(figure)) return;
    await stock.prepare(figure, sharpness, signal).catch((error) => problems.push(error));
    waiting.delete(figure);
  };

  let html: string | undefined;
  for (let count = 1; waiting.size; count += 1) {
    const next = html ? [...waiting].slice(0, PICTURES_AT_ONCE) : figuresOf(exercises[count - 1]);
    await Promise.all(next.map(add));
    if (signal.aborted) return;
    if (!html) {
      const [first] = pagesOf(exercises.slice(0, count));
      if (first.length < count || isFull(first, options))
        html = worksheetHtml([first], options.paper);
    }
    if (waiting.size) report({ html, done: total - waiting.size, total });
  }
  const pages = pagesOf(exercises);
  const count = problems.length;
  const missing = count ? { count, reason: describeProblem(problems[0]) } : undefined;
  html = worksheetHtml(pages, options.paper);
  report({ html, pages: pages.length, missing, done: total, total });
}

export function useWorksheet(questions: readonly Question[], options: PdfOptions): Worksheet {
  const account = useAccount();
  const store = useAppStore();
  const canStart = useAppSelector(selectAreLogsLoaded) || !options.withReflections;
  const [stock] = useState(() => new PictureStock(account));
  const [state, setState] = useState<Progress & { options: PdfOptions }>();
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    if (!canStart) return;
    const stopper = new AbortController();
    const exercises = questions.map((question) =>
      exerciseOf(question, selectLogs(store.getState(), question.id), options),
    );
    const report = (progress: Progress): void => setState({ ...progress, options });
    void prepare(exercises, options, stock, { signal: stopper.signal, report });
    return () => stopper.abort();
  }, [questions, options, canStart, attempt, store, stock]);

  // A document made for other options may show answers that are no longer wanted.
  const current = state?.options === options ? state : { done: 0, total: 0 };
  return { ...current, retry: () => setAttempt(attempt + 1) };
}
