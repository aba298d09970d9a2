import type { Haptics, Services, WakeLock } from "@/services/types";
import { FakeAccelerometer } from "./FakeAccelerometer";
import { FakeAdSlot } from "./FakeAdSlot";
import { FakeClock } from "./FakeClock";
import { FakeLifecycle } from "./FakeLifecycle";
import { FakeMicrophone } from "./FakeMicrophone";
import { FakeStorage } from "./FakeStorage";
import { FakeFileSharer, FakePdfPrinter, FakeViewCapture } from "./fileFakes";

const STEP_SEC = 0.1;
let idCount = 0;

function createFakeHaptics(): Haptics & { pulses: string[] } {
  const pulses: string[] = [];
  return {
    pulses,
    playTap: () => Promise.resolve(void pulses.push("tap")),
    playWarning: () => Promise.resolve(void pulses.push("warning")),
  };
}

function createFakeWakeLock(): WakeLock & { heldTags: Set<string> } {
  const heldTags = new Set<string>();
  return {
    heldTags,
    acquire: (tag) => Promise.resolve(void heldTags.add(tag)),
    release: (tag) => Promise.resolve(void heldTags.delete(tag)),
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Pass the `storage` of earlier services to simulate a restart. */
export function createFakeServices(storage = new FakeStorage()) {
  const microphone = new FakeMicrophone();
  const accelerometer = new FakeAccelerometer();
  const clock = new FakeClock();
  const reportedErrors: unknown[] = [];
  const systemSettings = { openCount: 0 };

  const services = {
    microphone,
    accelerometer,
    storage,
    clock,
    fileSharer: new FakeFileSharer(),
    viewCapture: new FakeViewCapture(),
    pdfPrinter: new FakePdfPrinter(),
    haptics: createFakeHaptics(),
    wakeLock: createFakeWakeLock(),
    lifecycle: new FakeLifecycle(),
    adSlot: new FakeAdSlot("empty"),
    deviceModel: "Fake phone",
    createId: () => `id-${++idCount}`,
    openSystemSettings: () => Promise.resolve(void (systemSettings.openCount += 1)),
    reportError: (error) => void reportedErrors.push(error),
  } satisfies Services;

  return {
    ...services,
    reportedErrors,
    systemSettings,
    /** Delivers `durationSec` of both sensors at once and moves the clock with them. No timer runs. */
    fastForward(durationSec: number): void {
      for (let step = 0; step < Math.round(durationSec / STEP_SEC); step++) {
        clock.skipTime(STEP_SEC);
        microphone.emitSound(STEP_SEC);
        accelerometer.emitMotion(STEP_SEC);
      }
    },
  };
}
