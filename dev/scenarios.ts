import type { Services } from "@/services/types";
import { breakRendering } from "./fakes/breakRendering";
import type { FakeServices } from "./fakes/createFakeServices";
import * as motion from "./fakes/motionSignals";
import * as sound from "./fakes/soundSignals";
import { storeDoseDays, storeDrafts, storeSampleRecords, storeSettings, storeUnreadableRecord } from "./samples/seed";

/** `services` is what the app receives; `fakes` holds the controls of its fake members. */
type Scenario = (fakes: FakeServices, services: Services) => void;

/** Enough to fill the graph. */
const LEAD_IN_SEC = 74;

let hasLeadIn = false;

/** Measures LEAD_IN_SEC at once when the first sensor starts, however many scenarios ask for it. */
function fillGraph(fakes: FakeServices): void {
  if (hasLeadIn) return;
  hasLeadIn = true;
  const timer = setInterval(() => {
    if (!fakes.microphone.isStreaming && !fakes.accelerometer.isRunning) return;
    clearInterval(timer);
    fakes.fastForward(LEAD_IN_SEC);
  }, 50);
}

function playSound(signal: sound.SoundSignal): Scenario {
  return (fakes) => {
    fakes.microphone.signal = signal;
    fillGraph(fakes);
  };
}

function playMotion(signal: motion.MotionSignal): Scenario {
  return (fakes) => {
    fakes.accelerometer.signal = signal;
    storeSettings(fakes, { lastMode: "vibration" });
    fillGraph(fakes);
  };
}

const SCENARIOS: Record<string, Scenario> = {
  // Sound
  quiet: playSound(sound.createFootstepsSound(36)),
  moderate: playSound(sound.createStreetSound(62)),
  loud: playSound(sound.createStreetSound(77)),
  harmful: playSound(sound.createStreetSound(93)),
  dangerous: (fakes, services) => {
    fakes.microphone.baselineDb = 130;
    playSound(sound.createStreetSound(104.5))(fakes, services);
  },
  silent: playSound(sound.createStreetSound(24)),
  overloaded: playSound(sound.createStreetSound(118)),
  steady: playSound(sound.createTone(52.3)),
  hum: playSound(sound.mixSounds(sound.createStreetSound(41), sound.createTone(52, 63))),
  /** Footsteps every few minutes, at 100 times real speed, for Monitor. */
  "time-lapse": (fakes) => {
    fakes.microphone.sampleRate = 8000;
    fakes.microphone.signal = sound.createNightSound();
    setInterval(() => fakes.fastForward(10), 100);
  },

  // Microphone
  "first-launch": ({ microphone }) => void (microphone.permission = "undetermined"),
  "microphone-off": ({ microphone }) => void (microphone.permission = "denied"),
  "microphone-unavailable": ({ microphone }) => void (microphone.signal = sound.DIGITAL_SILENCE),
  starting: ({ microphone }) => void (microphone.startDelayMs = 3_600_000),

  // Vibration
  "at-rest": playMotion(motion.createRestMotion(0.012)),
  "washing-machine": playMotion(motion.createMachineMotion(0.18)),
  footsteps: playMotion(motion.createFootstepsMotion()),
  tractor: playMotion(motion.createMachineMotion(1)),
  "hand-held": playMotion(motion.createHandheldMotion()),
  both: (fakes) => storeSettings(fakes, { lastMode: "both" }),
  "no-accelerometer": ({ accelerometer }) => void (accelerometer.isPresent = false),

  // Stored data
  records: (fakes) => storeSampleRecords(fakes, 30),
  "one-record": (fakes) => storeSampleRecords(fakes, 1),
  "500-records": (fakes) => storeSampleRecords(fakes, 500),
  "10000-records": (fakes) => storeSampleRecords(fakes, 10_000),
  "unreadable-record": storeUnreadableRecord,
  drafts: storeDrafts,
  "partial-dose": (fakes) => storeDoseDays(fakes, 0.62),
  "limit-reached": (fakes) => storeDoseDays(fakes, 1.34),
  calibrated: (fakes) => storeSettings(fakes, { calibrationOffset: 3, vibBias: { x: 0.011, y: 0.012, z: 0.016 } }),
  "other-phone": (fakes) => storeSettings(fakes, { calibrationOffset: 3, calibrationModel: "Another model" }),

  // Failures and the ad slot
  "storage-full": ({ storage }) =>
    void (storage.shouldReject = (method, key) => method === "setItem" && key.startsWith("records:")),
  "slow-storage": ({ storage }) => void (storage.multiGetDelayMs = 3_600_000),
  "capture-fails": (fakes, services) => {
    fakes.viewCapture.isFailing = true;
    services.viewCapture = fakes.viewCapture;
  },
  error: (_fakes, services) => void setTimeout(breakRendering(services), 3000),
  ad: ({ adSlot }) => void (adSlot.behavior = "banner"),
};

/** Applies the named scenarios in order. */
export function applyScenarios(names: readonly string[], fakes: FakeServices, services: Services): void {
  fakes.microphone.signal = sound.createFootstepsSound(44);
  fakes.accelerometer.signal = motion.createRestMotion(0.012);
  for (const name of names) {
    const scenario = SCENARIOS[name];
    if (!scenario) throw new Error(`Unknown scenario=${name}; expected one of: ${Object.keys(SCENARIOS).join(", ")}.`);
    scenario(fakes, services);
  }
}
