import { setStringAsync } from 'expo-clipboard';
import { screen } from 'expo-router/testing-library';
import { log } from '../src/lib/log';
import { launchApp } from './launchApp';
import { press } from './press';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

test('Settings copies the latest errors, without the words that they quote', async () => {
  log.warn('The oldest');
  for (let count = 0; count < 199; count += 1) log.warn('A later one');
  const quoting = Object.assign(new TypeError('“Solve 3x + 4”'), { code: 'ENOSPC', status: 507 });
  log.warn('A save failed', quoting);
  log.warn('A second failed', { name: 'Solve 3x + 4' });

  await launchApp({}, '/settings');
  await press(/Copy diagnostics/);
  expect(await screen.findByText('Diagnostics copied.')).toBeOnTheScreen();

  const [[copied]] = setStringAsync.mock.calls;
  expect(copied).toContain('A save failed · TypeError · ENOSPC · 507');
  expect(copied).not.toMatch(/Solve|The oldest/);
});
