import { getUtcOffset, getWallClockDate, type Timestamp } from "@/time/timestamp";
import { MS_PER_MINUTE } from "@/time/units";
import { replaceNarrowSpaces } from "./numberFormatters";

/**
 * Every formatter shows the local time that its argument carries, whatever the phone's time zone is now.
 * `uses24HourClock` is the phone's setting; null leaves the choice to the locale.
 */
export function createDateFormatters(locale: string, uses24HourClock: boolean | null) {
  const createFormatter = (options: Intl.DateTimeFormatOptions) => {
    // Creating a formatter is slow on Android, so each is created once, when first used.
    let formatter: Intl.DateTimeFormat | undefined;
    return (date: Date) => {
      formatter ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: "UTC" });
      return replaceNarrowSpaces(formatter.format(date));
    };
  };
  const createLocalFormatter = (options: Intl.DateTimeFormatOptions) => {
    const formatDate = createFormatter(options);
    return (timestampOrDate: Timestamp) => formatDate(getWallClockDate(timestampOrDate));
  };

  const timeOptions: Intl.DateTimeFormatOptions = { hour: uses24HourClock ? "2-digit" : "numeric", minute: "2-digit" };
  if (uses24HourClock !== null) timeOptions.hourCycle = uses24HourClock ? "h23" : "h12";
  const createTimeFormatter = (options: Intl.DateTimeFormatOptions) => {
    const formatDate = createFormatter(options);
    // Hermes on Android can write the hour after midnight as 24, even for h23.
    return (date: Date) => formatDate(date).replace(/^24/, "00");
  };
  const formatClockTime = createTimeFormatter(timeOptions);
  const formatPreciseTime = createTimeFormatter({ ...timeOptions, second: "2-digit" });
  const formatTime = (timestamp: Timestamp) => formatClockTime(getWallClockDate(timestamp));

  return {
    formatTime,
    formatTimeWithSeconds: (timestamp: Timestamp) => formatPreciseTime(getWallClockDate(timestamp)),
    formatMinuteOfDay: (minute: number) => formatClockTime(new Date(minute * MS_PER_MINUTE)),
    /** Gives one time if both fall in the same minute. */
    formatTimeRange: (start: Timestamp, end: Timestamp) => [...new Set([start, end].map(formatTime))].join("–"),
    formatWeekday: createLocalFormatter({ weekday: "short" }),
    formatDayAndMonth: createLocalFormatter({ day: "numeric", month: "short" }),
    formatDay: createLocalFormatter({ weekday: "short", day: "numeric", month: "short" }),
    formatDate: createLocalFormatter({ weekday: "short", day: "numeric", month: "short", year: "numeric" }),
    formatUtcOffset: (timestamp: Timestamp) => `UTC${getUtcOffset(timestamp).replace("-", "−")}`,
  };
}
