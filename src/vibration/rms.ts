import type { Vector3, VibrationFrame } from "./types";
import { addVectors, mapAxes, ZERO_VECTOR } from "./vector";

type EnergySpan = Pick<VibrationFrame, "durationSec" | "energy">;

export function sumSpans(spans: readonly EnergySpan[]): EnergySpan {
  return spans.reduce(
    (sum, span) => ({ durationSec: sum.durationSec + span.durationSec, energy: addVectors(sum.energy, span.energy) }),
    { durationSec: 0, energy: ZERO_VECTOR },
  );
}

export function getAxisRms({ durationSec, energy }: EnergySpan): Vector3 {
  return mapAxes(energy, (axisEnergy) => Math.sqrt(axisEnergy / durationSec));
}

/** Returns the RMS of the vector, with each axis's self-noise subtracted in power and floored at 0. */
export function getVectorRms({ durationSec, energy }: EnergySpan, selfNoise: Vector3): number {
  const getAxisPower = (axis: keyof Vector3) => Math.max(0, energy[axis] / durationSec - selfNoise[axis] ** 2);
  return Math.sqrt(getAxisPower("x") + getAxisPower("y") + getAxisPower("z"));
}
