// Prepares the PDF's document: its pictures, then the HTML.
import type { Question } from '@mistake-journal/shared';
import { useEffect, useState } from 'react';
import { describeProblem } from '../../lib/problems';
import { shrinkImage } from '../../lib/scanner';
import { useAppSelector, useAppStore } from '../../store/hooks';
import type { AccountImages } from '../account/AccountImages';
import { useAccount } from '../account/useAccount';
import { selectAreLogsLoaded, selectLogs } from '../journal/selectors';
import { exerciseOf, type Figure, type PdfOptions, type Picture } from './worksheet';
import { worksheetHtml } from './worksheetHtml';

export interface Worksheet {
  /** Undefined while it is being prepared. */
  html?: string;
  done: number;
  total: number;
  /** Pictures that had to be left out, and why the first of them was. */
  missing?: { count: number; reason: string };
  retry(): void;
}

type State = Omit<Worksheet, 'retry'> & { options?: PdfOptions };

const SHARPEST = { longEdge: 1400, upToPictures: 60 };
const SMALLEST_LONG_EDGE = 600;
// Their look-ups and downloads overlap, and the progress is drawn once for them all.
const PICTURES_AT_ONCE = 4;

/** The document has to fit in a phone's memory, so many pictures share the pixels of a few. */
function longEdgeFor(pictures: number): number {
  const scale = Math.sqrt(Math.min(1, SHARPEST.upToPictures / pictures));
  return Math.max(SMALLEST_LONG_EDGE, Math.round(SHARPEST.longEdge * scale));
}

const keyOf = ({ path, covers }: Figure): string => path + JSON.stringify(covers);

/** Downloads an image that is not on this device. */
async function addressOf(images: AccountImages, path: string): Promise<string> {
  const { files } = images;
  const stored = await files.uri('images', path);
  if (stored) return stored;
  await files.write('images', path, await images.read(path));
  const uri = await files.uri('images', path);
  if (!uri) throw new Error('An image could not be kept on this device. Free some storage space.');
  return uri;
}

export function useWorksheet(questions: readonly Question[], options: PdfOptions): Worksheet {
  const { images } = useAccount();
  const store = useAppStore();
  const canStart = useAppSelector(selectAreLogsLoaded) || !options.withReflections;
  // Kept across changes of the options, so that those are quick.
  const [pictures] = useState(() => new Map<string, Picture>());
  const [state, setState] = useState<State>({ done: 0, total: 0 });
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    if (!canStart) return;
    const stopper = new AbortController();
    const { signal } = stopper;
    const exercises = questions.map((question) =>
      exerciseOf(question, selectLogs(store.getState(), question.id), options),
    );
    const figures = exercises.flatMap((one) => [...one.figures, ...one.answerFigures]);
    const total = figures.length;
    const longEdge = longEdgeFor(total);

    async function prepare(): Promise<void> {
      const problems: unknown[] = [];
      const add = async (figure: Figure): Promise<void> => {
        const uri = await addressOf(images, figure.path);
        const { covers } = figure;
        pictures.set(keyOf(figure), await shrinkImage(uri, { longEdge, covers, signal }));
      };
      for (let done = 0; done < total; done += PICTURES_AT_ONCE) {
        const batch = figures.slice(done, done + PICTURES_AT_ONCE);
        const wanted = batch.filter((figure) => !pictures.has(keyOf(figure)));
        if (!wanted.length) continue;
        setState({ options, done, total });
        await Promise.all(wanted.map((one) => add(one).catch((error) => problems.push(error))));
        if (signal.aborted) return;
      }
      const html = worksheetHtml(exercises, options.perPage, (one) => pictures.get(keyOf(one)));
      const count = problems.length;
      const missing = count ? { count, reason: describeProblem(problems[0]) } : undefined;
      setState({ options, html, missing, done: total, total });
    }

    void prepare();
    return () => stopper.abort();
  }, [questions, options, canStart, attempt, store, images, pictures]);

  // A document made for other options may show answers that are no longer wanted.
  const current = state.options === options ? state : { done: 0, total: 0 };
  return { ...current, retry: () => setAttempt(attempt + 1) };
}
