import { getCalendars } from "expo-localization";
import { type Clock, createUtcOffsetReader } from "@/time/clock";

const getTimeZone = () => getCalendars()[0].timeZone;

/**
 * Hermes caches the offset behind `Date.getTimezoneOffset` for the life of the process, so that would keep the old
 * time zone after a journey. A new Intl formatter asks the system.
 */
export function createClock(): Clock {
  let zone = { name: getTimeZone(), readOffset: createUtcOffsetReader() };
  return {
    getEpochMs: () => Date.now(),
    getUtcOffsetMinutes(epochMs) {
      const name = getTimeZone();
      if (name !== zone.name) zone = { name, readOffset: createUtcOffsetReader() };
      return zone.readOffset(epochMs);
    },
  };
}
