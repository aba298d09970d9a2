export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function roundTo(value: number, fractionDigits: number): number {
  const scale = 10 ** fractionDigits;
  // Adding 0 turns −0 into 0.
  return Math.round(value * scale) / scale + 0;
}

export function convertPowerToDb(power: number): number {
  return 10 * Math.log10(power);
}

export function convertDbToPower(levelDb: number): number {
  return 10 ** (levelDb / 10);
}
