import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

export function playLightHaptic() {
  void impactAsync(ImpactFeedbackStyle.Light);
}
