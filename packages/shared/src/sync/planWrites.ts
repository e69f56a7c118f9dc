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
  const stored = byKey(await store.find(admitted.map(({ sent }) => keyOf(sent))));
  const writes = new Map<string, Change>();
  for (const one of admitted) {
    const { sent, corrected } = one;
    const key = keyOf(sent);
    const current = writes.get(key) ?? stored.get(key);
    const isRepeat = current && isCorrectedAlready(one, current);
    const merged = current ? mergeChanges(current, isRepeat ? current : corrected) : corrected;
    if (!current || !sayTheSame(merged, current) || !sayTheSame(merged, sent)) {
      writes.set(key, merged);
    }
  }

  const written = [...writes.values()];
  const { questions: changed, reviewLogs: newLogs } = groupChanges(written);
  const replaced = [...writes.keys()].flatMap((key) => stored.get(key) ?? []);
  const logs = [...newLogs, ...groupChanges(replaced).reviewLogs];
  const regraded = logs.map(({ questionId }) => changeKey('questions', questionId));
  const unsent = [...new Set(regraded)].filter((key) => !writes.has(key));
  const found = unsent.length ? await store.find(unsent) : [];
  const unchanged = groupChanges(found).questions;
  const ids = [...changed, ...unchanged].map(({ id }) => id);
  const oldLogs = ids.length ? await store.logsOf(ids) : [];
  const { questions, wipedLogs } = reschedule(changed, unchanged, [...oldLogs, ...newLogs]);
  const wipedIds = new Set(wipedLogs.map(({ record }) => record.id));
  const wiped = listChanges({ reviewLogs: oldLogs.filter(({ id }) => wipedIds.has(id)) });
  for (const change of [...found, ...wiped]) stored.set(keyOf(change), change);
  const others = byKey([...written.filter(({ kind }) => kind !== 'questions'), ...wipedLogs]);
  return [
    ...others.values(),
    ...questions.map((record): Change => ({ kind: 'questions', record })),
  ].map((change) => ({ change, before: stored.get(keyOf(change)) }));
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
