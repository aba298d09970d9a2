import { MonitorRun } from "@/monitor/MonitorRun";
import type { TestOptions } from "./createTestServices";
import { LOW_SAMPLE_RATE } from "./playTone";
import { startTestSession } from "./startTestSession";

export const BACKGROUND_DB = 30;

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
