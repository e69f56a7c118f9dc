// A set of changes to a journal. It reads its own writes, and nothing shows until it is stored.
import { compareLogs, deriveFields, editRecord, perKind } from '@mistake-journal/shared';
import { RECORD_KINDS, replayLogs } from '@mistake-journal/shared';
import type { ReviewLog, SyncKind, SyncRecord } from '@mistake-journal/shared';
import type { Times } from './datedBy';
import { KINDS, type Entry, type Kind, type Records } from './kinds';

export interface JournalReader {
  readonly accountId: string;
  entry<K extends Kind>(kind: K, id: string): Entry<Records[K]> | undefined;
  logsOf(questionId: string): readonly ReviewLog[];
}

/** A record before it is stamped and its defaults are filled in. */
export type Unstamped<K extends Kind> = Partial<Records[K]> & { id: string };

export class Transaction {
  readonly staged: { [K in Kind]: Map<string, Entry<Records[K]>> } = perKind(
    KINDS,
    () => new Map(),
  );
  /** The date for whatever is added, viewed or reviewed. */
  readonly now: number;
  private readonly stagedLogs = new Map<string, Map<string, ReviewLog>>();

  constructor(
    private readonly journal: JournalReader,
    private readonly times: Times,
  ) {
    this.now = times.event;
  }

  entry<K extends Kind>(kind: K, id: string): Entry<Records[K]> | undefined {
    return this.staged[kind].get(id) ?? this.journal.entry(kind, id);
  }

  get<K extends Kind>(kind: K, id: string): Records[K] | undefined {
    return this.entry(kind, id)?.record;
  }

  /** A question's logs, oldest first, deleted ones included. */
  logsOf(questionId: string): ReviewLog[] {
    const staged = this.stagedLogs.get(questionId);
    const kept = this.journal.logsOf(questionId).filter((log) => !staged?.has(log.id));
    return [...kept, ...(staged?.values() ?? [])].sort(compareLogs);
  }

  /**
   * A learner's edit: checks it, stamps what it changes and queues it for sync. With `opened`, the
   * same fields as the learner saw them, only their differences are laid over the stored record.
   */
  save<K extends SyncKind>(
    kind: K,
    fields: Unstamped<K>,
    opened?: Partial<Records[K]>,
  ): Records[K] {
    const rules = RECORD_KINDS[kind];
    const previous = this.get<SyncKind>(kind, fields.id);
    const now = this.times.edit;
    const owner = kind !== 'users' && { ownerId: this.journal.accountId };
    const edited = previous
      ? editRecord(previous, { fields, opened, now }, rules)
      : { ...fields, ...owner, updatedAt: now, stamps: { at: now } };
    if (edited === previous) return previous as Records[K];
    // A merge may pass a limit. Without its stamps, a record is held to every one.
    const { error } = rules.schema.safeParse({ ...edited, stamps: undefined });
    if (error && (!previous || rules.schema.safeParse({ ...previous, stamps: undefined }).success))
      throw error;
    const record = rules.schema.parse(edited) as Records[K];
    this.putEntry(kind, { record, unsynced: true });
    return record;
  }

  /** Values that any device can work out. They sync, but are no edit and lose to every edit. */
  derive<K extends SyncKind>(kind: K, fields: Unstamped<K>): void {
    const rules = RECORD_KINDS[kind];
    this.amend(kind, fields.id, (record) => {
      const derived = deriveFields<SyncRecord>(record, fields, rules);
      return derived === record ? record : (rules.schema.parse(derived) as Records[K]);
    });
  }

  /** Queues a change that needs no stamp and is not counted as waiting, such as a view. */
  amend<K extends SyncKind>(kind: K, id: string, change: (record: Records[K]) => Records[K]): void {
    const entry = this.entry(kind, id);
    const record = entry && change(entry.record);
    if (!entry || !record || record === entry.record) return;
    this.putEntry(kind, { record, unsynced: true, isQuiet: !entry.unsynced || entry.isQuiet });
  }

  /** Stores an entry as it is, with no new stamp. */
  putEntry<K extends Kind>(kind: K, entry: Entry<Records[K]>): void {
    this.staged[kind].set(entry.record.id, entry);
    if (kind !== 'reviewLogs') return;
    const log = entry.record as ReviewLog;
    const siblings = this.stagedLogs.get(log.questionId) ?? new Map<string, ReviewLog>();
    this.stagedLogs.set(log.questionId, siblings.set(log.id, log));
  }

  /** Makes each touched question's schedule the replay of its logs. */
  replaySchedules(): void {
    for (const id of new Set([...this.staged.questions.keys(), ...this.stagedLogs.keys()])) {
      const entry = this.entry('questions', id);
      if (!entry) continue;
      const srs = replayLogs(entry.record, this.logsOf(id));
      if (JSON.stringify(srs) === JSON.stringify(entry.record.srs)) continue;
      this.putEntry('questions', { ...entry, record: { ...entry.record, srs } });
    }
  }
}
