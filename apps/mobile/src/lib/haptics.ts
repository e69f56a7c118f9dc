// A light tap of feedback. Devices without a motor simply give none.
import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { logged } from './log';

export function tapFeedback(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(logged('Haptics failed'));
}
