import { getWeightedLevels } from "@/acoustics/SoundAccumulator";
import type { SoundFrame } from "@/acoustics/types";
import { hasReached } from "@/series/duration";
import { MS_PER_SECOND } from "@/time/units";
import type { VibrationReading } from "@/vibration/types";
import { SoundBackground, VibrationBackground } from "./Background";
import { type Backgrounds, type Incident, OpenIncident, type Trigger, WATCHED_WEIGHTINGS } from "./OpenIncident";
import { ReadingQueue } from "./ReadingQueue";

export const DEFAULT_MARGIN_DB = 10;
const VIBRATION_FACTOR = 3;
const MIN_VIBRATION_THRESHOLD = 0.05;
/** An incident ends after this long below every threshold. */
const CLOSING_SEC = 30;

/**
 * Finds incidents in sound frames (with A and C levels) and vibration readings. `endMs` is the time at which a reading
 * ended. The caller calls `closeIncident` at a gap in measuring and at the end.
 */
export class IncidentDetector {
  private readonly backgrounds = {
    A: new SoundBackground(),
    C: new SoundBackground(),
    vibration: new VibrationBackground(),
  };
  private readonly soundQueue = new ReadingQueue<SoundFrame>((frame) => {
    for (const weighting of WATCHED_WEIGHTINGS) {
      this.backgrounds[weighting].add(getWeightedLevels(frame, weighting).fast.levelDb, frame.durationSec);
    }
  });
  private readonly vibrationQueue = new ReadingQueue<VibrationReading>((reading) =>
    this.backgrounds.vibration.add(reading.rms, reading.durationSec),
  );
  private openIncident: OpenIncident | null = null;

  constructor(
    private readonly marginDb: number,
    private readonly onIncident: (incident: Incident) => void,
  ) {}

  addSound(frame: SoundFrame, endMs: number): void {
    this.soundQueue.push(frame, endMs);
    for (const weighting of WATCHED_WEIGHTINGS) {
      this.checkThreshold(weighting, getWeightedLevels(frame, weighting).fast.maxDb, frame.durationSec, endMs);
    }
    this.releaseReadings();
  }

  addVibration(reading: VibrationReading, endMs: number): void {
    this.vibrationQueue.push(reading, endMs);
    this.checkThreshold("vibration", reading.rms, reading.durationSec, endMs);
    this.releaseReadings();
  }

  /** Ends the incident in progress, if any, at its last reading above a threshold. */
  closeIncident(): void {
    const incident = this.getOpenIncident();
    this.openIncident = null;
    this.soundQueue.releaseBackground(0);
    this.vibrationQueue.releaseBackground(0);
    if (incident) this.onIncident(incident);
  }

  get hasOpenIncident(): boolean {
    return this.openIncident !== null;
  }

  getOpenIncident(): Incident | null {
    return this.openIncident?.getIncident() ?? null;
  }

  getBackgrounds(): Backgrounds {
    const { A, C, vibration } = this.backgrounds;
    return { A: A.value, C: C.value, vibration: vibration.value };
  }

  /** Returns the seconds that have entered the background of `trigger`. */
  getLearnedSec(trigger: Trigger): number {
    return this.backgrounds[trigger].measuredSec;
  }

  /** Returns the threshold in dB or m/s², or null while the background is being learned. */
  getThreshold(trigger: Trigger): number | null {
    const background = this.backgrounds[trigger].value;
    if (background === null) return null;
    if (trigger === "vibration") return Math.max(MIN_VIBRATION_THRESHOLD, VIBRATION_FACTOR * background);
    return background + this.marginDb;
  }

  private checkThreshold(trigger: Trigger, value: number, durationSec: number, endMs: number): void {
    if (value <= (this.getThreshold(trigger) ?? Infinity)) return;
    const startMs = endMs - durationSec * MS_PER_SECOND;
    this.openIncident ??= new OpenIncident(startMs, this.getBackgrounds());
    this.openIncident.addExceedance(trigger, startMs, endMs);
  }

  private releaseReadings(): void {
    const { openIncident, soundQueue, vibrationQueue, backgrounds } = this;
    if (!openIncident) {
      // Nothing can trigger while the first background is being learned, so those readings need no hold.
      const holdSec = backgrounds.A.value === null && backgrounds.vibration.value === null ? 0 : undefined;
      soundQueue.releaseBackground(holdSec);
      vibrationQueue.releaseBackground(holdSec);
      return;
    }
    soundQueue.releasePeriod(openIncident, (frame) => openIncident.addSound(frame));
    vibrationQueue.releasePeriod(openIncident, (reading) => openIncident.addVibration(reading));
    if (hasReached(Math.max(soundQueue.durationSec, vibrationQueue.durationSec), CLOSING_SEC)) this.closeIncident();
  }
}
