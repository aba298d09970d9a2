import { convertDbToPower, convertPowerToDb } from "@/series/numbers";

/** Nominal centre frequencies of IEC 61260-1. */
export const NOMINAL_FREQUENCIES_HZ = [
  25, 31.5, 40, 50, 63, 80, 100, 125, 160, 200, 250, 315, 400, 500, 630, 800, 1000, 1250, 1600, 2000, 2500, 3150, 4000,
  5000, 6300, 8000, 10000,
] as const;

const KILOHERTZ_BAND_INDEX = NOMINAL_FREQUENCIES_HZ.indexOf(1000);

/** Returns the exact base-10 lower edge of a band, which is also the upper edge of the band before it. */
export function getLowerEdgeHz(bandIndex: number): number {
  return 1000 * 10 ** ((bandIndex - KILOHERTZ_BAND_INDEX - 0.5) / 10);
}

/** Returns each band's energy mean over `spectra`, in dB. */
export function averageSpectra(spectra: readonly number[][]): number[] {
  return NOMINAL_FREQUENCIES_HZ.map((_, bandIndex) => {
    const power = spectra.reduce((sum, levelsDb) => sum + convertDbToPower(levelsDb[bandIndex] ?? -Infinity), 0);
    return convertPowerToDb(power / spectra.length);
  });
}

/** Highest first. */
const CHARACTERS = [
  { minHz: 5000, key: "hiss" },
  { minHz: 1600, key: "highTone" },
  { minHz: 250, key: "voices" },
  { minHz: 100, key: "drone" },
  { minHz: 50, key: "deepHum" },
] as const;

type SoundCharacterKey = (typeof CHARACTERS)[number]["key"] | "rumble";

/** Returns the key of a plain description of sound at `frequencyHz`. */
export function getSoundCharacterKey(frequencyHz: number): SoundCharacterKey {
  return CHARACTERS.find(({ minHz }) => frequencyHz >= minHz)?.key ?? "rumble";
}
