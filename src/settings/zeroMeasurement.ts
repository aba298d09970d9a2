import { hasReached } from "@/series/duration";
import type { Unsubscribe } from "@/services/types";
import type { VibrationInput } from "@/session/VibrationInput";
import { sumSpans } from "@/vibration/rms";
import { estimateSelfNoise, ZERO_DURATION_SEC } from "@/vibration/selfNoise";
import type { Vector3, VibrationFrame } from "@/vibration/types";

type ZeroError = "handheld" | "vibrating" | "interrupted";

export type ZeroState =
  { kind: "measuring"; progress: number } | { kind: "failed"; error: ZeroError } | { kind: "done"; selfNoise: Vector3 };

/** Measures the sensor's self-noise over 5 s, which begin 1 s after the last touch. Returns the cancel function. */
export function measureZero(input: VibrationInput, onChange: (state: ZeroState) => void): Unsubscribe {
  let frames: VibrationFrame[] = [];

  function finishMeasurement(state: ZeroState): void {
    cancelMeasurement();
    onChange(state);
  }

  function addFrame(frame: VibrationFrame): void {
    frames.push(frame);
    const { durationSec } = sumSpans(frames);
    if (frame.isHandheld) {
      finishMeasurement({ kind: "failed", error: "handheld" });
    } else if (hasReached(durationSec, ZERO_DURATION_SEC)) {
      const selfNoise = estimateSelfNoise(frames);
      finishMeasurement(selfNoise ? { kind: "done", selfNoise } : { kind: "failed", error: "vibrating" });
    } else {
      onChange({ kind: "measuring", progress: durationSec / ZERO_DURATION_SEC });
    }
  }

  function restartMeasurement(): void {
    frames = [];
    onChange({ kind: "measuring", progress: 0 });
  }

  const unsubscribeInput = input.subscribe({ onFrame: addFrame, onJolt: restartMeasurement });
  const unsubscribeStatus = input.status.subscribe(() => {
    const status = input.status.getState();
    if (status === "idle" || status === "unavailable") finishMeasurement({ kind: "failed", error: "interrupted" });
  });
  function cancelMeasurement(): void {
    unsubscribeStatus();
    unsubscribeInput();
  }

  input.discardJolt();
  return cancelMeasurement;
}
