import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';
import format1 from '../../../fixtures/format-1/device.json';
import format2 from '../../../fixtures/format-2/device.json';
import { appJournal, startApp } from './launchApp';
import { press } from './press';

test.each([
  [1, format1, [4, 2, 1, 1, 0, 1]],
  [2, format2, [5, 2, 1, 1, 1, 1]],
])(
  'a journal stored in format %i opens on a phone, with its queue',
  async (_format, device, counts) => {
    await AsyncStorage.clear();
    await AsyncStorage.multiSet(Object.entries(device.values));
    await startApp();
    await press('Continue offline');
    expect(await screen.findByText('Typed with no signal')).toBeVisible();

    const journal = appJournal();
    await journal.loadLogs();
    expect(journal.isDamaged()).toBe(false);
    const kinds = ['questions', 'reviewLogs', 'notebooks', 'marks', 'exams', 'users'] as const;
    expect(kinds.map((kind) => journal.entries(kind).length)).toEqual(counts);
    expect(journal.entries('questions').filter(({ unsynced }) => unsynced)).toMatchObject([
      { record: { text: 'Typed with no signal' } },
    ]);
  },
);
