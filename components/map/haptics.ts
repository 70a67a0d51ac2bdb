import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playSelectionHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Medium);
}

export function playDropHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light);
}
