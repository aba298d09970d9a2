import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SIZES, SPACING } from "./tokens";

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  /** A label and its value, which move onto two lines when they do not fit. */
  spread: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.md,
  },
  stack: { gap: SPACING.md },
  tightStack: { gap: SPACING.sm },
  centered: { alignItems: "center", justifyContent: "center" },
  centeredText: { textAlign: "center" },
  ignoreTouches: { pointerEvents: "none" },
});

/** Returns the distance that keeps a control clear of the home indicator or the navigation bar. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.md);
}

/** Returns the height at the bottom of a tab screen that the floating tab bar covers. */
export function useTabBarInset(): number {
  return useBottomInset() + SIZES.tabBar + SPACING.sm;
}

/** Returns true for a window, such as 360×640, on which the Meter must tighten its spacing to fit. */
export function isCompactHeight(windowHeight: number): boolean {
  return windowHeight < 720;
}
