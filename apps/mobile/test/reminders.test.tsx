import { replayLogs } from '@mistake-journal/shared';
import { aLog, aQuestion } from '@mistake-journal/shared/testing';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { appJournal, launchApp } from './launchApp';
import { deliver, resetSystem, system } from './notificationCentre';

const ALLOWED = { permission: { granted: true, canAskAgain: true } };
const REMINDED = [{ reminderEnabled: true }];
const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** On this machine's clock. Many zones change theirs within the month that follows the 10th. */
const march = (day, hours = 19, minutes = 0) => new Date(2025, 2, day, hours, minutes).getTime();
const planned = () => [...system.pending.values()].sort((a, b) => a.timestamp - b.timestamp);
const expectFirst = (timestamp, title = '1 question due') =>
  waitFor(() => expect(planned()[0]).toMatchObject({ timestamp, title }));
const flipToggle = () => fireEvent.press(screen.getByRole('switch', { name: 'Daily reminder' }));

beforeEach(() => {
  jest.useFakeTimers({ now: march(10, 9) });
  resetSystem();
});

test('permission is asked at the toggle, and then each of 30 days has one reminder', async () => {
  await launchApp({ questions: [aQuestion()] }, '/settings');
  expect(system.timesAsked).toBe(0);
  expect(screen.queryByText('Notifications off')).toBeNull();
  flipToggle();
  await waitFor(() => expect(planned()).toHaveLength(30));
  expect(planned().map(({ timestamp }) => timestamp)).toEqual(
    Array.from({ length: 30 }, (_, day) => march(10 + day)),
  );
  if (Platform.OS === 'android') expect(system.channels).toContain(planned()[0].channelId);

  flipToggle();
  await waitFor(() => expect(planned()).toEqual([]));
});

test('in Expo Go, which has no channels, the reminder is still planned and delivered', async () => {
  resetSystem({ isExpoGo: true });
  await launchApp({ questions: [aQuestion()] }, '/settings');
  flipToggle();
  await expectFirst(march(10));
  await deliver(march(10, 18, 59));
  expect(system.delivered).toEqual([]);
  await deliver(march(10));
  expect(system.delivered).toEqual(['1 question due']);
});

test('a refusal shows "Notifications off" and plans nothing', async () => {
  resetSystem({ allowsWhenAsked: false });
  await launchApp({ questions: [aQuestion()] }, '/settings');
  flipToggle();
  expect(await screen.findByText('Notifications off')).toBeVisible();
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(planned()).toEqual([]);
});

test('reminders start on the day that something falls due, and outlive the app', async () => {
  resetSystem(ALLOWED);
  const question = aQuestion({ createdAt: march(1) });
  const log = aLog({ questionId: question.id, at: march(10, 8), grade: 'easy', timezone });
  const questions = [{ ...question, srs: replayLogs(question, [log]) }];
  await launchApp({ users: REMINDED, questions, reviewLogs: [log] });
  await expectFirst(march(13));
  screen.unmount();
  await jest.advanceTimersByTimeAsync(5000);
  expect(planned()).toHaveLength(27);
});

test('clearing today’s list cancels today’s reminder only', async () => {
  resetSystem(ALLOWED);
  const questions = [aQuestion(), aQuestion()];
  await launchApp({ users: [{ ...REMINDED[0], dailyLimit: 1 }], questions });
  await expectFirst(march(10));
  const log = aLog({ questionId: questions[0].id, at: Date.now(), timezone });
  await act(() => appJournal().transact((transaction) => transaction.save('reviewLogs', log)));
  await expectFirst(march(11), '2 questions due');
});

test('a delivered reminder stays until the day’s list is finished', async () => {
  resetSystem(ALLOWED);
  const questions = [aQuestion(), aQuestion(), aQuestion({ retired: true })];
  await launchApp({ users: REMINDED, questions });
  await expectFirst(march(10), '2 questions due');
  await deliver(march(10));
  const leftAfterReviewing = async ({ id }) => {
    const log = aLog({ questionId: id, at: Date.now(), timezone });
    await act(() => appJournal().transact((transaction) => transaction.save('reviewLogs', log)));
    await act(() => jest.advanceTimersByTimeAsync(5000));
    return [...system.delivered];
  };
  expect(await leftAfterReviewing(questions[0])).toEqual(['2 questions due']);
  expect(await leftAfterReviewing(questions[1])).toEqual([]);
});

test('a time that has passed today starts tomorrow', async () => {
  resetSystem(ALLOWED);
  await launchApp({ users: REMINDED, questions: [aQuestion()] }, '/settings');
  await expectFirst(march(10));
  const picked = new Date(march(10, 7, 30));
  if (Platform.OS === 'android') {
    jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementation(({ onValueChange }) => onValueChange({}, picked));
    fireEvent.press(screen.getByRole('button', { name: 'Reminder time, 19:00' }));
  } else {
    fireEvent(screen.getByLabelText('Reminder time'), 'change', {
      nativeEvent: { timestamp: picked.getTime() },
    });
  }
  await expectFirst(march(11, 7, 30));
  expect(planned()).toHaveLength(29);
});

test('a tap opens Today from any screen', async () => {
  await launchApp({}, '/settings');
  fireEvent.press(screen.getByText('Marks'));
  await screen.findByText('No marks of your own yet');
  act(() => system.tapListeners.forEach((listener) => listener()));
  await waitFor(() => expect(screen).toHavePathname('/'));
});
