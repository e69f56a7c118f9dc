import { DAY, MINUTE } from '@mistake-journal/shared';
import { aLog, aQuestion } from '@mistake-journal/shared/testing';
import { impactAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { TextInput } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { PAD } from '../src/features/review/ink';
import { keyValue } from '../src/lib/keyValue';
import { appJournal, launchApp, startApp } from './launchApp';
import { press } from './press';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

const TEXTS = {
  'Why I missed it': 'Rushed',
  'Concept I forgot': 'Product rule',
  'Correct method': 'Name u and v',
};

const srsOf = ({ id }) => appJournal().entry('questions', id).record.srs;
const strokes = () => screen.queryAllByTestId('stroke', { includeHiddenElements: true });

function twoQuestions() {
  const image = { path: 'a.jpg', role: 'question', width: 800, height: 400, covers: [] };
  return [
    aQuestion({
      text: 'First',
      answer: 'x = 3',
      createdAt: 1,
      imagePaths: [image.path],
      imageInfo: [image],
    }),
    aQuestion({ text: 'Second', createdAt: 2 }),
  ];
}

beforeEach(() => {
  // Every tap of feedback fails here, and the review must go on all the same.
  impactAsync.mockReset().mockRejectedValue(new Error('This device has no motor.'));
});
afterEach(() => jest.restoreAllMocks());

test('checks 5, 6 and 7: Good is due tomorrow, Again in 10 minutes, and detail shows the reflection', async () => {
  const [first, second] = twoQuestions();
  await launchApp({ questions: [first, second] });
  await press('Start review');
  expect(await screen.findByText('1 of 2')).toBeVisible();
  expect(screen.queryByText('x = 3')).toBeNull();
  act(() =>
    fireGestureHandler(getByGestureTestId(`pen ${first.id} ${PAD}`), [
      { x: 10, y: 10 },
      { x: 40, y: 30 },
      { x: 80, y: 90 },
    ]),
  );
  await press('Show answer');
  expect(screen.getByText('x = 3')).toBeVisible();
  expect(strokes()).toHaveLength(1);
  for (const [label, text] of Object.entries(TEXTS))
    fireEvent.changeText(screen.getByLabelText(label), text);
  await press('Good, 1 d');

  await press('Show answer');
  expect(strokes()).toHaveLength(0);
  expect(screen.getByLabelText('Why I missed it')).toHaveDisplayValue('');
  await press('Again, 10 min');
  expect(await screen.findByText('1 question is back in 10 minutes.')).toBeVisible();
  await press('Done');
  expect(await screen.findByText('Nothing due — add a question')).toBeVisible();
  expect(srsOf(first).dueAt).toBe(new Date().setHours(28, 0, 0, 0));
  expect(srsOf(second).lapses).toBe(1);

  await act(async () => jest.advanceTimersByTime(10.5 * MINUTE));
  expect(await screen.findByText('1 due')).toBeVisible();
  await act(async () => router.push(`/question/${first.id}`));
  expect(await screen.findByText('Rushed')).toBeVisible();
  expect(screen.queryByText('Name u and v')).toBeNull();
  await press('Show answer');
  for (const text of Object.values(TEXTS)) expect(await screen.findByText(text)).toBeVisible();
});

test('a full disk keeps the reflection on screen, and a restart brings it back', async () => {
  const questions = twoQuestions();
  const log = aLog({ questionId: questions[0].id, at: Date.now() - 3 * DAY, concept: 'Limits' });
  await launchApp({ questions, reviewLogs: [log] });
  await press('Start review');
  await press('Show answer');
  await press('Reuse');

  const writes = jest.spyOn(keyValue, 'setMany').mockRejectedValue(new Error('disk is full'));
  await press(/^Good/);
  expect(await screen.findByText(/not saved.*out of storage space/)).toBeVisible();
  expect(srsOf(questions[0]).reps).toBe(1);

  expect(screen.getByLabelText('Concept I forgot')).toHaveDisplayValue('Limits');
  writes.mockRestore();

  screen.unmount();
  await startApp();
  await press('Continue review');
  expect(await screen.findByLabelText('Concept I forgot')).toHaveDisplayValue('Limits');
  await press(/^Good/);
  expect(await screen.findByText('2 of 2')).toBeVisible();
});

test('the reveal, Reuse, a grade, Skip and Undo each give one light tap of feedback', async () => {
  const questions = [...twoQuestions(), aQuestion({ text: 'Third', createdAt: 3 })];
  const log = aLog({ questionId: questions[0].id, at: Date.now() - 3 * DAY, concept: 'Limits' });
  await launchApp({ questions, reviewLogs: [log] });
  await press('Start review');
  for (const name of ['Show answer', 'Reuse', /^Good/, 'Skip', 'Undo']) {
    impactAsync.mockClear();
    await press(name);
    expect(impactAsync.mock.calls).toEqual([['light']]);
  }
  expect(await screen.findByText('2 of 3')).toBeVisible();
});

test('a maths sign replaces the selection that the phone last reported', async () => {
  // The preset's stand-in for a text field lacks this method of the real one.
  const setSelection = (TextInput.prototype.setSelection = jest.fn());
  await launchApp({ questions: [aQuestion()] });
  await press('Start review');
  await press('Show answer');
  const method = await screen.findByLabelText('Correct method');
  fireEvent(method, 'focus');
  fireEvent.changeText(method, 'A = pi r');
  fireEvent(method, 'selectionChange', { nativeEvent: { selection: { start: 4, end: 6 } } });
  await press('π');
  await press('×');
  expect(method).toHaveDisplayValue('A = π× r');
  expect(setSelection).toHaveBeenLastCalledWith(6, 6);
});
