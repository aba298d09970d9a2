import { type ReactNode, useCallback, useEffect } from "react";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSession } from "@/session/hooks";
import { layout } from "@/ui/layout";
import { ScrollListenerContext } from "@/ui/useScrollReporting";

/** Shorter than the period that one jolt discards. */
const TYPING_JOLT_INTERVAL_MS = 250;

/** Keeps the shaking from touches, scrolling and typing out of the vibration readings. */
export function JoltDetector({ children }: { children: ReactNode }) {
  const { vibrationInput } = useSession();
  const discardJolt = useCallback(() => vibrationInput.discardJolt(), [vibrationInput]);

  // The app receives no touch events from the keyboard, so all the time that it is open counts as a jolt.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  useEffect(() => {
    if (!isKeyboardVisible) return;
    const timer = setInterval(discardJolt, TYPING_JOLT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isKeyboardVisible, discardJolt]);

  return (
    <View
      style={layout.fill}
      onTouchStart={discardJolt}
      onTouchMove={discardJolt}
      onTouchEnd={discardJolt}
      onTouchCancel={discardJolt}
    >
      <ScrollListenerContext value={discardJolt}>{children}</ScrollListenerContext>
    </View>
  );
}
