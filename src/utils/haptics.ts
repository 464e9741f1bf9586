import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export type Haptic = 'light' | 'medium';

export function haptic(strength: Haptic): void {
  const style = strength === 'light' ? ImpactFeedbackStyle.Light : ImpactFeedbackStyle.Medium;
  // A phone without a motor refuses, and nothing is lost.
  impactAsync(style).catch(() => undefined);
}
