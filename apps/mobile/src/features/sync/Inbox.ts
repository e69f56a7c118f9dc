// Takes in the server's changes, a page at a time, and notices when the server has lost some.
import { listChanges, mergeChanges, RECEIPTS_PER_PULL, sayTheSame } from '@mistake-journal/shared';
import {
  changeOf,
  inFormat2,
  SYNC_KINDS,
  type Change,
  type PullAnswer,
} from '@mistake-journal/shared';
import type { Journal } from '../../storage/Journal';
import type { Transaction } from '../../storage/Transaction';
import { joinTwins } from '../journal/twins';
import { localCopy, putQueued, putSynced } from './changes';
import {
  CLOCK_TOLERANCE_MS,
  keepReceipt,
  readProgress,
  updateProgress,
  type Progress,
} from './progress';
import type { SyncServer } from './SyncServer';

export class Inbox {
  constructor(
    private readonly journal: Journal,
    private readonly server: SyncServer,
    private readonly clock: () => number,
  ) {}

  /** Until the first answer, changes are dated by what the last one said. */
  async recallClock(): Promise<void> {
    const { clockOffset, cursor } = await readProgress(this.journal);
    Object.assign(this.journal, { clockOffset, lastServerTime: cursor });
  }

  async takePage(): Promise<PullAnswer> {
    const { journal } = this;
    const progress = await readProgress(journal);
    const mendedBuckets = journal.countDamagedBuckets();
    const since = mendedBuckets > progress.mendedBuckets ? 0 : progress.cursor;
    const shown = progress.receipts.slice(0, RECEIPTS_PER_PULL);
    const askedAt = this.clock();
    const page = await this.server.pull(since, shown);
    const clockOffset = this.measureClock(page.serverTime, askedAt, progress);
    journal.clockOffset = clockOffset;
    journal.lastServerTime = page.serverTime;

    if (page.restored) {
      // The receipts go last: after a crash before that, the loss is simply noticed again.
      await journal.transact((transaction) => this.doubtEverything(transaction));
      await updateProgress(journal, () => ({ cursor: 0 }));
    }
    await keepReceipt(journal, page, shown);
    const changes = listChanges(page).map(({ kind, record }) => changeOf(kind, inFormat2(record)));
    if (changes.length) {
      await journal.transact((transaction) =>
        changes.forEach((change) => take(transaction, change)),
      );
    }
    if (changes.length && !page.hasMore) await joinTwins(journal);
    await updateProgress(journal, () => ({ cursor: page.cursor, clockOffset, mendedBuckets }));
    return page;
  }

  /** Keeps the known offset, or none, as long as the server's time could agree with it. */
  private measureClock(serverTime: number, askedAt: number, { clockOffset }: Progress): number {
    const answeredAt = this.clock();
    const fits = (offset: number): boolean =>
      serverTime >= askedAt + offset - CLOCK_TOLERANCE_MS &&
      serverTime <= answeredAt + offset + CLOCK_TOLERANCE_MS;
    return [0, clockOffset].find(fits) ?? serverTime - answeredAt;
  }

  /** Queues every record and image. The pull that follows clears those that the server still has. */
  private doubtEverything(transaction: Transaction): void {
    for (const kind of SYNC_KINDS) {
      for (const { record } of this.journal.entries(kind)) {
        transaction.putEntry(kind, { record, unsynced: true });
      }
    }
    for (const { record } of this.journal.entries('images')) {
      transaction.putEntry('images', { record: { id: record.id } });
    }
  }
}

function take(transaction: Transaction, theirs: Change): void {
  const local = localCopy(transaction, theirs);
  if (local?.unsynced) {
    const merged = mergeChanges(local.change, theirs);
    (sayTheSame(merged, theirs) ? putSynced : putQueued)(transaction, merged);
  } else if (!local || !sayTheSame(local.change, theirs)) {
    // The server has merged this device's copy already, and may have corrected its times.
    putSynced(transaction, theirs);
  }
}
