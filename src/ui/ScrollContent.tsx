import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useTabBarInset } from "./layout";
import { SPACING } from "./tokens";
import { useScrollReporting } from "./useScrollReporting";

/** Leaves room under a focused field for its error message. */
const KEYBOARD_MARGIN = 72;

/** The scrolling body of a `Screen`. */
export function ScrollContent({ isUnderTabBar, children }: { isUnderTabBar?: boolean; children: ReactNode }) {
  const scrollReporting = useScrollReporting();
  const tabBarInset = useTabBarInset();
  return (
    <KeyboardAwareScrollView
      {...scrollReporting}
      bottomOffset={KEYBOARD_MARGIN}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: SPACING.lg + (isUnderTabBar ? tabBarInset : 0) }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg } });
