import { SoundAccumulator } from "@/acoustics/SoundAccumulator";
import type { SoundFrame } from "@/acoustics/types";
import { hasReached } from "@/series/duration";
import type { Unsubscribe } from "@/services/types";
import type { SoundInput } from "@/session/SoundInput";
import { findSignalError, type SignalError } from "./calibration";

const AVERAGING_SEC = 10;
/** Lets the click of the tap die away in the Fast detector. */
const SETTLING_SEC = 1;

export type ReferenceState =
  | { kind: "listening"; progress: number }
  | { kind: "failed"; error: SignalError }
  | { kind: "measured"; levelDba: number };

/** Averages dB(A) for 10 s, whatever weighting is displayed. Returns the cancel function. */
export function measureReference(input: SoundInput, onChange: (state: ReferenceState) => void): Unsubscribe {
  const accumulator = new SoundAccumulator("A", "fast");
  let elapsedSec = 0;

  function finishMeasurement(state: ReferenceState): void {
    cancelMeasurement();
    onChange(state);
  }

  function addFrame(frame: SoundFrame): void {
    if (hasReached(elapsedSec, SETTLING_SEC)) accumulator.add(frame);
    elapsedSec += frame.durationSec;
    const statistics = accumulator.getStatistics();
    if (!statistics || !hasReached(statistics.durationSec, AVERAGING_SEC)) {
      onChange({ kind: "listening", progress: elapsedSec / (SETTLING_SEC + AVERAGING_SEC) });
      return;
    }
    const error = findSignalError(statistics);
    finishMeasurement(error ? { kind: "failed", error } : { kind: "measured", levelDba: statistics.leq });
  }

  function checkStatus(): void {
    const status = input.status.getState();
    if (status === "denied" || status === "permissionRequired") finishMeasurement({ kind: "failed", error: "denied" });
    // Before the first frame, `idle` can be the tail of Android's permission dialog.
    else if (status === "unavailable" || (status === "idle" && elapsedSec > 0)) {
      finishMeasurement({ kind: "failed", error: "noSignal" });
    }
  }

  const unsubscribeInput = input.subscribe({ onFrame: addFrame });
  const unsubscribeStatus = input.status.subscribe(checkStatus);
  function cancelMeasurement(): void {
    unsubscribeStatus();
    unsubscribeInput();
  }

  onChange({ kind: "listening", progress: 0 });
  checkStatus();
  return cancelMeasurement;
}
