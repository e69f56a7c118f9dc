// Hidden handwriting as on a phone. The reader's answers are played, since Jest has no WebView.
import { aQuestion } from '@mistake-journal/shared/testing';
import { act, screen } from 'expo-router/testing-library';
import { runReader } from '../src/lib/reader';
import { appJournal, startApp, storeJournal } from './launchApp';
import { press } from './press';

const ANSWERS = {
  findWritingRuns: { runs: { width: 4, height: 3, edges: [0, 2] }, isHandwritten: false },
  paintBlank: { jpeg: Uint8Array.of(2), paper: '#f0eee0', hasColouredPen: false, isEmptied: false },
};
const playReader = (answers) =>
  runReader.mockImplementation(async (job) => answers[job] ?? Promise.reject(new Error('Missing')));
const shownFiles = () =>
  screen.UNSAFE_root.findAll(({ type, props }) => typeof type === 'string' && props.source)
    .flatMap(({ props }) => props.source)
    .flatMap(({ uri }) => uri?.match(/[^/]+\.jpg$/) ?? []);

async function openWritten(path, fields) {
  const image = { path, role: 'question', width: 4, height: 3, covers: [] };
  const imageInfo = [{ ...image, hiding: { corrections: [] } }];
  const question = aQuestion({ text: '', imagePaths: [image.path], imageInfo, ...fields });
  const journal = await storeJournal({ questions: [question] });
  await journal.files.write('images', image.path, Uint8Array.of(1));
  await startApp(`/question/${question.id}`);
  return () => appJournal().entry('questions', question.id).record;
}

test('nothing of a photo shows until a retry has hidden its writing, which is no edit', async () => {
  playReader({});
  const stored = await openWritten('written.jpg', { updatedAt: 1000 });
  await screen.findByLabelText('The handwriting is not hidden yet');
  expect(shownFiles()).toEqual([]);

  playReader(ANSWERS);
  await act(() => jest.advanceTimersByTimeAsync(20_000));
  const { hidden } = stored().imageInfo[0];
  expect(new Set(shownFiles())).toEqual(new Set([hidden.blankPath]));
  expect(stored().updatedAt).toBe(1000);

  await press('Show the original');
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(shownFiles()).toContain('written.jpg');
});

test('a question that is itself handwritten keeps its words', async () => {
  playReader({ ...ANSWERS, findWritingRuns: { ...ANSWERS.findWritingRuns, isHandwritten: true } });
  await openWritten('copied.jpg', { updatedAt: 1000 });
  await screen.findByLabelText('Hide handwriting');
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(new Set(shownFiles())).toEqual(new Set(['copied.jpg']));
});

test('another device’s new photo is left to that device for a while', async () => {
  playReader(ANSWERS);
  const stored = await openWritten('theirs.jpg', { updatedAt: Date.now() });
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  expect(stored().imageInfo[0].hidden).toBeUndefined();
  await act(() => jest.advanceTimersByTimeAsync(120_000));
  expect(stored().imageInfo[0].hidden).toBeDefined();
});
