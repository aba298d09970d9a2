import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView, useKeyboardState } from "react-native-keyboard-controller";
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";
import { goBack } from "./goBack";
import { layout, useBottomInset } from "./layout";
import { Text } from "./Text";
import { createThemedStyles } from "./theme";
import { MOTION, RADII, SPACING } from "./tokens";
import { useScrollReporting } from "./useScrollReporting";

const DISMISS_DISTANCE = 90;
const SLIDE_ANIMATION = { duration: MOTION.sheetMs, easing: Easing.bezier(0.22, 0.9, 0.32, 1) };

interface SheetProps {
  title: string;
  subtitle?: string;
  /** The actions, which stay visible above the keyboard. */
  footer: ReactNode;
  /** Called by a tap outside, a drag down and a screen reader's escape gesture. Default: go back. */
  onDismiss?: () => void;
  /** Set when `children` is a list that scrolls by itself. */
  hasList?: boolean;
  children: ReactNode;
}

/** A bottom sheet that fills a transparent route or modal. */
export function Sheet({ title, subtitle, footer, onDismiss = goBack, hasList, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const scrollReporting = useScrollReporting();
  const bottomInset = useBottomInset();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  const hiddenPercent = useSharedValue(100);
  const dragDistance = useSharedValue(0);
  useEffect(() => hiddenPercent.set(withTiming(0, SLIDE_ANIMATION)), [hiddenPercent]);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${hiddenPercent.get()}%` }, { translateY: dragDistance.get() }],
  }));
  const drag = Gesture.Pan()
    .onUpdate(({ translationY }) => dragDistance.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      dragDistance.set(withTiming(0, SLIDE_ANIMATION));
    });

  return (
    <View style={styles.overlay} aria-modal onAccessibilityEscape={onDismiss}>
      <Pressable role="button" aria-label={t("common.close")} onPress={onDismiss} style={StyleSheet.absoluteFill} />
      <KeyboardAvoidingView behavior="padding" style={[styles.frame, { paddingTop: top + SPACING.sm }]}>
        <Animated.View
          style={[
            styles.sheet,
            hasList && layout.fill,
            { paddingBottom: isKeyboardVisible ? SPACING.sm : bottomInset + SPACING.xs },
            slideStyle,
          ]}
        >
          <GestureDetector gesture={drag}>
            <View style={styles.header} collapsable={false}>
              <View style={styles.handle} />
              <Text variant="sheetTitle" role="heading">
                {title}
              </Text>
              {subtitle !== undefined && !isKeyboardVisible && <Text variant="caption">{subtitle}</Text>}
            </View>
          </GestureDetector>
          {hasList ? (
            children
          ) : (
            <ScrollView {...scrollReporting} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          <View style={styles.footer}>{footer}</View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { flex: 1, backgroundColor: colors.scrim },
  frame: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  header: { paddingHorizontal: SPACING.lg + SPACING.xs, paddingBottom: SPACING.md },
  handle: {
    alignSelf: "center",
    width: 38,
    height: 5,
    marginVertical: 10,
    borderRadius: RADII.pill,
    backgroundColor: colors.outline,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
}));
