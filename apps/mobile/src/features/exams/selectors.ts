// Reads the exams. One whose notebook has been deleted is left out.
import type { Exam } from '@mistake-journal/shared';
import { createSelector } from '@reduxjs/toolkit';
import type { State } from '../../store/hooks';
import { rowOf } from '../journal/table';

export type NamedExam = Exam & { name: string };

/** The soonest first. */
export const selectExams = createSelector(
  [(state: State) => state.journal.exams.rows, (state: State) => state.journal.notebooks],
  (exams, notebooks): NamedExam[] => {
    const nameOf = ({ scope }: Exam): string | undefined => {
      if ('subject' in scope) return scope.subject;
      const notebook = rowOf(notebooks, scope.notebookId);
      return notebook?.deleted ? undefined : notebook?.name;
    };
    return exams
      .flatMap((exam) => {
        const name = !exam.deleted && nameOf(exam);
        return name ? { ...exam, name } : [];
      })
      .sort((a, b) => a.date.localeCompare(b.date) || a.createdAt - b.createdAt);
  },
);

export const selectExam = (state: State, id: string): NamedExam | undefined =>
  selectExams(state).find((exam) => exam.id === id);
