import { MonitorRun } from "@/monitor/MonitorRun";
import type { FakeServices } from "../fakes/createFakeServices";
import { createTone } from "../fakes/soundSignals";
import type { TestOptions } from "./createTestServices";
import { startTestSession } from "./startTestSession";

export const BACKGROUND_DB = 30;
/** Makes long runs cheap, and still gives frames of exactly 100 ms. */
export const LOW_SAMPLE_RATE = 9600;

/** Delivers `durationSec` of a 1 kHz tone at once. No timer runs. */
export function playTone(services: FakeServices, levelDb: number, durationSec: number): void {
  services.microphone.signal = createTone(levelDb);
  services.fastForward(durationSec);
}

/** Starts Monitor without any screen, in the mode of `settings.lastMode`, over a tone of BACKGROUND_DB. */
export async function startMonitorRun(options: TestOptions = {}) {
  const { services, store, session } = await startTestSession({
    levelDb: BACKGROUND_DB,
    ...options,
    prepare: (fakes) => {
      fakes.microphone.sampleRate = LOW_SAMPLE_RATE;
      options.prepare?.(fakes);
    },
  });
  const run = new MonitorRun({ services, store, session }, store.getState().settings.lastMode);
  /** Stops the run and returns its drafts and summary. */
  const stopRun = () => {
    run.stop();
    return store.getState().drafts;
  };
  return { services, store, run, stopRun };
}
