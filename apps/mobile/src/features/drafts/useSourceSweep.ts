// Clears out old tombstones, source photos and exports, a while after the start so that it never
// slows it.
import { HOUR } from '@mistake-journal/shared';
import { useEffect } from 'react';
import { archives } from '../../lib/backup/archives';
import { logged } from '../../lib/log';
import { useAppSelector } from '../../store/hooks';
import { useAccount } from '../account/useAccount';
import { selectIsOnDeviceAlone } from '../auth/authSlice';
import { wipeOldTombstones } from '../questions/recentlyDeleted';
import { sweepImages, sweepSources } from './unusedFiles';

const DELAY_MS = 30_000;

export function useSourceSweep(): void {
  const { journal } = useAccount();
  const isAlone = useAppSelector(selectIsOnDeviceAlone);
  useEffect(() => {
    const sweep = (): unknown =>
      wipeOldTombstones(journal)
        .then(() => sweepSources(journal, Date.now()))
        .then(() => (isAlone ? sweepImages(journal, Date.now()) : undefined))
        .then(() => archives.removeLast(journal.accountId, Date.now() - HOUR))
        .catch(logged('Sweeping failed'));
    const timer = setTimeout(sweep, DELAY_MS);
    return () => clearTimeout(timer);
  }, [journal, isAlone]);
}
