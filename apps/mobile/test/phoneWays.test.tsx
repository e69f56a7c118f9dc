// What only a phone has: Android's Back button, the iOS keyboard, and images decoded ahead.
import { aQuestion } from '@mistake-journal/shared/testing';
import { Image } from 'expo-image';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler, Platform, ScrollView, View } from 'react-native';
import { loadAhead, sourceOf } from '../src/lib/imageAhead';
import { launchApp } from './launchApp';
import { press } from './press';

afterEach(() => jest.restoreAllMocks());

test('Android’s Back ends a selection and stays in the Library', async () => {
  const handlers = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
    handlers.unshift(handler);
    return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
  });
  await launchApp({ questions: [aQuestion()] }, '/library');
  const before = handlers.length;
  await press('Select');
  await press('Select all');
  expect(screen.getByRole('heading', { name: '1 selected' })).toBeVisible();
  if (Platform.OS === 'android') act(() => void handlers.some((handler) => handler()));
  else await press('Close');
  expect(screen.getByRole('heading', { name: 'Library' })).toBeVisible();
  expect(screen).toHavePathname('/library');
  expect(handlers).toHaveLength(before);
});

test('on iOS the form scrolls a low field above the keyboard; Android does so itself', async () => {
  await launchApp({}, '/add');
  const field = await screen.findByLabelText('Answer');
  let form = field;
  while (form.type !== ScrollView) form = form.parent;
  // The preset's scroll view has no content view to hand over, and its views no place.
  if (form.props.innerViewRef) form.props.innerViewRef.current = {};
  View.prototype.measureLayout.mockImplementation((_content, told) => told(0, 500, 360, 100));
  const { scrollTo } = form.instance;
  scrollTo.mockClear();
  const resize = (height) =>
    act(() => form.props.onLayout?.({ nativeEvent: { layout: { height } } }));

  resize(700);
  fireEvent(field, 'focus');
  expect(scrollTo).not.toHaveBeenCalled();
  resize(300);
  expect(scrollTo.mock.calls).toEqual(Platform.OS === 'ios' ? [[{ y: 308, animated: true }]] : []);
});

test('an image file that was loaded ahead is shown from its decoded pixels', async () => {
  const decoded = { release: jest.fn() };
  jest.spyOn(Image, 'loadAsync').mockResolvedValue(decoded);
  const uri = 'file:///images/next.jpg';
  const letGo = loadAhead(uri);
  await Promise.resolve();
  expect(sourceOf(uri)).toBe(decoded);
  letGo();
  expect(sourceOf(uri)).toEqual({ uri });
  expect(decoded.release).not.toHaveBeenCalled();
});
