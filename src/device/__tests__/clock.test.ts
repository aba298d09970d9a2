import { getCalendars } from "expo-localization";
import { createClock } from "../clock";

jest.mock("expo-localization", () => ({ getCalendars: jest.fn() }));

const { DateTimeFormat } = Intl;
const SUMMER_MS = Date.parse("2027-07-01T23:30:45Z");

/** Like the system's, a formatter keeps the zone in which it was created. */
function setSystemTimeZone(timeZone: string, engineOptions?: Intl.DateTimeFormatOptions): void {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone, calendar: null, firstWeekday: null, uses24hourClock: true }]);
  jest
    .spyOn(Intl, "DateTimeFormat")
    .mockImplementation((locale, options) => new DateTimeFormat(locale, { ...options, ...engineOptions, timeZone }));
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ["UTC", 0],
  ["Europe/London", 60],
  ["Asia/Kathmandu", 345],
  ["America/St_Johns", -150],
  ["Pacific/Kiritimati", 840],
])("gives %s an offset of %i min in July", (timeZone, expected) => {
  setSystemTimeZone(timeZone);

  expect(createClock().getUtcOffsetMinutes(SUMMER_MS)).toBe(expected);
});

it("keeps the offset in the hour that Hermes on Android writes as 24", () => {
  setSystemTimeZone("Europe/London", { hourCycle: "h24" });

  expect(createClock().getUtcOffsetMinutes(SUMMER_MS)).toBe(60);
});

it("follows a change of time zone while the app runs", () => {
  setSystemTimeZone("Europe/London");
  const clock = createClock();

  setSystemTimeZone("Asia/Tokyo");

  expect(clock.getUtcOffsetMinutes(SUMMER_MS)).toBe(540);
});
