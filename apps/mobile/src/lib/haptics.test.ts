import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { tapFeedback } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

test('feedback is a light tap, and a device with no motor is no error', async () => {
  impactAsync.mockRejectedValue(new Error('Haptics are not available'));
  tapFeedback();
  expect(impactAsync).toHaveBeenCalledWith(ImpactFeedbackStyle.Light);
});
