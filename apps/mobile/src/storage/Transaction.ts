// A set of changes to a journal. It reads its own writes, and nothing shows until it is stored.
import { compareLogs, perKind, RECORD_KINDS, replayLogs, stampEdit } from '@mistake-journal/shared';
import type { ReviewLog, SyncKind } from '@mistake-journal/shared';
import { KINDS, type Entry, type Kind, type Records } from './kinds';

export interface JournalReader {
  readonly accountId: string;
  readonly clockOffset: number;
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
  private readonly stagedLogs = new Map<string, Map<string, ReviewLog>>();

  constructor(
    private readonly journal: JournalReader,
    readonly now: number,
  ) {}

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
   * A learner's edit: lays the fields over the stored record, checks it, stamps it later than the
   * version it replaces and queues it for sync.
   */
  save<K extends SyncKind>(kind: K, fields: Unstamped<K>): Records[K] {
    const previous = this.entry(kind, fields.id);
    const now = this.now + this.journal.clockOffset;
    const record = RECORD_KINDS[kind].schema.parse({
      ...previous?.record,
      ...fields,
      ...(kind !== 'users' && { ownerId: this.journal.accountId }),
      ...(previous ? stampEdit(previous.record, now) : { updatedAt: now, revision: undefined }),
    }) as Records[K];
    this.putEntry(kind, { ...previous, record, unsynced: true });
    return record;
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
