import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useBottomInset } from "./layout";
import { createThemedStyles } from "./theme";
import { SPACING } from "./tokens";

interface ScreenProps {
  /** The main actions, fixed below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The canvas of a screen, clear of the status bar. */
export function Screen({ footer, children }: ScreenProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      {children}
      {footer && <View style={[styles.footer, { paddingBottom: bottomInset + SPACING.xs }]}>{footer}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
}));
