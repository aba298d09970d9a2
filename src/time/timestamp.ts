import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import type { Clock } from "./clock";
import { MINUTES_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from "./units";

/** ISO 8601 local time with its UTC offset, such as `2027-01-10T23:41:05.120+01:00`. */
export type Timestamp = string;

/** A local calendar day, `YYYY-MM-DD`. */
export type DateKey = string;

const LOCAL_TIME_LENGTH = "YYYY-MM-DDTHH:MM:SS.sss".length;

export function createTimestamp(clock: Clock, epochMs = clock.getEpochMs()): Timestamp {
  const offsetMinutes = clock.getUtcOffsetMinutes(epochMs);
  const localTime = new Date(epochMs + offsetMinutes * MS_PER_MINUTE).toISOString().slice(0, LOCAL_TIME_LENGTH);
  const offset = new Date(Math.abs(offsetMinutes) * MS_PER_MINUTE).toISOString().slice(11, 16);
  return `${localTime}${offsetMinutes < 0 ? "-" : "+"}${offset}`;
}

export function getEpochMs(timestamp: Timestamp): number {
  return Date.parse(timestamp);
}

export function getDateKey(timestamp: Timestamp): DateKey {
  return timestamp.slice(0, 10);
}

export function getMinuteOfDay(timestamp: Timestamp): number {
  return Number(timestamp.slice(11, 13)) * MINUTES_PER_HOUR + Number(timestamp.slice(14, 16));
}

/** Returns the offset as `+01:00`. */
export function getUtcOffset(timestamp: Timestamp): string {
  return timestamp.slice(LOCAL_TIME_LENGTH);
}

/** Returns a Date whose UTC fields are the local date and time of a Timestamp or DateKey, for formatting in UTC. */
export function getWallClockDate(value: Timestamp): Date {
  return new Date(value.includes("T") ? `${value.slice(0, LOCAL_TIME_LENGTH)}Z` : value);
}

/** Returns the seconds from local midnight to `timestamp`, by the wall clock. */
export function getSecondOfDay(timestamp: Timestamp): number {
  return (getWallClockDate(timestamp).getTime() - getWallClockDate(getDateKey(timestamp)).getTime()) / MS_PER_SECOND;
}

function formatDateKey(date: Date): DateKey {
  return formatISO(date, { representation: "date" });
}

export function shiftDateKey(date: DateKey, dayCount: number): DateKey {
  return formatDateKey(addDays(parseISO(date), dayCount));
}

/** Returns the `dayCount` days that end with `lastDate`, oldest first. */
export function listDateKeys(lastDate: DateKey, dayCount: number): DateKey[] {
  const last = parseISO(lastDate);
  return Array.from({ length: dayCount }, (_, index) => formatDateKey(addDays(last, index + 1 - dayCount)));
}

/** Counts the days from `firstDate` to `lastDate`, both included. */
export function countDays(firstDate: DateKey, lastDate: DateKey): number {
  return differenceInCalendarDays(parseISO(lastDate), parseISO(firstDate)) + 1;
}
