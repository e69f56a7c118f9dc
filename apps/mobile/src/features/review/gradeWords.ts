// How the four grades are named and coloured, and what each would do.
import { applyGrade, MINUTE } from '@mistake-journal/shared';
import type { Grade, Moment, SrsState, Tone } from '@mistake-journal/shared';

const DAYS_IN_YEAR = 365;

export const GRADE_LOOKS: Record<Grade, { label: string; tone: Tone }> = {
  again: { label: 'Again', tone: 'rose' },
  hard: { label: 'Hard', tone: 'amber' },
  good: { label: 'Good', tone: 'emerald' },
  easy: { label: 'Easy', tone: 'violet' },
};

/** "10 min", "15 d", "1.4 y": the wait that the grade would give. */
export function intervalWords(srs: SrsState, grade: Grade, { now, timezone }: Moment): string {
  const { dueAt, intervalDays } = applyGrade(srs, { grade, at: now, timezone });
  const days = Math.round(intervalDays);
  if (days === 0) return `${Math.round((dueAt - now) / MINUTE)} min`;
  return days < DAYS_IN_YEAR ? `${days} d` : `${Number((days / DAYS_IN_YEAR).toFixed(1))} y`;
}
