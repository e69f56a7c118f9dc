import { aQuestion } from '@mistake-journal/shared/testing';
import { fireEvent, screen } from 'expo-router/testing-library';
import { launchApp } from './launchApp';

test('check 1, empty start: a new account sees the empty message and the Add button', async () => {
  await launchApp();
  expect(screen.getByText('Nothing due — add a question')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add' })).toBeVisible();
});

test('a suggested question opens with its answer hidden until it is asked for', async () => {
  await launchApp({ questions: [aQuestion({ text: 'Solve 2x = 6', answer: 'x = 3' })] });
  expect(screen.getByText('1 due')).toBeVisible();
  fireEvent.press(screen.getByText('Solve 2x = 6'));
  const reveal = await screen.findByRole('button', { name: 'Show answer' });
  expect(screen.queryByText('x = 3')).toBeNull();
  fireEvent.press(reveal);
  expect(screen.getByText('x = 3')).toBeVisible();
});
