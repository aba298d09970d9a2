import { useEffect, useState } from "react";
import type { Services } from "@/services/types";
import { type RunningSession, startSession } from "@/session/startSession";

/** Runs a session while the component is mounted. Returns null until the settings have been read. */
export function useRunningSession(services: Services): RunningSession | null {
  const [running, setRunning] = useState<RunningSession | null>(null);
  useEffect(() => {
    const started = startSession(services);
    void started.then(setRunning);
    return () => void started.then(({ stop }) => stop());
  }, [services]);
  return running;
}
