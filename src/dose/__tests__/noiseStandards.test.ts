import { expectWithin } from "@dev/testing/expectWithin";
import { getPermittedSec, NOISE_STANDARDS } from "../noiseStandards";

it.each([
  [80, 91440, 60],
  [85, 28800, 1],
  [88, 14400, 1],
  [90, 9060, 60],
  [94, 3600, 1],
  [95, 2857, 1],
  [100, 900, 1],
  [110, 89, 1],
  [120, 9, 1],
])("permits %i dB(A) for %i s, as in NIOSH 98-126, Table 1-1", (levelDba, expectedSec, resolutionSec) => {
  expectWithin(getPermittedSec(NOISE_STANDARDS.NIOSH, levelDba), expectedSec, resolutionSec / 2);
});

it.each([
  [90, 8],
  [92, 6.1],
  [94, 4.6],
  [95, 4],
  [100, 2],
  [105, 1],
  [110, 0.5],
  [115, 0.25],
])("permits %i dB(A) for %d h, as in 29 CFR 1910.95, Table G-16a", (levelDba, expectedHours) => {
  expect(getPermittedSec(NOISE_STANDARDS.OSHA, levelDba) / 3600).toBeCloseTo(expectedHours, 1);
});

it.each([
  ["NIOSH", 79.9],
  ["OSHA", 89.9],
] as const)("sets no %s limit at %d dB(A)", (standard, levelDba) => {
  expect(getPermittedSec(NOISE_STANDARDS[standard], levelDba)).toBe(Infinity);
});
