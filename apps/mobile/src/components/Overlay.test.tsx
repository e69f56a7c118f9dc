import { render, screen } from '@testing-library/react-native';
import { Modal, Platform, Text, View } from 'react-native';
import { Overlay } from './Overlay';

jest.mock('react-native-reanimated', () => ({ useReducedMotion: () => false }));
jest.mock('./Screen', () => ({ TabBarSpace: require('react').createContext(0) }));
jest.mock('./Toasts', () => ({ Toasts: () => null }));

const layer = (name, inner?) => (
  <Overlay key={name} label={name} onClose={() => {}}>
    <Text>{name}</Text>
    {inner}
  </Overlay>
);
const modals = () => screen.UNSAFE_queryAllByType(Modal).length;
const isIos = Platform.OS === 'ios';

test('iOS is never asked to show two modals, or to swap one for another', () => {
  render(layer('Covers'), { wrapper: View });
  screen.rerender(layer('Covers', layer('Discard')));
  expect(screen.getByText('Discard')).toBeTruthy();
  expect(modals()).toBe(isIos ? 1 : 2);

  screen.rerender(layer('Crop'));
  expect(screen.getByText('Crop')).toBeTruthy();
  expect(modals()).toBe(isIos ? 0 : 1);

  screen.rerender(<Text>Nothing open</Text>);
  screen.rerender(layer('Menu'));
  expect(modals()).toBe(1);
});
