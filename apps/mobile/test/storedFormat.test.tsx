import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';
import device from '../../../fixtures/format-1/device.json';
import { appJournal, startApp } from './launchApp';
import { press } from './press';

test('a journal stored in format 1 opens on a phone, with its queue', async () => {
  await AsyncStorage.multiSet(Object.entries(device.values));
  await startApp();
  await press('Continue offline');
  expect(await screen.findByText('Typed with no signal')).toBeVisible();

  const journal = appJournal();
  await journal.loadLogs();
  expect(journal.isDamaged()).toBe(false);
  const kinds = ['questions', 'reviewLogs', 'notebooks', 'marks', 'users'] as const;
  expect(kinds.map((kind) => journal.entries(kind).length)).toEqual([4, 2, 1, 1, 1]);
  expect(journal.entries('questions').filter(({ unsynced }) => unsynced)).toMatchObject([
    { record: { text: 'Typed with no signal' } },
  ]);
});
