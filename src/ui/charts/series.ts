import { extent } from "d3-array";
import { getDisplayLevel } from "@/acoustics/soundScale";
import type { FrequencyWeighting } from "@/acoustics/types";
import type { Localizer } from "@/i18n/createLocalizer";
import { ACCELERATION_UNIT, getLevelUnit } from "@/i18n/numberFormatters";
import { GRAPH_POINT_SEC } from "@/series/GraphBuffer";
import { type Axis, createAccelerationAxis, createLevelAxis } from "./axes";

/** The points of a graph with everything needed to draw and label them. */
export interface Series {
  points: readonly number[];
  axis: Axis;
  unit: string;
  formatValue: (value: number) => string;
}

export function createSoundSeries(
  localizer: Localizer,
  levelsDb: readonly number[],
  weighting: FrequencyWeighting,
): Series {
  const points = levelsDb.map(getDisplayLevel);
  return { points, axis: createLevelAxis(points), unit: getLevelUnit(weighting), formatValue: localizer.formatLevel };
}

export function createVibrationSeries(localizer: Localizer, points: readonly number[]): Series {
  const axis = createAccelerationAxis(points);
  return { points, axis, unit: ACCELERATION_UNIT, formatValue: localizer.formatAcceleration };
}

export function getSeriesDurationSec({ points }: Series): number {
  return points.length * GRAPH_POINT_SEC;
}

/** Returns the text that a screen reader speaks for a graph. */
export function describeSeries({ t, formatDuration }: Localizer, series: Series): string {
  const [min, max] = extent(series.points);
  if (min === undefined) return t("common.noValue");
  const { unit, formatValue } = series;
  const duration = formatDuration(getSeriesDurationSec(series));
  return t("graph.summary", { duration, min: formatValue(min), max: formatValue(max), unit });
}
