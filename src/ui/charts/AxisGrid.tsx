import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { layout } from "../layout";
import { Text } from "../Text";
import { type BandColors, SPACING } from "../tokens";
import { useLayoutSize } from "../useLayoutSize";
import { type Axis, getAxisFraction } from "./axes";
import { LabelBacking } from "./LabelBacking";

const MIN_TICK_SPACING = 26;
const LABEL_HEIGHT = 16;

interface AxisGridProps {
  axis: Axis;
  band: BandColors;
  formatTick: (tick: number) => string;
}

/** Dashed lines with their values, over a graph. */
export function AxisGrid({ axis, band, formatTick }: AxisGridProps) {
  const [size, handleLayout] = useLayoutSize();
  const stride = size ? Math.ceil((MIN_TICK_SPACING * (axis.ticks.length + 0.5)) / Math.max(1, size.height)) : 1;
  const ticks = axis.ticks.filter((_, index) => (axis.ticks.length - 1 - index) % stride === 0);
  return (
    <View aria-hidden onLayout={handleLayout} style={[StyleSheet.absoluteFill, layout.ignoreTouches]}>
      {ticks.map((tick) => (
        <View key={tick} style={[styles.tick, { bottom: `${getAxisFraction(axis, tick) * 100}%` }]}>
          <Svg width="100%" height={2} style={styles.line}>
            <Line x1={0} x2="100%" y1={1} y2={1} stroke={band.text} strokeOpacity={0.22} strokeDasharray="2 5" />
          </Svg>
          <LabelBacking band={band} style={styles.label}>
            <Text variant="axis" color={band.text} allowFontScaling={false}>
              {formatTick(tick)}
            </Text>
          </LabelBacking>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tick: { position: "absolute", left: 0, right: 0, height: LABEL_HEIGHT, marginBottom: -LABEL_HEIGHT / 2 },
  line: { position: "absolute", top: LABEL_HEIGHT / 2 - 1 },
  label: {
    alignSelf: "flex-start",
    justifyContent: "center",
    height: LABEL_HEIGHT,
    marginLeft: SPACING.md,
  },
});
