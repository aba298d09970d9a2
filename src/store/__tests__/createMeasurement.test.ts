import { createMeasurement, type MeasurementInput } from "../createMeasurement";
import { measurementSchema } from "../measurementSchema";

const CONTEXT: MeasurementInput = {
  id: "a",
  source: "meter",
  startedAt: "2027-01-10T12:28:00.000+00:00",
  createdAt: "2027-01-10T12:30:00.000+00:00",
  freqWeighting: "A",
  timeWeighting: "fast",
  calibrationOffset: 0,
  baselineDb: 117,
  sound: null,
  vibration: null,
};

function createSound(levelDb: number): MeasurementInput["sound"] {
  const levels = { leq: levelDb, max: levelDb, min: levelDb, peak: levelDb, l10: levelDb, l50: levelDb, l90: levelDb };
  return { statistics: { durationSec: 120, isOverloaded: false, ...levels }, graph: [levelDb], background: levelDb };
}

function createVibration(rms: number): MeasurementInput["vibration"] {
  return { statistics: { durationSec: 118, rms, max: rms, peak: rms, background: rms }, graph: [rms], background: rms };
}

it.each([
  [62.449, 62.4, "moderate"],
  [84.96, 85, "harmful"],
  [-Infinity, 20, "quiet"],
  [141, 130, "dangerous"],
])("stores %d dB as %d dB in the band %s", (levelDb, expectedDb, levelBand) => {
  expect(createMeasurement({ ...CONTEXT, sound: createSound(levelDb) })).toMatchObject({
    soundLeq: expectedDb,
    soundMin: expectedDb,
    backgroundDb: expectedDb,
    graph: [expectedDb],
    levelBand,
  });
});

it.each([
  [0, 0, 60, "quiet"],
  [0.49996, 0.5, 114, "harmful"],
  [1, 1, 120, "harmful"],
])("stores %d m/s² as %d m/s² and %d dB in the band %s", (rms, vibRms, vibDb, levelBand) => {
  const measurement = createMeasurement({ ...CONTEXT, vibration: createVibration(rms) });

  expect(measurement).toMatchObject({ vibRms, vibDb, levelBand, graph: [vibRms] });
});

it.each([
  [40, 0.6, "harmful"],
  [105, 0.01, "dangerous"],
])("gives %d dB with %d m/s² both graphs and the worse band, %s", (levelDb, rms, levelBand) => {
  const measurement = createMeasurement({ ...CONTEXT, sound: createSound(levelDb), vibration: createVibration(rms) });

  expect(measurement).toMatchObject({ levelBand, graph: [levelDb], vibGraph: [rms] });
});

it.each([
  ["sound", { sound: createSound(-Infinity) }],
  ["vibration", { vibration: createVibration(0) }],
  ["both", { sound: createSound(60), vibration: createVibration(0.2) }],
])("creates a record in mode %s that reads back unchanged", (mode, results) => {
  const measurement = createMeasurement({ ...CONTEXT, ...results });

  expect(measurementSchema.parse(JSON.parse(JSON.stringify(measurement)))).toEqual({ ...measurement, mode });
});

it("throws without a result of either sensor", () => {
  expect(() => createMeasurement(CONTEXT)).toThrow("neither a sound nor a vibration result");
});
