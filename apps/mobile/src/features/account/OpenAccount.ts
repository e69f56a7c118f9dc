// Everything that belongs to the account whose journal is open.
import type { Journal } from '../../storage/Journal';
import { DraftStore } from '../drafts/DraftStore';
import type { SyncEngine } from '../sync/SyncEngine';
import { AccountImages } from './AccountImages';

export class OpenAccount {
  readonly id: string;
  readonly images: AccountImages;
  readonly drafts: DraftStore;
  /** Absent while the journal has no server, or no token for it. */
  sync?: SyncEngine;

  constructor(readonly journal: Journal) {
    this.id = journal.accountId;
    this.images = new AccountImages(journal.files);
    this.drafts = new DraftStore(journal);
  }

  /** Stops the engine that ran before. */
  syncWith(engine: SyncEngine | undefined): void {
    this.sync?.stop();
    this.sync = engine;
    this.images.fetchThrough(engine);
  }

  /** Screens that are still leaving may keep using it; its journal refuses their writes. */
  async close(): Promise<void> {
    this.syncWith(undefined);
    await this.drafts.whenStored();
    await this.journal.close();
  }
}

/** Thunks' extra argument. One that takes `{ account }` as it starts cannot end in another. */
export class AccountSlot {
  opened?: OpenAccount;

  get account(): OpenAccount {
    if (!this.opened) throw new Error('Sign in to use your journal.');
    return this.opened;
  }
}
