import type { TFunction } from "i18next";
import { DURATION_TOLERANCE_SEC } from "@/series/duration";
import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from "@/time/units";

function splitDuration(durationSec: number) {
  const wholeSec = Math.floor(durationSec + DURATION_TOLERANCE_SEC);
  return {
    hours: Math.floor(wholeSec / SECONDS_PER_HOUR),
    minutes: Math.floor((wholeSec % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE),
    seconds: wholeSec % SECONDS_PER_MINUTE,
  };
}

const padDigits = (value: number) => String(value).padStart(2, "0");

export function createDurationFormatters(t: TFunction) {
  /** Rounds down to the minute, so that a remaining time is never overstated. */
  function formatMinutes(durationSec: number): string {
    const { hours, minutes } = splitDuration(durationSec);
    if (hours === 0) return minutes === 0 ? t("duration.underMinute") : t("duration.minutes", { minutes });
    return minutes === 0 ? t("duration.hours", { hours }) : t("duration.hoursMinutes", { hours, minutes });
  }

  return {
    formatMinutes,
    /** Gives the two largest units, and at least 1 s. */
    formatDuration: (durationSec: number): string => {
      const { hours, minutes, seconds } = splitDuration(Math.max(1, Math.round(durationSec)));
      if (hours === 0 && minutes === 0) return t("duration.seconds", { seconds });
      if (hours > 0 || seconds === 0) return formatMinutes(Math.round(durationSec));
      return t("duration.minutesSeconds", { minutes, seconds: padDigits(seconds) });
    },
    formatStopwatch: (durationSec: number): string => {
      const { hours, minutes, seconds } = splitDuration(durationSec);
      return `${hours > 0 ? `${hours}:${padDigits(minutes)}` : minutes}:${padDigits(seconds)}`;
    },
  };
}
