import type { Measurement } from "./measurementSchema";

export function omitMeasurements(measurements: readonly Measurement[], excludedIds: readonly string[]): Measurement[] {
  const excluded = new Set(excludedIds);
  return measurements.filter(({ id }) => !excluded.has(id));
}
