import { isAtNight } from "../nightHours";

const createTime = (dayAndTime: string) => `2027-01-${dayAndTime}:00.000+01:00`;

it.each([
  ["10T22:50", "10T22:59", false],
  ["10T22:50", "10T23:00", true],
  ["11T06:59", "11T07:10", true],
  ["11T07:00", "11T07:10", false],
  ["10T22:00", "11T08:00", true],
])("with night from 23:00 to 07:00, counts %s to %s as night: %s", (start, end, expected) => {
  const period = { startedAt: createTime(start), createdAt: createTime(end) };

  expect(isAtNight(period, { startMinute: 23 * 60, endMinute: 7 * 60 })).toBe(expected);
});

it.each([
  ["10T23:30", false],
  ["11T02:00", true],
])("with night from 01:00 to 06:00, counts %s as night: %s", (time, expected) => {
  const period = { startedAt: createTime(time), createdAt: createTime(time) };

  expect(isAtNight(period, { startMinute: 60, endMinute: 6 * 60 })).toBe(expected);
});
