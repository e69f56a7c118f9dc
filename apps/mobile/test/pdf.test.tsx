import { aQuestion } from '@mistake-journal/shared/testing';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { DraftStore } from '../src/features/drafts/DraftStore';
import { readSheets } from '../src/features/sheets/sheets';
import { appJournal, launchApp } from './launchApp';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'CA' }] }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const questions = [1, 2, 3, 4].map((n) =>
  aQuestion({ text: `Problem ${n}`, answer: `Solution ${n}` }),
);
const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const preview = () => screen.getByLabelText('PDF preview');
const previewed = () => preview().props.source.html;

beforeEach(async () => {
  printAsync.mockReset();
  shareAsync.mockReset();
  // As in Expo Go on Android, the app can neither move nor read the printed file.
  printToFileAsync.mockImplementation(async ({ html, base64 }) => ({
    uri: 'file:///outside/Print/printed.pdf',
    base64: base64 ? Buffer.from(html).toString('base64') : undefined,
  }));
  await launchApp({ questions }, '/library');
  await press('Select');
  await press('Select all');
  await press('Export PDF');
  const layout = { width: 360, height: 400 };
  fireEvent(await screen.findByTestId('pdf-frame'), 'layout', { nativeEvent: { layout } });
});

test('check 12, PDF export: the preview has four answers, and the Share sheet opens with its file', async () => {
  await press('Include answers', 'switch');
  await waitFor(() => expect(previewed().match(/Solution \d/g)).toHaveLength(4));
  expect(previewed().match(/Problem \d/g)).toHaveLength(4);

  await press('Share');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  const [uri, options] = shareAsync.mock.calls[0];
  expect(decodeURI(uri)).toMatch(/\/Mistake Journal \d{4}-\d\d-\d\d\.pdf$/);
  expect(await new File(uri).text()).toBe(previewed());
  expect(options).toMatchObject({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ width: 612, height: 792 });
  expect(await readSheets(new DraftStore(appJournal()))).toMatchObject([{ rows: { length: 4 } }]);
});

test('closing the print dialog is no problem, but a failure is shown', async () => {
  const cancelled = Object.assign(new Error('Printing did not complete'), {
    code: 'ERR_PRINT_INCOMPLETE',
  });
  printAsync.mockRejectedValueOnce(cancelled).mockRejectedValueOnce(new Error('No printer.'));
  await screen.findByLabelText('PDF preview');
  await press('Print');
  await waitFor(() =>
    expect(printAsync).toHaveBeenCalledWith({ uri: expect.stringMatching(/\.pdf$/) }),
  );
  await waitFor(() => expect(screen.getByRole('button', { name: 'Print' })).toBeEnabled());
  expect(screen.queryByText(cancelled.message)).toBeNull();
  expect(await readSheets(new DraftStore(appJournal()))).toEqual([]);
  await press('Print');
  expect(await screen.findByText('No printer.')).toBeVisible();
});

test('a preview whose renderer is killed is drawn again, but not for ever', async () => {
  const killed = Platform.OS === 'ios' ? 'contentProcessDidTerminate' : 'renderProcessGone';
  for (let kills = 0; kills < 3; kills += 1) {
    const before = await screen.findByLabelText('PDF preview');
    expect(previewed()).toContain('Problem 4');
    fireEvent(before, killed);
    expect(screen.queryByLabelText('PDF preview') === before).toBe(false);
  }
  await press('Show the preview');
  expect(previewed()).toContain('Problem 4');
});
