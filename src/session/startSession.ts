import type { Services } from "@/services/types";
import { type AppStore, createStore } from "@/store/createStore";
import { LiveSession } from "./LiveSession";

export interface RunningSession {
  store: AppStore;
  session: LiveSession;
  stop: () => void;
}

async function detectAccelerometer({ accelerometer, reportError }: Services): Promise<boolean> {
  try {
    return await accelerometer.isAvailable();
  } catch (error) {
    reportError(error);
    return false;
  }
}

/** Reads the settings and starts measuring. It reads no records. */
export async function startSession(services: Services): Promise<RunningSession> {
  const [store, hasAccelerometer] = await Promise.all([createStore(services), detectAccelerometer(services)]);
  const session = new LiveSession(services, store, hasAccelerometer);
  return { store, session, stop: session.start() };
}
