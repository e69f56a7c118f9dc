// Waits for the background work on an image, for what cannot go on without its blank copy.
import { needsPreparing, type Question, type QuestionImage } from '@mistake-journal/shared';
import type { Journal } from '../../storage/Journal';
import { awaitedImages, failedImages } from '../images/ImageChores';

/** Gives the image as it is once prepared, or as it was if that fails or is no longer wanted. */
export function whenPrepared(
  journal: Journal,
  image: QuestionImage,
  signal: AbortSignal,
): Promise<QuestionImage> {
  if (!needsPreparing(image)) return Promise.resolve(image);
  const { path, hiding } = image;
  const isReady = (other: QuestionImage): boolean =>
    other.path === path &&
    JSON.stringify(other.hiding) === JSON.stringify(hiding) &&
    !needsPreparing(other);

  return new Promise((resolve) => {
    function end(outcome: QuestionImage): void {
      stops.forEach((stop) => stop());
      awaitedImages.delete(path);
      resolve(outcome);
    }
    function look(questions: readonly Question[] = []): void {
      const ready = questions.flatMap(({ imageInfo = [] }) => imageInfo).find(isReady);
      if (ready || signal.aborted || failedImages.get()?.has(path)) end(ready ?? image);
    }
    const stops = [
      journal.subscribe(({ questions }) => look(questions)),
      failedImages.subscribe(() => look()),
    ];
    awaitedImages.add(path);
    signal.addEventListener('abort', () => look());
    look(journal.entries('questions').map(({ record }) => record));
  });
}
