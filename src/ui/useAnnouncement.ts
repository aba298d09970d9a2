import { useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a screen reader speak `message` once it has stayed the same for `delayMs`, unless it was the last one spoken. */
export function useAnnouncement(message: string | null, delayMs = 0): void {
  const lastMessage = useRef<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => {
      if (message !== null && message !== lastMessage.current) AccessibilityInfo.announceForAccessibility(message);
      lastMessage.current = message;
    }, delayMs);
    return () => clearTimeout(timer);
  }, [message, delayMs]);
}
