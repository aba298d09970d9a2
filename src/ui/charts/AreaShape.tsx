import { area } from "d3-shape";
import { memo } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";
import { type Axis, getAxisFraction } from "./axes";

const VIEW_HEIGHT = 1000;

interface AreaShapeProps {
  points: readonly number[];
  axis: Pick<Axis, "min" | "max">;
  color: string;
}

/** The filled silhouette of `points`, stretched over its parent. */
export const AreaShape = memo(function AreaShape({ points, axis, color }: AreaShapeProps) {
  // A single point has no width, so it is drawn as a level line.
  const drawnPoints = points.length === 1 ? [...points, ...points] : points;
  const path = area<number>()
    .x((_, index) => index)
    .y0(VIEW_HEIGHT)
    .y1((value) => Math.round(VIEW_HEIGHT * (1 - getAxisFraction(axis, value))))(drawnPoints);
  if (path === null) return null;
  return (
    <Svg
      viewBox={`0 0 ${drawnPoints.length - 1} ${VIEW_HEIGHT}`}
      preserveAspectRatio="none"
      width="100%"
      height="100%"
      style={StyleSheet.absoluteFill}
    >
      <Path d={path} fill={color} />
    </Svg>
  );
});
