import type { DoseDay } from "@/dose/doseDay";
import { getCaveats, getStatusMessages, type StatusContext } from "@/meter/statusMessages";
import type { MeterState } from "@/session/meterState";
import type { RunningSession } from "@/session/startSession";
import { getDoseDay } from "@/store/doseSlice";
import { englishLocalizer } from "../samples/englishLocalizer";

/** Lets `durationSec` pass with every timer and sensor running, in a test without a screen. */
export function runTimers(durationSec: number): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationSec * 1000);
}

export function getMeterState({ session }: RunningSession): MeterState {
  return session.meter.state.getState();
}

export function getTodayDose({ store }: RunningSession): DoseDay {
  const { dose } = store.getState();
  return getDoseDay(dose, dose.today);
}

export function getStatusContext(running: RunningSession): StatusContext {
  const { dose, settings } = running.store.getState();
  return { localizer: englishLocalizer, meter: getMeterState(running), dose, standard: settings.standard };
}

/** Returns the English messages under the Meter's reading, followed by its caveats. */
export function getStatusTexts(running: RunningSession): string[] {
  const context = getStatusContext(running);
  return [...getStatusMessages(context).map(({ text }) => text), ...getCaveats(context)];
}
