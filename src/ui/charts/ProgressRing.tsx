import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { layout } from "../layout";
import { useTheme } from "../theme";

const SIZE = 124;
const STROKE_WIDTH = 12;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

interface ProgressRingProps {
  /** From 0 to 1; more closes the ring. */
  fraction: number;
  color: string;
  children: ReactNode;
}

export function ProgressRing({ fraction, color, children }: ProgressRingProps) {
  const { colors } = useTheme();
  const circle = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: "none" };
  return (
    <View style={[layout.centered, styles.ring]}>
      <View style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...circle} stroke={colors.surfaceVariant} />
          {fraction > 0 && (
            <Circle
              {...circle}
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={[Math.min(1, fraction) * CIRCUMFERENCE, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE },
  startAtTop: { transform: [{ rotate: "-90deg" }] },
});
