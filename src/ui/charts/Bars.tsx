import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from "react-native-reanimated";
import { clampValue } from "@/series/numbers";
import { DISABLED_OPACITY, MOTION, RADII } from "../tokens";

/** An empty bar keeps a stub, which marks its column. */
const MIN_FRACTION = 0.06;

function Bar({ fraction, color, isDimmed }: { fraction: number; color: string; isDimmed: boolean }) {
  const percent = clampValue(fraction, MIN_FRACTION, 1) * 100;
  const shownPercent = useDerivedValue(() => withTiming(percent, { duration: MOTION.controlMs }));
  const heightStyle = useAnimatedStyle(() => ({ height: `${shownPercent.get()}%` }));
  return <Animated.View style={[styles.bar, { backgroundColor: color }, isDimmed && styles.dimmed, heightStyle]} />;
}

export interface BarsProps {
  bars: readonly { fraction: number; color: string }[];
  gap: number;
  /** The other bars are dimmed while one is selected. */
  selectedIndex: number | null;
}

/** Rounded bars in equal columns that fill their parent. */
export function Bars({ bars, gap, selectedIndex }: BarsProps) {
  return (
    <View style={[styles.row, { gap }]}>
      {bars.map((bar, index) => (
        <Bar key={index} {...bar} isDimmed={selectedIndex !== null && selectedIndex !== index} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: "row", alignItems: "flex-end" },
  bar: { flex: 1, borderRadius: RADII.bar },
  dimmed: { opacity: DISABLED_OPACITY },
});
