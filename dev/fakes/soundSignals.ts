import { createRandom } from "./random";

// Under Jest every use of a global is a slow lookup, and these run for each sample.
const { sin, exp, sqrt, floor, max, PI } = Math;

/** Returns the sound pressure of one sample, in units whose mean square of 1 is 0 dB. */
export type SoundSignal = (timeSec: number, sampleRate: number) => number;

export const DIGITAL_SILENCE: SoundSignal = () => 0;

/** At the default 1 kHz, the level is the same in dB(A), dB(C) and dB(Z). */
export function createTone(levelDb: number, frequencyHz = 1000): SoundSignal {
  const amplitude = sqrt(2) * 10 ** (levelDb / 20);
  return (timeSec) => amplitude * sin(2 * PI * frequencyHz * timeSec);
}

export function mixSounds(first: SoundSignal, second: SoundSignal): SoundSignal {
  return (timeSec, sampleRate) => first(timeSec, sampleRate) + second(timeSec, sampleRate);
}

const NOISE_CUTOFF_HZ = 300;
/** How much lower the filtered noise reads in dB(A) than in dB(Z). */
const NOISE_A_WEIGHTING_LOSS_DB = 4.6;
const ENVELOPE_STEPS_PER_SEC = 200;

/** Low-passed noise whose level in dB(A) follows `getLevelDb` to within about 1 dB. */
function createNoise(getLevelDb: (timeSec: number) => number): SoundSignal {
  const getRandom = createRandom();
  let filtered = 0;
  let envelopeStep = -1;
  let weight = 0;
  let gain = 0;
  return (timeSec, sampleRate) => {
    const step = floor(timeSec * ENVELOPE_STEPS_PER_SEC);
    if (step !== envelopeStep) {
      envelopeStep = step;
      weight = 1 - exp((-2 * PI * NOISE_CUTOFF_HZ) / sampleRate);
      gain = sqrt((3 * (2 - weight)) / weight) * 10 ** ((getLevelDb(timeSec) + NOISE_A_WEIGHTING_LOSS_DB) / 20);
    }
    filtered += weight * (getRandom() - filtered);
    return gain * filtered;
  };
}

/** An irregular fluctuation from −1 to 1. */
export function getFluctuation(timeSec: number): number {
  return 0.45 * sin(0.37 * timeSec) + 0.3 * sin(1.13 * timeSec + 1) + 0.25 * sin(2.9 * timeSec + 2);
}

/** Returns the rise in dB from a thud every few seconds. */
export function getFootstepRiseDb(timeSec: number): number {
  const stepPosition = (timeSec + 0.7 * sin(0.5 * timeSec)) / 3.7;
  const stepIndex = floor(stepPosition);
  return max(0, 23 + 7 * sin(2.4 * stepIndex) - 90 * (stepPosition - stepIndex));
}

export function createStreetSound(levelDb: number): SoundSignal {
  return createNoise((timeSec) => levelDb + 3.5 * getFluctuation(timeSec));
}

export function createFootstepsSound(backgroundDb: number): SoundSignal {
  return createNoise((timeSec) => backgroundDb + 1.5 * getFluctuation(timeSec) + getFootstepRiseDb(timeSec));
}

/** A bedroom at 31 dB(A), with 20 s of footsteps at uneven intervals of a few minutes. */
export function createNightSound(): SoundSignal {
  return createNoise((timeSec) => {
    const isWalking = (timeSec + 70 * sin(timeSec / 170)) % 240 > 220;
    return (
      31 + getFluctuation(timeSec) + (isWalking ? getFootstepRiseDb(timeSec) * (0.9 + 0.3 * sin(timeSec / 100)) : 0)
    );
  });
}
