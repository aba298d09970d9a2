import { createDoseDay } from "../doseDay";
import { getSafeTime, getUncountedSec, wasLimitReachedBeforeMidnight } from "../safeTime";

const TODAY = createDoseDay("2027-01-10");
const YESTERDAY = createDoseDay("2027-01-09");

describe("getSafeTime", () => {
  it("scales the permitted time by the dose that remains", () => {
    expect(getSafeTime("NIOSH", 0.75, 94)).toEqual({ kind: "limited", remainingSec: 900 });
  });

  it.each([
    ["NIOSH", 0, 79.9, "unlimited"],
    ["NIOSH", 0, 79.96, "limited"],
    ["OSHA", 0, 84.9, "unlimited"],
    ["OSHA", 0, 85, "belowOshaThreshold"],
    ["OSHA", 0, 89.9, "belowOshaThreshold"],
    ["OSHA", 0, 90, "limited"],
    ["NIOSH", 0.999, 94, "limited"],
    ["NIOSH", 1, 40, "limitReached"],
    ["OSHA", 1, 87, "limitReached"],
  ] as const)("under %s with a dose of %d at %d dB(A) is %s", (standard, dose, levelDba, expectedKind) => {
    expect(getSafeTime(standard, dose, levelDba).kind).toBe(expectedKind);
  });
});

describe("wasLimitReachedBeforeMidnight", () => {
  it.each([
    ["NIOSH", 1, "07:29", true],
    ["NIOSH", 1, "07:30", false],
    ["NIOSH", 0.99, "00:10", false],
    ["OSHA", 1, "00:10", false],
  ] as const)("under %s, after a NIOSH dose of %d until 23:30, at %s is %s", (standard, nioshDose, time, expected) => {
    const yesterday = { ...YESTERDAY, nioshDose, updatedAt: "2027-01-09T23:30:00.000+00:00" };

    expect(wasLimitReachedBeforeMidnight(standard, yesterday, `2027-01-10T${time}:00.000+00:00`)).toBe(expected);
  });
});

describe("getUncountedSec", () => {
  it.each([
    [80, "14:05:00", 0],
    [80, "14:05:01", 301],
    [79.9, "15:00:00", 0],
  ])("after %d dB(A) at 14:00, resumed at %s, is %i s", (levelDba, time, expectedSec) => {
    const today = { ...TODAY, lastSound: { at: "2027-01-10T14:00:00.000+00:00", levelDba } };

    expect(getUncountedSec(today, YESTERDAY, `2027-01-10T${time}.000+00:00`)).toBe(expectedSec);
  });

  it.each([
    ["00:20", 1200],
    ["09:00", 0],
  ])("after a loud level at 23:30, resumed at %s, is %i s of the new day", (time, expectedSec) => {
    const yesterday = { ...YESTERDAY, lastSound: { at: "2027-01-09T23:30:00.000+00:00", levelDba: 95 } };

    expect(getUncountedSec(TODAY, yesterday, `2027-01-10T${time}:00.000+00:00`)).toBe(expectedSec);
  });
});
