// Export and Import through the phone's files, Share sheet and file picker.
import { DAY } from '@mistake-journal/shared';
import { aLog, aQuestion } from '@mistake-journal/shared/testing';
import { File, Paths } from 'expo-file-system';
import { screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { isBackupOverdue } from '../src/features/backup/lastBackup';
import { keyValue } from '../src/lib/keyValue';
import { writeJson } from '../src/lib/storedJson';
import { appJournal, launchApp, startApp, storeJournal } from './launchApp';
import { press } from './press';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const picking = (result) =>
  jest.spyOn(File, 'pickFileAsync').mockResolvedValueOnce({ result, canceled: false });

test('Today mentions a missing backup, whose shared zip another journal imports', async () => {
  const question = aQuestion({ text: '求导 x²', imagePaths: ['a.jpg'] });
  const first = await storeJournal({
    questions: [question],
    reviewLogs: [aLog({ questionId: question.id })],
  });
  const jpeg = Uint8Array.from([0xff, 0xd8, 0xff, 0xd9]);
  await first.files.write('images', 'a.jpg', jpeg);
  await writeJson(keyValue, 'account', { id: first.accountId });
  await startApp();
  await press('Export journal');
  await screen.findByText('Exported 1 question.');
  expect(screen.queryByText(/has had no backup/)).toBeNull();
  const [uri, options] = shareAsync.mock.lastCall;
  expect(decodeURI(uri)).toMatch(/\/Mistake Journal [\d-]{10}\.zip$/);
  expect(options).toMatchObject({ mimeType: 'application/zip' });

  await launchApp({}, '/settings');
  picking(new File(uri));
  await press(/^Import/);
  await screen.findByText('Imported 1 question.');
  expect(appJournal().entry('questions', question.id).record).toMatchObject({
    text: '求导 x²',
    srs: { reps: 1 },
  });
  expect(await appJournal().files.read('images', 'a.jpg')).toEqual(jpeg);
  await screen.findByText(/^Last exported on/);

  const other = new File(Paths.cache, 'notes.zip');
  other.write('Not a zip');
  picking(other);
  await press(/^Import/);
  await screen.findByText(/^“notes.zip” is not a zip file/);
});

test('a backup is overdue after 30 days, and only with work that it lacks', () => {
  const isOverdue = (day, last, updatedAt = 0) =>
    isBackupOverdue([aQuestion({ createdAt: 1, updatedAt: updatedAt + 1 })], last, day * DAY);
  expect([isOverdue(29, {}), isOverdue(31, {}), isOverdue(31, { putOffAt: 30 * DAY })]).toEqual([
    false,
    true,
    false,
  ]);
  const last = { exportedAt: 10 * DAY };
  expect([
    isOverdue(99, last),
    isOverdue(39, last, 11 * DAY),
    isOverdue(41, last, 11 * DAY),
  ]).toEqual([false, false, true]);
  expect(isBackupOverdue([], {}, 99 * DAY)).toBe(false);
});
