// Printed sheets that wait to be marked. They stay on the device that printed them.
import { reflectionSchema, type Question } from '@mistake-journal/shared';
import { z } from 'zod';
import { newId } from '../../lib/ids';
import type { DraftStore } from '../drafts/DraftStore';
import { addReview } from '../reflection/logActions';
import { hasReflection, reflectionOf } from '../reflection/reflection';

const FOLDER = 'sheets/';

const rowSchema = z.object({
  questionId: z.string(),
  /** Chosen beforehand, so that saving again after a crash adds no second review. */
  logId: z.string(),
  result: z.enum(['right', 'wrong', 'skipped']),
  /** Written after a save that was then undone. */
  reflection: reflectionSchema.optional(),
});
export type SheetRow = z.infer<typeof rowSchema>;

const sheetSchema = z.object({ id: z.string(), printedAt: z.number(), rows: z.array(rowSchema) });
/** Its rows are in the order of the numbers on the paper. */
export type PrintedSheet = z.infer<typeof sheetSchema>;

/** The latest first. */
export async function readSheets(drafts: DraftStore): Promise<PrintedSheet[]> {
  const kept = await drafts.read(FOLDER, sheetSchema);
  return kept.map(({ draft }) => draft).sort((a, b) => b.printedAt - a.printedAt);
}

export function keepSheet(drafts: DraftStore, sheet: PrintedSheet): Promise<void> {
  const files = sheet.rows.flatMap(({ reflection }) => reflection?.methodImage?.imagePath ?? []);
  return drafts.keep(FOLDER + sheet.id, { draft: sheet, files });
}

export function discardSheet(drafts: DraftStore, { id }: PrintedSheet): Promise<void> {
  return drafts.keep(FOLDER + id);
}

/** The same questions printed again, with their answers say, are still one sheet. */
export async function keepPrintedSheet(
  drafts: DraftStore,
  questions: readonly Question[],
): Promise<void> {
  const order = questions.map(({ id }) => id).join();
  const isSame = ({ rows }: PrintedSheet) => rows.map((row) => row.questionId).join() === order;
  if ((await readSheets(drafts)).some(isSame)) return;
  const rows = questions.map(({ id }): SheetRow => ({
    questionId: id,
    logId: newId(),
    result: 'right',
  }));
  await keepSheet(drafts, { id: newId(), printedAt: Date.now(), rows });
}

/** Writes Good for a right answer and Again for a wrong one, all or none. */
export async function saveMarks(drafts: DraftStore, sheet: PrintedSheet): Promise<void> {
  await drafts.journal.transact((transaction) => {
    for (const { questionId, logId, result, reflection } of sheet.rows) {
      const isGone = transaction.get('questions', questionId)?.deleted !== false;
      if (result === 'skipped' || isGone || transaction.get('reviewLogs', logId)) continue;
      const grade = result === 'wrong' ? 'again' : 'good';
      addReview(transaction, { id: logId, questionId, grade }, reflection);
    }
  });
  await discardSheet(drafts, sheet);
}

/** Withdraws the reviews. The sheet waits again, with its marks and whatever was written since. */
export async function undoMarks(drafts: DraftStore, sheet: PrintedSheet): Promise<PrintedSheet> {
  const rows = await drafts.journal.transact((transaction) =>
    sheet.rows.map((row): SheetRow => {
      const log = transaction.get('reviewLogs', row.logId);
      if (!log) return row;
      transaction.save('reviewLogs', { id: log.id, deleted: true });
      const reflection = hasReflection(log) ? reflectionOf(log) : undefined;
      return { ...row, logId: newId(), reflection };
    }),
  );
  await keepSheet(drafts, { ...sheet, rows });
  return { ...sheet, rows };
}
