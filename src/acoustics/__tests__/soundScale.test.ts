import { getComparisonKey, getDisplayLevel, getSoundBand, isOutsideReliableRange } from "../soundScale";

it.each([
  [55, "quiet", "moderate"],
  [70, "moderate", "loud"],
  [85, "loud", "harmful"],
  [100, "harmful", "dangerous"],
])("changes the band where the display reaches %i dB, from %s to %s", (boundaryDb, below, above) => {
  expect([boundaryDb - 0.06, boundaryDb - 0.04].map(getSoundBand)).toEqual([below, above]);
});

it.each([
  [30, "belowWhisper", "whisper"],
  [50, "whisper", "rain"],
  [60, "rain", "conversation"],
  [70, "conversation", "vacuumCleaner"],
  [85, "vacuumCleaner", "heavyTraffic"],
  [90, "heavyTraffic", "lawnmower"],
  [100, "lawnmower", "motorbike"],
  [110, "motorbike", "concert"],
  [120, "concert", "siren"],
])("changes the comparison where the display reaches %i dB, from %s to %s", (boundaryDb, below, above) => {
  expect([boundaryDb - 0.06, boundaryDb - 0.04].map(getComparisonKey)).toEqual([below, above]);
});

it.each([
  [-Infinity, 20],
  [15, 20],
  [62.34, 62.3],
  [62.36, 62.4],
  [135, 130],
])("displays %d dB as %d", (levelDb, expectedDb) => {
  expect(getDisplayLevel(levelDb)).toBe(expectedDb);
});

it.each([
  [29.9, true],
  [30, false],
  [110, false],
  [110.1, true],
])("flags %d dB as outside the reliable range: %s", (levelDb, expected) => {
  expect(isOutsideReliableRange(levelDb)).toBe(expected);
});
