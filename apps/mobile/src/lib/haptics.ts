// A light tap of feedback. Devices without a motor simply give none.
import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

export function tapFeedback(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
}
