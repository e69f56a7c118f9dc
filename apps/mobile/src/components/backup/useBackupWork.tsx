// Runs an export or an import behind a sheet that shows its progress and then how it ended.
import { useEffect, useState, type ReactNode } from 'react';
import { useAccount } from '../../features/account/useAccount';
import { exportBackup, importBackup, type Report } from '../../features/backup/backupActions';
import type { Watcher } from '../../features/backup/pace';
import { archives } from '../../lib/backup/archives';
import { log } from '../../lib/log';
import { describeProblem } from '../../lib/problems';
import { showProblem, showToast } from '../../lib/toast';
import { Banner } from '../Banner';
import { ProgressTrack } from '../ProgressTrack';
import { RaisedButton } from '../RaisedButton';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

const WORDS = {
  Export: 'Packing your questions, their history and their images.',
  Import:
    'Checking the backup, then adding what is in it. If you cancel, importing again brings the rest.',
};

interface Work {
  name: keyof typeof WORDS;
  stop: AbortController;
  fraction: number;
  problem?: string;
}

export function useBackupWork(): { startExport(): void; startImport(): void; sheet: ReactNode } {
  const account = useAccount();
  const [work, setWork] = useState<Work>();
  const stop = work?.stop;
  useEffect(() => () => stop?.abort(), [stop]);

  async function run(
    name: Work['name'],
    job: (watcher: Watcher) => Promise<Report>,
  ): Promise<void> {
    const begun = { name, stop: new AbortController(), fraction: 0 };
    const { signal } = begun.stop;
    const show = (next?: Work): void => void (signal.aborted || setWork(next));
    show(begun);
    try {
      const { message, isIncomplete } = await job({
        signal,
        onProgress: (fraction) => show({ ...begun, fraction }),
      });
      show(isIncomplete ? { ...begun, problem: message } : undefined);
      if (!isIncomplete) showToast(message);
    } catch (error) {
      if (!signal.aborted) log.warn('A backup was not finished', error);
      show({ ...begun, problem: describeProblem(error) });
    }
  }

  async function chooseAndImport(): Promise<void> {
    const file = await archives.choose();
    if (file) await run('Import', (watcher) => importBackup(account, file, watcher));
  }

  const close = (): void => setWork(undefined);
  return {
    startExport: () => void run('Export', (watcher) => exportBackup(account, watcher)),
    startImport: () => void chooseAndImport().catch(showProblem),
    sheet: work && (
      <Sheet title={`${work.name} journal`} onClose={close}>
        {work.problem ? (
          <Banner message={work.problem} />
        ) : (
          <>
            <Text tone="soft">{WORDS[work.name]}</Text>
            <ProgressTrack label={`${work.name} progress`} fraction={work.fraction} />
          </>
        )}
        <RaisedButton label={work.problem ? 'OK' : 'Cancel'} tone="plain" onPress={close} />
      </Sheet>
    ),
  };
}
