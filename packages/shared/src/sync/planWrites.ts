// Works out what a server must write for a push, whatever it stores records in.
import type { Question } from '../records/question';
import type { ReviewLog } from '../records/reviewLog';
import { replayLogs } from '../rules/schedule';
import { isCorrectedAlready, type Admitted } from './admit';
import { groupChanges, listChanges } from './contract';
import { changeKey, mergeChanges, sayTheSame, type Change } from './kinds';
import { isWiped, wipe } from './tombstones';
import { sameJson } from './values';

/** One owner's stored records, as they were before the push. */
export interface StoredRecords {
  /** By `changeKey`; keys with no record are left out. */
  find(keys: string[]): Promise<Change[]>;
  logsOf(questionIds: string[]): Promise<ReviewLog[]>;
}

const keyOf = ({ kind, record }: Change): string => changeKey(kind, record.id);
const byKey = (changes: Change[]): Map<string, Change> =>
  new Map(changes.map((change) => [keyOf(change), change]));

export interface Write {
  change: Change;
  /** The stored record that it replaces. */
  before?: Change;
}

/**
 * The records to write, in the order that devices should pull them. A record is also written when
 * the sender's copy differs from it, so that the sender pulls the server's and all end up alike.
 */
export async function planWrites(admitted: Admitted[], store: StoredRecords): Promise<Write[]> {
  const keys = admitted.map(({ sent }) => keyOf(sent));
  const stored = byKey(await store.find(keys));
  const writes = new Map<string, Write>();
  admitted.forEach((one, index) => {
    const before = stored.get(keys[index]);
    const change = merged(one, writes.get(keys[index])?.change ?? before);
    if (change) writes.set(keys[index], { change, before });
  });

  const { questions: changed, reviewLogs: newLogs } = groupChanges(
    Array.from(writes.values(), ({ change }) => change),
  );
  const oldCopies = groupChanges([...stored].flatMap(([key, old]) => (writes.has(key) ? old : [])));
  const regraded = new Set(
    [...newLogs, ...oldCopies.reviewLogs].map(({ questionId }) => questionId),
  );
  const unsent = [...regraded]
    .map((id) => changeKey('questions', id))
    .filter((key) => !writes.has(key));
  const unchanged = groupChanges(await store.find(unsent)).questions;
  const ids = [...changed, ...unchanged].map(({ id }) => id);
  const oldLogs = ids.length ? await store.logsOf(ids) : [];
  const { questions, wipedLogs } = reschedule(changed, unchanged, [...oldLogs, ...newLogs]);

  const others = byKey(
    listChanges({ questions: unchanged, reviewLogs: wipedLogs.length ? oldLogs : [] }),
  );
  for (const change of [...wipedLogs, ...listChanges({ questions })]) {
    const key = keyOf(change);
    // Setting it anew puts a question behind its logs.
    writes.delete(key);
    writes.set(key, { change, before: stored.get(key) ?? others.get(key) });
  }
  return [...writes.values()];
}

/** Undefined when both sides hold the result already. */
function merged(one: Admitted, current?: Change): Change | undefined {
  if (!current) return one.corrected;
  const change = mergeChanges(current, isCorrectedAlready(one, current) ? current : one.corrected);
  return sayTheSame(change, current) && sayTheSame(change, one.sent) ? undefined : change;
}

/**
 * All of `changed`, and those of `unchanged` whose schedule the new logs move. The logs of a wiped
 * question are wiped with it, however late they arrive.
 */
function reschedule(
  changed: Question[],
  unchanged: Question[],
  newestLast: ReviewLog[],
): { questions: Question[]; wipedLogs: Change[] } {
  const logs = new Map(newestLast.map((log) => [log.id, log]));
  const logsByQuestion = new Map(
    [...changed, ...unchanged].map(({ id }) => [id, [] as ReviewLog[]]),
  );
  for (const log of logs.values()) logsByQuestion.get(log.questionId)?.push(log);

  const wipedLogs = [...changed, ...unchanged].filter(isWiped).flatMap(({ id }) => {
    const whole = logsByQuestion.get(id)?.filter((log) => !isWiped(log)) ?? [];
    logsByQuestion.delete(id);
    return whole.map((record) => wipe({ kind: 'reviewLogs', record }));
  });
  const replayed = (question: Question): Question => ({
    ...question,
    srs: replayLogs(question, logsByQuestion.get(question.id) ?? []),
  });
  const moved = unchanged.map(replayed).filter(({ srs }, at) => !sameJson(srs, unchanged[at].srs));
  return { questions: [...changed.map(replayed), ...moved], wipedLogs };
}
