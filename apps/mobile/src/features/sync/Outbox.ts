// Sends a journal's unsynced records, a batch at a time.
import { changeKey, groupChanges, jsonBytes, LIMITS, sayTheSame } from '@mistake-journal/shared';
import {
  changeOf,
  correctClocks,
  SYNC_KINDS,
  type Change,
  type Rejection,
} from '@mistake-journal/shared';
import type { SyncKind } from '@mistake-journal/shared';
import type { Journal } from '../../storage/Journal';
import { localCopy, putQueued, putSynced } from './changes';
import { CLOCK_TOLERANCE_MS, keepReceipt } from './progress';
import type { Refusals } from './Refusals';
import { isRefusal, type SyncServer } from './SyncServer';

// Leaves room for the punctuation around the records.
const BATCH_BYTES = LIMITS.pushBytes - 2048;
const TOO_LARGE = `A question can hold at most ${LIMITS.pushBytes / 2 ** 20} MB of text and covers.`;
const SENDING_ORDER: SyncKind[] = [
  ...SYNC_KINDS.filter((kind) => kind !== 'reviewLogs'),
  'reviewLogs',
];

/** It names the edit, so that a refused record is tried again once it is edited. */
const editOf = ({ kind, record }: Change): string =>
  `${changeKey(kind, record.id)}/${record.updatedAt}`;

export class Outbox {
  constructor(
    private readonly journal: Journal,
    private readonly server: SyncServer,
    private readonly refusals: Refusals,
  ) {}

  hasWork(): boolean {
    return !this.sendable().next().done;
  }

  async sendBatch(): Promise<void> {
    const batch: Change[] = [];
    let bytes = 0;
    for (const change of this.sendable()) {
      const size = jsonBytes(change.record);
      if (size > BATCH_BYTES) this.refuse(change, TOO_LARGE);
      else if ((bytes += size) > BATCH_BYTES || batch.push(change) === LIMITS.pushRecords) break;
    }
    if (batch.length) await this.send(batch);
  }

  private *sendable(): Generator<Change> {
    for (const change of this.queued()) if (!this.refusals.has(editOf(change))) yield change;
  }

  /**
   * A question travels right behind its own logs. Other devices can then show the first questions
   * of a long push at once, and the server need not read their logs back.
   */
  private *queued(): Generator<Change> {
    const { journal } = this;
    const isQueued = (kind: SyncKind, id: string): boolean => !!journal.entry(kind, id)?.unsynced;
    for (const kind of SENDING_ORDER) {
      for (const record of journal.unsynced(kind)) {
        const change = changeOf(kind, record);
        if (change.kind === 'reviewLogs' && isQueued('questions', change.record.questionId))
          continue;
        for (const log of kind === 'questions' ? journal.logsOf(record.id) : []) {
          if (isQueued('reviewLogs', log.id)) yield changeOf('reviewLogs', log);
        }
        yield change;
      }
    }
  }

  private async send(batch: Change[]): Promise<void> {
    try {
      const answer = await this.server.push(groupChanges(batch));
      await keepReceipt(this.journal, answer);
      await this.acknowledge(batch, answer.rejected);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      if (batch.length === 1) return this.refuse(batch[0], error.message);
      // The whole request was refused. Halving finds the cause and lets the others through.
      const half = Math.ceil(batch.length / 2);
      await this.send(batch.slice(0, half));
      await this.send(batch.slice(half));
    }
  }

  private acknowledge(batch: Change[], rejected: Rejection[]): Promise<void> {
    const rejections = new Map(rejected.map((rejection) => [rejection.id, rejection]));
    const serverTime = rejected.find((rejection) => rejection.serverTime)?.serverTime;
    return this.journal.transact((transaction) => {
      const ahead: Change[] = [];
      for (const sent of batch) {
        const rejection = rejections.get(sent.record.id);
        const local = localCopy(transaction, sent)?.change;
        if (local && rejection?.serverTime) ahead.push(local);
        else if (rejection) this.refuse(sent, rejection.reason);
        // A record that changed while it was on its way stays queued.
        else if (local && sayTheSame(local, sent)) putSynced(transaction, local);
      }
      if (!serverTime) return;
      // Later than what they replaced, even if that came from a clock that is a little fast.
      const corrected = correctClocks(ahead, serverTime, serverTime + CLOCK_TOLERANCE_MS);
      corrected.forEach((change) => putQueued(transaction, change));
    });
  }

  private refuse(change: Change, reason: string): void {
    const { kind, record } = change;
    this.refusals.add(editOf(change), reason, () => {
      const entry = this.journal.entry(kind, record.id);
      return entry?.unsynced === true && entry.record.updatedAt === record.updatedAt;
    });
  }
}
