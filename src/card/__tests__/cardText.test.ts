import { englishLocalizer } from "@dev/samples/englishLocalizer";
import { createSoundRecord, createVibrationRecord } from "@dev/testing/recordFixtures";
import { describeMaximum, describeMethod, describePeriod } from "../cardText";

it.each([
  ["12:28:00 – 12:30:00 UTC−05:00", "2027-01-10T12:28:00.000-05:00", "2027-01-10T12:30:00.000-05:00"],
  ["23:59:00 – 11 Jan 00:01:00 UTC+05:30", "2027-01-10T23:59:00.000+05:30", "2027-01-11T00:01:00.000+05:30"],
  ["01:59:00 UTC+01:00 – 01:01:00 UTC+00:00", "2027-10-31T01:59:00.000+01:00", "2027-10-31T01:01:00.000+00:00"],
])("writes the period %s", (expected, startedAt, createdAt) => {
  expect(describePeriod(englishLocalizer, createSoundRecord({ startedAt, createdAt }))).toBe(expected);
});

describe("the loudest moment", () => {
  it("is a lower bound after an overload", () => {
    const record = createSoundRecord({ overloaded: true, soundMax: 114 });

    expect(describeMaximum(englishLocalizer, record).headline).toBe("Loudest ≥114.0 dB(A) · like a concert");
  });

  it.each([
    ["sound has no background", createSoundRecord({ backgroundDb: null })],
    ["sound is steady", createSoundRecord({ soundMax: 60, backgroundDb: 60 })],
    ["vibration has no background", createVibrationRecord({ vibBackground: null })],
    ["vibration is steady", createVibrationRecord({ vibMax: 0.2, vibBackground: 0.2 })],
  ])("claims no rise when %s", (_, record) => {
    expect(describeMaximum(englishLocalizer, record).margin).toBeNull();
  });
});

it.each([
  ["2 min · dB(A) · Fast · approximate · not calibrated", createSoundRecord()],
  [
    "2 min · dB(C) · Slow · approximate · offset −2.5 dB",
    createSoundRecord({ freqWeighting: "C", timeWeighting: "slow", calibrationOffset: -2.5 }),
  ],
  ["2 min · approximate · not calibrated", createVibrationRecord({ calibrationOffset: 3 })],
])("states the method %s", (expected, record) => {
  expect(describeMethod(englishLocalizer, record)).toBe(expected);
});
