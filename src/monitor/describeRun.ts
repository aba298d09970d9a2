import type { Localizer } from "@/i18n/createLocalizer";
import { ACCELERATION_UNIT, getLevelUnit } from "@/i18n/numberFormatters";
import type { Quantity } from "@/records/describeRecord";
import type { MonitorRunSummary } from "@/store/monitorRunSchema";
import { MAX_INCIDENT_COUNT } from "./MonitorRun";

/** Formats a value of the run's main sensor. */
export function getRunQuantity(localizer: Localizer, { sensor }: MonitorRunSummary, value: number): Quantity {
  if (sensor === "sound") return { text: localizer.formatLevel(value), unit: getLevelUnit("A") };
  return { text: localizer.formatAcceleration(value), unit: ACCELERATION_UNIT };
}

export function describeUnmeasured({ t, formatDuration }: Localizer, run: MonitorRunSummary | null): string | null {
  return run && run.unmeasuredSec > 0 ? t("monitor.unmeasured", { duration: formatDuration(run.unmeasuredSec) }) : null;
}

export function describeLimit({ t, formatNumber }: Localizer): string {
  return t("monitor.limitReached", { limit: formatNumber(MAX_INCIDENT_COUNT) });
}
