import { getEpochMs, getMinuteOfDay } from "./timestamp";
import type { Timestamp } from "./timestamp";
import { MINUTES_PER_DAY, MS_PER_MINUTE } from "./units";

/** Minutes after local midnight. The night includes its start and excludes its end. */
export interface NightHours {
  startMinute: number;
  endMinute: number;
}

function getMinutesUntil(fromMinute: number, toMinute: number): number {
  return (toMinute - fromMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

export function isNightMinute(minuteOfDay: number, { startMinute, endMinute }: NightHours): boolean {
  return getMinutesUntil(startMinute, minuteOfDay) < getMinutesUntil(startMinute, endMinute);
}

/** Returns whether any part of a measurement lies in the night hours. */
export function isAtNight(period: { startedAt: Timestamp; createdAt: Timestamp }, night: NightHours): boolean {
  const startMinute = getMinuteOfDay(period.startedAt);
  if (isNightMinute(startMinute, night) || isNightMinute(getMinuteOfDay(period.createdAt), night)) return true;
  const durationMs = getEpochMs(period.createdAt) - getEpochMs(period.startedAt);
  return durationMs >= getMinutesUntil(startMinute, night.startMinute) * MS_PER_MINUTE;
}
