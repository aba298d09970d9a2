import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from "expo-haptics";
import type { Haptics } from "@/services/types";

export function createHaptics(): Haptics {
  return {
    playTap: () => impactAsync(ImpactFeedbackStyle.Light),
    playWarning: () => notificationAsync(NotificationFeedbackType.Warning),
  };
}
