import { act, render, screen, waitFor } from '@testing-library/react-native';
import { HiddenPages } from './HiddenPages';
import { Reader } from './Reader';

const mockFiles = {
  'file:///reader-worker.bin': Buffer.from('the worker'),
  'file:///model.onnx': Buffer.alloc(2_000_000, 'weights'),
  'file:///photo.jpg': Buffer.from('the photo'),
};
jest.mock('./shippedFiles', () => ({ shippedFileUri: async (name) => `file:///${name}` }));
jest.mock('expo-file-system/legacy', () => ({
  readAsStringAsync: async (uri, { position, length }) =>
    mockFiles[uri].toString('base64', position, position + length),
}));

/** What each mounted page was handed. A test plays the worker. */
const mockPages = [];
jest.mock('react-native-webview', () => {
  const { useEffect, useImperativeHandle, useState } = require('react');
  const { View } = require('react-native');
  function WebView({ ref, ...props }) {
    const [page] = useState(() => {
      const say = (data) => props.onMessage({ nativeEvent: { data } });
      const slices = [];
      const joined = () => Buffer.concat(slices.splice(0));
      const made = { props, say, files: {}, requests: [] };
      made.reader = {
        add: (base64) => slices.push(Buffer.from(base64, 'base64')) && say('ready'),
        start: () => (made.worker = joined().toString()),
        deliver: (name) => (made.files[name] = joined()),
        send: (text) => made.requests.push(JSON.parse(text)),
      };
      mockPages.push(made);
      return made;
    });
    useImperativeHandle(ref, () => ({
      injectJavaScript: (script) => new Function('window', script)(page),
    }));
    useEffect(() => void page.say('ready'), [page]);
    return <View testID="page" />;
  }
  return { WebView };
});

const REQUEST = { job: 'readText', args: [{ picture: 'file:///photo.jpg' }] };
const mounted = () => screen.queryAllByTestId('page', { includeHiddenElements: true });
const reply = (page, message) => act(async () => page.say(JSON.stringify(message)));

async function asked(index) {
  await waitFor(() => expect(mockPages[index]?.requests).toEqual([REQUEST]));
  return mockPages[index];
}

beforeEach(() => {
  jest.useFakeTimers();
  mockPages.length = 0;
  render(<HiddenPages />);
});
afterEach(() => act(() => jest.runOnlyPendingTimersAsync()));

test('the page is mounted on first need, gets whole files, and goes when idle', async () => {
  expect(mounted()).toHaveLength(0);
  const reading = new Reader().run(REQUEST);
  const page = await asked(0);
  expect(page.worker).toBe('the worker');

  await reply(page, { wants: 'model.onnx' });
  await reply(page, { wants: 'file:///photo.jpg' });
  await waitFor(() => expect(page.files['file:///photo.jpg']?.toString()).toBe('the photo'));
  expect(page.files['model.onnx'].equals(mockFiles['file:///model.onnx'])).toBe(true);
  await reply(page, { result: { jpeg: { base64: 'AQID' } } });
  expect(await reading).toEqual({ jpeg: Uint8Array.of(1, 2, 3) });

  const mayOpen = (url) => page.props.onShouldStartLoadWithRequest({ url });
  expect([mayOpen('https://localhost/'), mayOpen('https://example.org/')]).toEqual([true, false]);
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(mounted()).toHaveLength(0);
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'after %s a new page is mounted, and gets the job again',
  async (killed) => {
    const reading = new Reader().run(REQUEST);
    const first = await asked(0);
    await act(async () => first.props[killed]());
    const second = await asked(1);
    expect(mounted()).toHaveLength(1);
    await reply(first, { result: 'from the dead page' });
    await reply(second, { result: 'a parabola' });
    expect(await reading).toBe('a parabola');
  },
);

test('a job that kills the page twice fails, and so does one that hangs', async () => {
  const outcome = new Reader().run(REQUEST).catch((error) => error.message);
  const first = await asked(0);
  await act(async () => first.props.onRenderProcessGone());
  await asked(1);
  await act(() => jest.advanceTimersByTimeAsync(200_000));
  expect(await outcome).toBe('The page reader could not run.');
  expect(mounted()).toHaveLength(0);
});
