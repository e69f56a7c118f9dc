// Clears out unused source photos, a while after the start so that it never slows it.
import { useEffect } from 'react';
import { currentJournal } from '../journal/currentJournal';
import { sweepSources } from './unusedFiles';

const DELAY_MS = 30_000;

export function useSourceSweep(): void {
  useEffect(() => {
    const journal = currentJournal();
    // After a failure the next start tries again.
    const timer = setTimeout(() => sweepSources(journal, Date.now()).catch(() => {}), DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
