import type { FakeServices } from "../fakes/createFakeServices";
import { createTone } from "../fakes/soundSignals";

/** Makes long runs cheap, and still gives frames of exactly 100 ms. */
export const LOW_SAMPLE_RATE = 9600;

/** Delivers `durationSec` of a 1 kHz tone at once. No timer runs. */
export function playTone(services: FakeServices, levelDb: number, durationSec: number): void {
  services.microphone.signal = createTone(levelDb);
  services.fastForward(durationSec);
}
