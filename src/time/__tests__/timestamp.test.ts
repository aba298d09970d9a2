import { FakeClock } from "@dev/fakes/FakeClock";
import { formatFileTime } from "../fileName";
import { countDays, createTimestamp, getEpochMs, getSecondOfDay, listDateKeys, shiftDateKey } from "../timestamp";

const EPOCH_MS = Date.UTC(2027, 0, 10, 23, 41, 5, 120);

describe.each([
  ["Europe/London", "2027-01-10T23:41:05.120+00:00"],
  ["Asia/Kathmandu", "2027-01-11T05:26:05.120+05:45"],
  ["America/St_Johns", "2027-01-10T20:11:05.120-03:30"],
])("in %s", (timeZone, timestamp) => {
  it("writes the local time with its offset", () => {
    const clock = new FakeClock();
    clock.setTimeZone(timeZone);

    expect(createTimestamp(clock, EPOCH_MS)).toBe(timestamp);
  });

  it("reads the instant back", () => {
    expect(getEpochMs(timestamp)).toBe(EPOCH_MS);
  });
});

it("counts the seconds of the day in the timestamp's own zone", () => {
  expect(getSecondOfDay("2027-01-11T01:02:03.500+09:00")).toBe(3723.5);
});

it("puts the local time in a file name", () => {
  expect(formatFileTime("2027-01-10T23:41:05.120-03:30")).toBe("2027-01-10-2341");
});

it.each([
  ["2027-01-01", -1, "2026-12-31"],
  ["2028-02-28", 1, "2028-02-29"],
  ["2027-03-27", 2, "2027-03-29"],
])("shifts %s by %i days to %s", (date, dayCount, expected) => {
  expect(shiftDateKey(date, dayCount)).toBe(expected);
});

it("lists days oldest first", () => {
  expect(listDateKeys("2027-01-02", 3)).toEqual(["2026-12-31", "2027-01-01", "2027-01-02"]);
});

it("counts both ends of a range of days", () => {
  expect(countDays("2027-03-01", "2027-03-31")).toBe(31);
});
