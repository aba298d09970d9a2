import { extent, max, range } from "d3-array";
import { clampValue } from "@/series/numbers";

export interface Axis {
  min: number;
  max: number;
  /** Ascending. */
  ticks: number[];
}

/** Ticks 15 dB apart from 10 dB fall on the band limits 55, 70, 85 and 100. */
const LEVEL_TICK_ORIGIN_DB = 10;
const LEVEL_TICK_STEP_DB = 15;
const MIN_LEVEL_SPAN_DB = 30;
/** Keeps the lowest level visibly above the bottom edge. */
const LEVEL_FLOOR_MARGIN_DB = 3;
const ACCELERATION_TOPS = [0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 50, 100, 200];
/** Room above the highest tick for its label. */
const HEADROOM_FRACTION = 0.16;

function createAxis(min: number, ticks: number[]): Axis {
  const top = ticks.at(-1) ?? min;
  return { min, max: top + (top - min) * HEADROOM_FRACTION, ticks };
}

function snapToLevelTick(levelDb: number, round: (value: number) => number): number {
  return LEVEL_TICK_ORIGIN_DB + round((levelDb - LEVEL_TICK_ORIGIN_DB) / LEVEL_TICK_STEP_DB) * LEVEL_TICK_STEP_DB;
}

export function createLevelAxis(levelsDb: readonly number[]): Axis {
  const [lowest = 40, highest = 40] = extent(levelsDb);
  const top = Math.max(snapToLevelTick(highest, Math.ceil), LEVEL_TICK_ORIGIN_DB + MIN_LEVEL_SPAN_DB);
  const bottom = Math.min(snapToLevelTick(lowest - LEVEL_FLOOR_MARGIN_DB, Math.floor), top - MIN_LEVEL_SPAN_DB);
  return createAxis(bottom, range(bottom + LEVEL_TICK_STEP_DB, top + 1, LEVEL_TICK_STEP_DB));
}

export function createAccelerationAxis(accelerations: readonly number[]): Axis {
  const highest = max(accelerations) ?? 0;
  const top = ACCELERATION_TOPS.find((candidate) => candidate >= highest) ?? Math.ceil(highest);
  return createAxis(0, [top / 2, top]);
}

/** Returns the position of `value` from 0 at the bottom of the axis to 1 at its top. */
export function getAxisFraction(axis: Pick<Axis, "min" | "max">, value: number): number {
  return clampValue((value - axis.min) / (axis.max - axis.min), 0, 1);
}
