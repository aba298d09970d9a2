import { Redirect } from "expo-router";
import { useEffect, useRef, useState } from "react";
import { useServices } from "@/services/ServicesContext";
import { useSession } from "@/session/hooks";
import { useAppSelector, useAppStore } from "@/store/hooks";
import type { Mode } from "@/store/settingsSchema";
import { ThemeContext, THEMES } from "@/ui/theme";
import { MonitorRun } from "./MonitorRun";
import { MonitorSetup } from "./MonitorSetup";
import { RunningMonitor } from "./RunningMonitor";

export function MonitorScreen() {
  const services = useServices();
  const store = useAppStore();
  const session = useSession();
  const [run, setRun] = useState<MonitorRun | null>(null);
  const hasStarted = useRef(false);
  const mustReviewFirst = useAppSelector(({ drafts }) => run === null && drafts.items.length > 0);
  useEffect(() => () => run?.stop(), [run]);

  const startRun = (mode: Mode) => {
    if (hasStarted.current) return;
    hasStarted.current = true;
    // The Meter accrues the dose, which must include the night.
    session.meter.setPaused(false);
    setRun(new MonitorRun({ services, store, session }, mode));
  };

  if (mustReviewFirst) return <Redirect href="/review" />;
  if (!run) return <MonitorSetup onStart={startRun} />;
  return (
    <ThemeContext value={THEMES.night}>
      <RunningMonitor run={run} />
    </ThemeContext>
  );
}
