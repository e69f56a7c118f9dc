// Which questions each notebook holds.
import { oldestFirst, type Question } from '@mistake-journal/shared';
import { createSelector } from '@reduxjs/toolkit';
import { selectQuestions } from '../journal/selectors';

const NO_QUESTIONS: readonly Question[] = [];

/** Gives a notebook's questions, oldest first. */
export const selectContentsOf = createSelector([selectQuestions], (questions) => {
  const contents = new Map<string, Question[]>();
  const filed = questions.filter(({ notebookIds }) => notebookIds.length).sort(oldestFirst);
  for (const question of filed) {
    for (const id of new Set(question.notebookIds)) {
      if (!contents.has(id)) contents.set(id, []);
      contents.get(id)?.push(question);
    }
  }
  return (notebookId: string): readonly Question[] => contents.get(notebookId) ?? NO_QUESTIONS;
});
