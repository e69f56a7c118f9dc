import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { lastFilter } from '../../lib/scanner';
import { CropEditor } from './CropEditor';

const CORNERS = [
  [0.2, 0.2],
  [0.8, 0.2],
  [0.8, 0.8],
  [0.2, 0.8],
];
const mockScanner = {
  find: async () => ({ corners: CORNERS, skew: 0 }),
  render: async () => ({ bytes: Uint8Array.of(1), width: 3, height: 4 }),
};
jest.mock('../../lib/scanner/jobs', () => ({ withScanner: (work) => work(mockScanner) }));
jest.mock('../../features/account/useAccount', () => ({
  useAccount: () => ({ journal: { files: { uri: async () => 'file:///photo.jpg' } } }),
}));

const PHONE = {
  frame: { x: 0, y: 0, width: 352, height: 800 },
  insets: { top: 0, left: 0, right: 0, bottom: 0 },
};
const press = (name) => act(async () => fireEvent.press(screen.getByLabelText(name)));

/** The photo is shown at 300×400, 26 points in from the stage's corner. */
async function openEditor(onUse = jest.fn()) {
  const source = { path: 'a.jpg', name: 'a.jpg', width: 3000, height: 4000 };
  render(
    <SafeAreaProvider initialMetrics={PHONE}>
      <CropEditor source={source} onUse={onUse} onCancel={() => {}} />
    </SafeAreaProvider>,
  );
  const pane = await screen.findByTestId('crop-pane');
  await act(async () =>
    fireEvent(pane, 'layout', { nativeEvent: { layout: { width: 352, height: 452 } } }),
  );
  return onUse;
}

test('a finger and a screen reader move the handles, and the chosen filter is remembered', async () => {
  const onUse = await openEditor();
  await act(async () =>
    fireGestureHandler(getByGestureTestId('crop'), [
      { state: State.BEGAN, x: 90, y: 110 },
      { state: State.ACTIVE, x: 60, y: 70 },
      { state: State.END, x: 60, y: 70 },
    ]),
  );
  await waitFor(() => expect(screen.getByLabelText('Undo')).toBeEnabled());
  await act(async () =>
    fireEvent(screen.getByLabelText('Bottom right corner'), 'accessibilityAction', {
      nativeEvent: { actionName: 'ArrowDown' },
    }),
  );
  await press('B&W');
  await press('Use scan');
  await waitFor(() => expect(onUse).toHaveBeenCalled());
  const [{ corners, filter }] = onUse.mock.lastCall;
  expect([...corners[0], ...corners[2]]).toEqual(
    [0.1, 0.1, 0.8, 0.825].map((value) => expect.closeTo(value, 5)),
  );
  expect([filter, await lastFilter()]).toEqual(['bw', 'bw']);
});

test('a failed save is shown, and the crop is kept for another try', async () => {
  const onUse = await openEditor(jest.fn().mockRejectedValueOnce(new Error('ENOSPC')));
  await press('Rotate');
  await press('Use scan');
  expect(await screen.findByText(/out of storage space/)).toBeOnTheScreen();
  await press('Use scan');
  expect(onUse).toHaveBeenLastCalledWith(
    expect.objectContaining({ corners: CORNERS, rotation: 90 }),
  );
});
