import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";

export function playCommitHaptic(): void {
  // A device without a vibration motor rejects.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
