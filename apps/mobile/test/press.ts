// Presses a button as a learner can: once it is there and enabled.
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

export async function press(name: string | RegExp) {
  await waitFor(() => expect(screen.getByRole('button', { name })).toBeEnabled());
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}
