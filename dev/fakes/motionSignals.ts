import type { Vector3 } from "@/vibration/types";
import { addVectors } from "@/vibration/vector";
import { createRandom } from "./random";
import { getFootstepRiseDb, getFluctuation } from "./soundSignals";

export const GRAVITY = 9.80665;

/** Returns the acceleration in m/s², gravity included. */
export type MotionSignal = (timeSec: number) => Vector3;

/** A phone that lies face up, with `noiseRms` m/s² of sensor noise on each axis. */
export function createRestMotion(noiseRms = 0): MotionSignal {
  const getRandom = createRandom(7);
  // The sum of three uniform numbers from −1 to 1 is nearly Gaussian, with a variance of 1.
  const getNoise = () => noiseRms * (getRandom() + getRandom() + getRandom());
  return () => ({ x: getNoise(), y: getNoise(), z: GRAVITY + getNoise() });
}

/** A vertical sine on a phone that lies face up. */
export function createSineMotion(rms: number, frequencyHz = 5): MotionSignal {
  return (timeSec) => ({ x: 0, y: 0, z: GRAVITY + Math.SQRT2 * rms * Math.sin(2 * Math.PI * frequencyHz * timeSec) });
}

function createShaking(getRms: (timeSec: number) => number): MotionSignal {
  const getRest = createRestMotion(0.012);
  return (timeSec) => {
    const shake = Math.SQRT2 * getRms(timeSec) * Math.sin(2 * Math.PI * 13 * timeSec);
    return addVectors(getRest(timeSec), { x: 0.6 * shake, y: 0, z: 0.8 * shake });
  };
}

export function createMachineMotion(rms: number): MotionSignal {
  return createShaking((timeSec) => rms * (1 + 0.35 * getFluctuation(timeSec)));
}

export function createFootstepsMotion(): MotionSignal {
  return createShaking((timeSec) => 0.01 * 10 ** (getFootstepRiseDb(timeSec) / 20));
}

/** A phone held at about 45°, with a tremor. */
export function createHandheldMotion(): MotionSignal {
  return (timeSec) => {
    const tilt = 0.8 + 0.06 * getFluctuation(2 * timeSec);
    return { x: 0.25 * Math.sin(2 * Math.PI * 8 * timeSec), y: GRAVITY * Math.sin(tilt), z: GRAVITY * Math.cos(tilt) };
  };
}
