import { DAY } from '@mistake-journal/shared';
import { aLog, aQuestion } from '@mistake-journal/shared/testing';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { appJournal, launchApp } from './launchApp';
import { press } from './press';

beforeEach(() => jest.useFakeTimers({ now: new Date(2025, 2, 10, 9) }));
afterEach(() => jest.restoreAllMocks());

test('an exam is dated with the system’s picker, and offers its weakest questions', async () => {
  await launchApp({ questions: [aQuestion({ text: 'First', subject: 'Maths' })] });
  await press('Add an exam');
  fireEvent.press(await screen.findByRole('radio', { name: 'Maths' }));
  const picked = new Date(2025, 2, 13, 23, 30);
  if (Platform.OS === 'android') {
    jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementation(({ onValueChange }) => onValueChange({}, picked));
    await press('Date, Mon 24 Mar 2025');
  } else {
    const nativeEvent = { timestamp: picked.getTime() };
    fireEvent(screen.getByLabelText('Date'), 'change', { nativeEvent });
  }
  await press('Save');
  expect(await screen.findByText('Maths exam in 3 days')).toBeVisible();
  expect(appJournal().entries('exams')).toMatchObject([{ record: { date: '2025-03-13' } }]);
  await press('Review the weakest');
  expect(await screen.findByText('1 of 1')).toBeVisible();
});

test('Progress says when there is too little to tell, and leads into practice', async () => {
  const question = aQuestion();
  const miss = { at: Date.now() - DAY, grade: 'again', concept: 'Limits' };
  await launchApp({
    questions: [question],
    reviewLogs: [aLog({ questionId: question.id, ...miss })],
  });
  await press('Progress');
  expect(await screen.findByText(/^Too little to tell for the last 7 days/)).toBeVisible();
  await press('Practise these: Limits');
  expect(await screen.findByText('1 of 1')).toBeVisible();
});
