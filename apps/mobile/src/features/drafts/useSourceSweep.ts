// Clears out old tombstones, source photos and exports, a while after the start so that it never
// slows it.
import { HOUR } from '@mistake-journal/shared';
import { useEffect } from 'react';
import { archives } from '../../lib/backup/archives';
import { logged } from '../../lib/log';
import { useAccount } from '../account/useAccount';
import { wipeOldTombstones } from '../questions/recentlyDeleted';
import { sweepSources } from './unusedFiles';

const DELAY_MS = 30_000;

export function useSourceSweep(): void {
  const { journal } = useAccount();
  useEffect(() => {
    const sweep = (): unknown =>
      wipeOldTombstones(journal)
        .then(() => sweepSources(journal, Date.now()))
        .then(() => archives.removeLast(journal.accountId, Date.now() - HOUR))
        .catch(logged('Sweeping failed'));
    const timer = setTimeout(sweep, DELAY_MS);
    return () => clearTimeout(timer);
  }, [journal]);
}
