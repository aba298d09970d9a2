import type { FrequencyWeighting } from "./types";

/** Pole frequencies of IEC 61672-1:2013, Annex E. */
const LOW_POLE_HZ = 20.598997;
const LOWER_MID_POLE_HZ = 107.65265;
const UPPER_MID_POLE_HZ = 737.86223;
const HIGH_POLE_HZ = 12194.217;

const REFERENCE_FREQUENCY_HZ = 1000;
const MATCH_FREQUENCY_HZ = 14500;
/** Keeps the match frequency below Nyquist at the low rates that Android can fall back to. */
const MAX_MATCH_FREQUENCY_RATIO = 0.33;

/**
 * Four first-order high-pass sections `(1 − z⁻¹) / (1 − (1 − k)·z⁻¹)`, two of them at the low pole, then the low-pass
 * `(1 + lowPassZero·z⁻¹) / (1 − lowPassPole·z⁻¹)²`. A section whose coefficients are 0 passes its input unchanged.
 */
export interface WeightingFilter {
  lowK: number;
  lowerMidK: number;
  upperMidK: number;
  lowPassPole: number;
  lowPassZero: number;
  /** The factor on the squared output that gives 0 dB at 1 kHz. */
  powerGain: number;
}

/** Returns |1 + coefficient·z⁻¹|² at `frequencyHz`. */
function getPowerResponse(coefficient: number, frequencyHz: number, sampleRate: number): number {
  return 1 + coefficient ** 2 + 2 * coefficient * Math.cos((2 * Math.PI * frequencyHz) / sampleRate);
}

/** Returns `k` of a high-pass section by the bilinear transform. */
function getHighPassK(poleHz: number, sampleRate: number): number {
  const halfAngle = (Math.PI * poleHz) / sampleRate;
  return (2 * halfAngle) / (1 + halfAngle);
}

/**
 * The bilinear transform is 6 to 9 dB low at 16 kHz for the high pole. This maps the pole exactly instead, and solves
 * for the zero that gives the analog magnitude at the match frequency.
 */
function designLowPass(sampleRate: number): Pick<WeightingFilter, "lowPassPole" | "lowPassZero"> {
  const lowPassPole = Math.exp((-2 * Math.PI * HIGH_POLE_HZ) / sampleRate);
  const matchHz = Math.min(MATCH_FREQUENCY_HZ, MAX_MATCH_FREQUENCY_RATIO * sampleRate);
  const analogPower = (1 + (matchHz / HIGH_POLE_HZ) ** 2) ** -2;
  const polePower = (getPowerResponse(-lowPassPole, matchHz, sampleRate) / (1 - lowPassPole) ** 2) ** -2;
  // The zero must supply `zeroPower` relative to DC: (1 + b² + 2b·cos ω) / (1 + b)² = zeroPower, a quadratic in b.
  const zeroPower = analogPower / polePower;
  const halfSumOfRoots = (zeroPower - Math.cos((2 * Math.PI * matchHz) / sampleRate)) / (1 - zeroPower);
  return { lowPassPole, lowPassZero: halfSumOfRoots - Math.sqrt(halfSumOfRoots ** 2 - 1) };
}

export function designWeightingFilter(weighting: FrequencyWeighting, sampleRate: number): WeightingFilter {
  if (weighting === "Z") return { lowK: 0, lowerMidK: 0, upperMidK: 0, lowPassPole: 0, lowPassZero: 0, powerGain: 1 };

  const lowK = getHighPassK(LOW_POLE_HZ, sampleRate);
  const lowerMidK = weighting === "A" ? getHighPassK(LOWER_MID_POLE_HZ, sampleRate) : 0;
  const upperMidK = weighting === "A" ? getHighPassK(UPPER_MID_POLE_HZ, sampleRate) : 0;
  const { lowPassPole, lowPassZero } = designLowPass(sampleRate);

  const getReferenceResponse = (coefficient: number) =>
    getPowerResponse(coefficient, REFERENCE_FREQUENCY_HZ, sampleRate);
  const referencePower = [lowK, lowK, lowerMidK, upperMidK].reduce(
    (power, k) => (power * getReferenceResponse(-1)) / getReferenceResponse(k - 1),
    getReferenceResponse(lowPassZero) / getReferenceResponse(-lowPassPole) ** 2,
  );
  return { lowK, lowerMidK, upperMidK, lowPassPole, lowPassZero, powerGain: 1 / referencePower };
}
