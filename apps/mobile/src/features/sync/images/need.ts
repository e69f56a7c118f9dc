// The order in which a learner will need their images. Downloads follow it and eviction reverses it.
import { DAY, imagesInUse, isNew, oldestFirst, type Question } from '@mistake-journal/shared';
import type { Journal } from '../../../storage/Journal';

// New questions come after what is due by then, so that a large backlog crowds out nothing due.
const NEW_QUESTIONS_AFTER = 2 * DAY;

export function imagesByNeed(journal: Journal, now: number): string[] {
  const neededAt = ({ srs }: Question): number =>
    isNew(srs) ? now + NEW_QUESTIONS_AFTER : srs.dueAt;
  const questions = journal.entries('questions').flatMap(({ record }) => {
    const paths = [record, ...journal.logsOf(record.id)].flatMap(imagesInUse);
    return paths.length ? { record, paths } : [];
  });
  questions.sort(({ record: a }, { record: b }) => neededAt(a) - neededAt(b) || oldestFirst(a, b));
  return [...new Set(questions.flatMap(({ paths }) => paths))];
}
