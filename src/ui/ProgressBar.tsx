import { View } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from "react-native-reanimated";
import { clampValue } from "@/series/numbers";
import { createThemedStyles, useTheme } from "./theme";
import { MOTION, RADII } from "./tokens";

interface ProgressBarProps {
  label: string;
  /** From 0 to 1; more fills the bar. */
  fraction: number;
  color?: string;
  /** Default: true. */
  isAnimated?: boolean;
}

export function ProgressBar({ label, fraction, color, isAnimated = true }: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = clampValue(fraction, 0, 1) * 100;
  const shownPercent = useDerivedValue(() =>
    isAnimated ? withTiming(percent, { duration: MOTION.controlMs }) : percent,
  );
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ translateX: `${shownPercent.get() - 100}%` }] }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { backgroundColor: color ?? colors.accent }, fillStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 10, overflow: "hidden", borderRadius: RADII.pill, backgroundColor: colors.surfaceVariant },
  fill: { flex: 1, borderRadius: RADII.pill },
}));
