import { convertAccelerationToDb, getVibrationBand } from "../vibrationScale";

it.each([
  [0.05, "quiet", "moderate"],
  [0.315, "moderate", "loud"],
  [0.5, "loud", "harmful"],
  [1.15, "harmful", "dangerous"],
])("changes the band at %d m/s², from %s to %s", (boundary, below, above) => {
  expect([boundary - 0.001, boundary].map(getVibrationBand)).toEqual([below, above]);
});

it.each([
  [0, 60],
  [0.001, 60],
  [0.01, 80],
  [1, 120],
])("converts %d m/s² to %i dB", (acceleration, expectedDb) => {
  expect(convertAccelerationToDb(acceleration)).toBeCloseTo(expectedDb);
});
