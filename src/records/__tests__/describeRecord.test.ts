import { englishLocalizer } from "@dev/samples/englishLocalizer";
import { createBothRecord, createSoundRecord, createVibrationRecord } from "@dev/testing/recordFixtures";
import { describeGraphPeriod, getKeyQuantity, getMainSeries, getRecordTitle } from "../describeRecord";

it.each([
  ["62.5", "dB(C)", createSoundRecord({ freqWeighting: "C" })],
  ["≥62.5", "dB(A)", createSoundRecord({ overloaded: true })],
  ["0.20", "m/s²", createVibrationRecord()],
  ["62.5", "dB(A)", createBothRecord()],
])("gives the key value %s %s", (text, unit, record) => {
  expect(getKeyQuantity(englishLocalizer, record, "average")).toEqual({ text, unit });
});

it.each([
  ["Party", createSoundRecord({ note: " Party ", tags: ["music"] })],
  ["Music, Dog", createSoundRecord({ note: " \n", tags: ["music", "dog"] })],
  ["Incident", createSoundRecord({ source: "monitor" })],
  ["Reading", createSoundRecord()],
])("titles a record %s from its note, else its tags, else its source", (expected, record) => {
  expect(getRecordTitle(englishLocalizer, record)).toBe(expected);
});

it.each([
  ["Last 60 s", "meter", 600, 120],
  ["Last 12 s", "meter", 12, 24],
  ["Strongest 60 s", "monitor", 600, 120],
] as const)("labels a graph %s", (expected, source, durationSec, pointCount) => {
  const record = createSoundRecord({ source, durationSec, graph: Array<number>(pointCount).fill(50) });

  expect(describeGraphPeriod(englishLocalizer, record, getMainSeries(englishLocalizer, record))).toBe(expected);
});
