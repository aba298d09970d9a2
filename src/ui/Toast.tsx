import { createContext, type ReactNode, use, useCallback, useEffect, useState } from "react";
import { View } from "react-native";
import Animated, { FadeInUp, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "./Icon";
import { layout } from "./layout";
import { Text } from "./Text";
import { createThemedStyles } from "./theme";
import { MOTION, RADII, SHADOWS, SIZES, SPACING } from "./tokens";
import { useAnnouncement } from "./useAnnouncement";

type ToastKind = "success" | "error";
type ShowToast = (message: string, kind?: ToastKind) => void;

const DURATION_MS: Record<ToastKind, number> = { success: 2400, error: 6000 };
/** Lets the screen reader finish moving its focus after a sheet closes. */
const ANNOUNCEMENT_DELAY_MS = 500;

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error("useToast requires a ToastProvider.");
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; kind: ToastKind } | null>(null);
  const showToast = useCallback<ShowToast>((message, kind = "success") => setToast({ message, kind }), []);

  useAnnouncement(toast?.message ?? null, ANNOUNCEMENT_DELAY_MS);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), DURATION_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      <View style={[styles.overlay, { top: top + SIZES.touchTarget + SPACING.lg }]}>
        {toast && (
          <Animated.View
            entering={FadeInUp.duration(MOTION.controlMs)}
            exiting={FadeOut.duration(MOTION.controlMs)}
            style={[layout.row, styles.toast]}
          >
            <Icon name={toast.kind === "error" ? "warning" : "check"} tone="onInverse" size={SIZES.smallIcon} />
            <Text variant="rowTitle" tone="onInverse" style={layout.shrink}>
              {toast.message}
            </Text>
          </Animated.View>
        )}
      </View>
    </ToastContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { position: "absolute", left: SPACING.xl, right: SPACING.xl, alignItems: "center", pointerEvents: "none" },
  toast: {
    maxWidth: "100%",
    paddingHorizontal: SPACING.lg + SPACING.xs,
    paddingVertical: 10,
    borderRadius: RADII.card,
    backgroundColor: colors.inverse,
    boxShadow: SHADOWS.floating,
  },
}));
