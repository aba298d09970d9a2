import type { Settings } from "@/store/settingsSchema";
import { createFakeServices, type FakeServices } from "../fakes/createFakeServices";
import type { FakeStorage } from "../fakes/FakeStorage";
import { createTone } from "../fakes/soundSignals";
import { storeSettings } from "../samples/seed";

export interface TestOptions {
  /** The level of a steady 1 kHz tone. Default: 60. */
  levelDb?: number;
  /** Stored before the launch. */
  settings?: Partial<Settings>;
  /** The storage of an earlier launch. */
  storage?: FakeStorage;
  /** Default: 14:00 on Sunday 10 January 2027 in London. */
  time?: string;
  timeZone?: string;
  /** Adjusts the fakes before the launch. */
  prepare?: (services: FakeServices) => void;
}

/** Turns on Jest's fake timers, which drive the fake sensors and the clock. */
export function createTestServices(options: TestOptions = {}): FakeServices {
  const { levelDb = 60, time = "2027-01-10T14:00:00+00:00", timeZone = "Europe/London" } = options;
  jest.useFakeTimers();
  const services = createFakeServices(options.storage);
  services.clock.setTime(time);
  services.clock.setTimeZone(timeZone);
  services.microphone.signal = createTone(levelDb);
  if (options.settings) storeSettings(services, options.settings);
  options.prepare?.(services);
  return services;
}
