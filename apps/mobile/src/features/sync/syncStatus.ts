// How sync stands, and the one line that says so.
import { counted } from '@mistake-journal/shared';

export interface PhotoCounts {
  toSend: number;
  toFetch: number;
  /** Used by a question, and on neither this device nor the server. */
  awaited: number;
}

export interface SyncStatus extends PhotoCounts {
  /** `synced` means that nothing is left that this device could send or fetch. */
  stage: 'starting' | 'syncing' | 'synced' | 'offline' | 'failing';
  areRecordsSynced: boolean;
  /** The server holds more of the journal than has arrived, or has yet to be asked. */
  isArriving: boolean;
  /** Records and images that are queued. */
  waiting: number;
  refused: number;
  /** Why it is failing, or else why something was refused. */
  problem?: string;
  isClockWrong: boolean;
}

export const NOT_STARTED: SyncStatus = {
  stage: 'starting',
  areRecordsSynced: false,
  isArriving: false,
  waiting: 0,
  refused: 0,
  toSend: 0,
  toFetch: 0,
  awaited: 0,
  isClockWrong: false,
};

export function describeSync(status: SyncStatus): string {
  const { stage, waiting, refused, toSend, toFetch, awaited } = status;
  const kept = waiting ? ` · ${counted(waiting, 'change')} saved on this device` : '';
  if (stage === 'offline') return `Offline${kept}`;
  if (stage === 'failing') return `Trying to sync${kept}`;
  if (stage !== 'synced') {
    const left = [
      toSend > 0 && `${counted(toSend, 'photo')} to send`,
      toFetch > 0 && `${counted(toFetch, 'photo')} to fetch`,
    ].filter(Boolean);
    return left.length ? `Syncing · ${left.join(', ')}` : 'Syncing…';
  }
  if (awaited) return `Waiting for ${counted(awaited, 'photo')} from another device`;
  return refused ? `${counted(refused, 'change')} on this device only` : 'Synced';
}
