import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

export function playHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}
