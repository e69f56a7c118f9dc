// Every change that a learner can make to marks.
import { LIMITS, nameKey, tidySpacing, type Mark } from '@mistake-journal/shared';
import { newId } from '../../lib/ids';
import type { Journal } from '../../storage/Journal';

/** The built-in mark. A question holds it as `important`, not among its `markIds`. */
export const IMPORTANT_MARK = { id: 'important', icon: 'star', label: 'Important' };

export const TOO_MANY_MARKS = `You can have at most ${LIMITS.marks} marks. Delete one to make room.`;

/** Without an id it makes a new mark. */
export function saveMark(
  journal: Journal,
  fields: { id?: string; icon: string; label: string },
): Promise<Mark> {
  const label = tidySpacing(fields.label);
  return journal.transact((transaction) => {
    const others = journal
      .entries('marks')
      .filter(({ record }) => !record.deleted && record.id !== fields.id)
      .map(({ record }) => record.label);
    if (!fields.id && others.length >= LIMITS.marks) throw new Error(TOO_MANY_MARKS);
    const twin = [IMPORTANT_MARK.label, ...others].find(
      (other) => nameKey(other) === nameKey(label),
    );
    if (twin) throw new Error(`You already have a mark called “${twin}”.`);
    return transaction.save('marks', { id: fields.id ?? newId(), icon: fields.icon, label });
  });
}

/** Its questions are left as they are; readers ignore an id that points at nothing. */
export function deleteMark(journal: Journal, id: string): Promise<Mark> {
  return journal.transact((transaction) => transaction.save('marks', { id, deleted: true }));
}
