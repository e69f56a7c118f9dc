import { aQuestion } from '@mistake-journal/shared/testing';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { launchApp } from './launchApp';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const questions = [1, 2, 3, 4].map((n) =>
  aQuestion({ text: `Problem ${n}`, answer: `Solution ${n}` }),
);
const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const previewed = () => screen.getByLabelText('PDF preview').props.source.html;

beforeEach(async () => {
  printAsync.mockReset();
  shareAsync.mockReset();
  printToFileAsync.mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'printed.pdf');
    file.write(html);
    return { uri: file.uri, numberOfPages: 2 };
  });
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
});

test('closing the print dialog is no problem, but a failure is shown', async () => {
  const cancelled = Object.assign(new Error('Printing did not complete'), {
    code: 'ERR_PRINT_INCOMPLETE',
  });
  printAsync.mockRejectedValueOnce(cancelled).mockRejectedValueOnce(new Error('No printer.'));
  await press('Print');
  await waitFor(() =>
    expect(printAsync).toHaveBeenCalledWith({ uri: expect.stringMatching(/\.pdf$/) }),
  );
  await waitFor(() => expect(screen.getByRole('button', { name: 'Print' })).toBeEnabled());
  expect(screen.queryByText(cancelled.message)).toBeNull();
  await press('Print');
  expect(await screen.findByText('No printer.')).toBeVisible();
});
