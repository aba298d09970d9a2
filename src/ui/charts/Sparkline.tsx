import { extent } from "d3-array";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { RADII } from "../tokens";
import { AreaShape } from "./AreaShape";

/** The smallest range drawn, relative to the highest point, so that a steady level looks steady. */
const MIN_SPAN_FRACTION = 0.3;

interface SparklineProps {
  points: readonly number[];
  color: string;
  style?: StyleProp<ViewStyle>;
}

export function Sparkline({ points, color, style }: SparklineProps) {
  const [lowest = 0, highest = 0] = extent(points);
  const span = Math.max(1.25 * (highest - lowest), highest * MIN_SPAN_FRACTION, Number.EPSILON);
  return (
    <View aria-hidden style={[styles.sparkline, style]}>
      <AreaShape points={points} axis={{ min: highest - span, max: highest + 0.1 * span }} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  sparkline: {
    width: 48,
    height: 24,
    overflow: "hidden",
    borderBottomLeftRadius: RADII.bar,
    borderBottomRightRadius: RADII.bar,
  },
});
