import { createLocalizer, type LocalePreferences } from "../createLocalizer";
import { matchLanguage } from "../languages";
import { parseDecimal } from "../parseDecimal";

const LATE_EVENING = "2027-01-10T23:41:05.000+01:00";

function createTestLocalizer(preferences: Partial<LocalePreferences> = {}) {
  return createLocalizer({ language: "en", regionCode: "GB", uses24HourClock: true, ...preferences });
}

afterEach(() => jest.restoreAllMocks());

it.each([
  [["de"], "de"],
  [["pt"], "pt-BR"],
  [["it", "fr", "de"], "fr"],
  [["it", null], "en"],
])("matches the phone's languages %j to %s", (languageCodes, expected) => {
  expect(matchLanguage(languageCodes)).toBe(expected);
});

it.each([
  ["en", "US", "62.5"],
  ["de", "AT", "62,5"],
  ["de", "CH", "62.5"],
  ["pt-BR", "PT", "62,5"],
  ["ja", null, "62.5"],
] as const)("writes a level in %s for the region %s as %s", (language, regionCode, expected) => {
  expect(createTestLocalizer({ language, regionCode }).formatLevel(62.5)).toBe(expected);
});

it.each([
  [true, "23:41"],
  [false, "11:41\u00a0PM"],
])("follows the phone's clock setting uses24HourClock=%s", (uses24HourClock, expected) => {
  const time = createTestLocalizer({ regionCode: "US", uses24HourClock }).formatTime(LATE_EVENING);

  expect(time.replace(" ", "\u00a0")).toBe(expected);
});

it.each(["h23", "h24"] as const)("writes the hour after midnight as 00 on an engine that applies %s", (hourCycle) => {
  const { DateTimeFormat } = Intl;
  jest
    .spyOn(Intl, "DateTimeFormat")
    .mockImplementation((locale, options) => new DateTimeFormat(locale, { ...options, hourCycle }));

  expect(createTestLocalizer({ regionCode: "US" }).formatTime("2027-01-10T00:05:00.000-05:00")).toBe("00:05");
});

it("writes the date that the timestamp carries, not that of UTC", () => {
  expect(createTestLocalizer().formatDayAndMonth("2027-01-10T00:30:00.000+09:00")).toBe("10 Jan");
});

it("writes French thousands without the narrow space that Nunito lacks", () => {
  expect(
    createTestLocalizer({ language: "fr", regionCode: "FR" }).t("history.readingCount", { count: 10_000 }),
  ).toMatch(/^10\u00a0000/);
});

it.each([
  [0.0123, "0.012"],
  [0.0996, "0.10"],
  [1.156, "1.16"],
])("writes an acceleration of %d as %s", (acceleration, expected) => {
  expect(createTestLocalizer().formatAcceleration(acceleration)).toBe(expected);
});

it.each([
  [59.9, "less than 1 min"],
  [119.9, "1 min"],
  [3600, "1 h"],
  [4859, "1 h 20 min"],
])("rounds a remaining time of %d s down to %s", (durationSec, expected) => {
  expect(createTestLocalizer().formatMinutes(durationSec)).toBe(expected);
});

it.each([
  [0.2, "1 s"],
  [59.6, "1 min"],
  [242, "4 min 02 s"],
  [3725, "1 h 2 min"],
])("writes a duration of %d s as %s", (durationSec, expected) => {
  expect(createTestLocalizer().formatDuration(durationSec)).toBe(expected);
});

it.each([
  ["−3,5", -3.5],
  ["+3", 3],
  [".5", 0.5],
  ["５８．５", 58.5],
  ["58.", 58],
  ["", null],
  ["1e2", null],
  ["5,8,5", null],
  ["58 5", null],
])("parses the typed number %j as %s", (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});
