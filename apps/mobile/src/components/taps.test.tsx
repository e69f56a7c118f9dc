import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { hideToast, shownToast, showToast, showUndoToast } from '../lib/toast';
import { Tappable } from './Tappable';

let now = 0;
beforeEach(() => {
  jest.useFakeTimers();
  now += 10_000;
});
afterEach(hideToast);

function tap(name, after, pageX = 100) {
  const nativeEvent = { pageX, pageY: 100, timestamp: (now += after) };
  fireEvent.press(screen.getByLabelText(name), { nativeEvent });
}

function controls() {
  const pressed = [];
  const control = (name) => (
    <Tappable
      key={name}
      aria-label={name}
      repeats={name === 'Zoom'}
      onPress={() => pressed.push(name)}
    />
  );
  render(<View>{['Save', 'Next', 'Zoom'].map(control)}</View>);
  return pressed;
}

test('the rest of a triple tap is dropped, whatever it lands on and however late it is handled', () => {
  const pressed = controls();
  tap('Save', 0);
  jest.advanceTimersByTime(2000);
  tap('Zoom', 200, 110);
  tap('Next', 200);
  tap('Next', 350);
  expect(pressed).toEqual(['Save', 'Next']);
});

test('quick presses count elsewhere, on a control that repeats, and from a screen reader', () => {
  const pressed = controls();
  tap('Save', 0);
  tap('Next', 100, 144);
  fireEvent.press(screen.getByLabelText('Next'), { nativeEvent: {} });
  tap('Zoom', 100);
  tap('Zoom', 100);
  expect(pressed).toEqual(['Save', 'Next', 'Next', 'Zoom', 'Zoom']);
});

test('a control is off while its action runs, and shows its failure', async () => {
  let fail;
  const save = jest.fn(() => new Promise((_, reject) => (fail = reject)));
  render(<Tappable aria-label="Save" onPress={save} />);
  tap('Save', 0);
  tap('Save', 1000);
  expect(save).toHaveBeenCalledTimes(1);
  await act(async () => fail(new Error('No room')));
  expect(shownToast.get().isProblem).toBe(true);
  expect(screen.getByLabelText('Save')).toBeEnabled();
});

test('an Undo that can no longer work takes away its own toast, and no other', () => {
  const [first, second] = [new AbortController(), new AbortController()];
  showUndoToast('Image 1 removed.', () => {}, first.signal);
  first.abort();
  expect(shownToast.get()).toBeUndefined();
  showUndoToast('Image 2 removed.', () => {}, second.signal);
  showToast('Saved.');
  second.abort();
  expect(shownToast.get().message).toBe('Saved.');
});
