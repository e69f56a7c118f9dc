// Two devices can each make a notebook "Finals", or the same mark. The twins become one.
import { nameKey, type Mark, type Notebook } from '@mistake-journal/shared';
import type { Journal } from '../../storage/Journal';
import type { Transaction } from '../../storage/Transaction';

const GROUPS = [
  { kind: 'notebooks', name: 'name', list: 'notebookIds' },
  { kind: 'marks', name: 'label', list: 'markIds' },
] as const;
type Group = (typeof GROUPS)[number];

/** Every device keeps the twin with the smallest id, so they can all do this at once. */
export function joinTwins(journal: Journal): Promise<void> {
  return journal.transact((transaction) => {
    for (const group of GROUPS) {
      const records = journal.entries(group.kind).map(({ record }): Notebook | Mark => record);
      records.sort((a, b) => (a.id < b.id ? -1 : 1));
      const heirs = deleteTwins(transaction, group, records);
      if (!heirs.size) continue;
      moveQuestions(journal, transaction, group, heirs);
      moveExams(journal, transaction, heirs);
    }
  });
}

/** Gives, for each twin that has ever been deleted, the one that takes its questions. */
function deleteTwins(
  transaction: Transaction,
  { kind, name }: Group,
  records: (Notebook | Mark)[],
): Map<string, string> {
  const firstNamed = new Map<string, string>();
  const heirs = new Map<string, string>();
  for (const record of records) {
    const { id, deleted } = record;
    const key = nameKey(record[name] as string);
    const heir = deleted ? record.mergedInto : firstNamed.get(key);
    if (heir) heirs.set(id, heirs.get(heir) ?? heir);
    if (deleted) continue;
    if (heir) transaction.save(kind, { id, deleted: true, mergedInto: heir });
    else firstNamed.set(key, id);
  }
  return heirs;
}

function moveQuestions(
  journal: Journal,
  transaction: Transaction,
  { list }: Group,
  heirs: Map<string, string>,
): void {
  for (const { record } of journal.entries('questions')) {
    if (!record[list].some((id) => heirs.has(id))) continue;
    const moved = record[list].map((id) => heirs.get(id) ?? id);
    transaction.derive('questions', { id: record.id, [list]: moved });
  }
}

function moveExams(journal: Journal, transaction: Transaction, heirs: Map<string, string>): void {
  for (const { id, scope } of journal.entries('exams').map(({ record }) => record)) {
    const notebookId = 'notebookId' in scope && heirs.get(scope.notebookId);
    if (notebookId) transaction.derive('exams', { id, scope: { notebookId } });
  }
}
