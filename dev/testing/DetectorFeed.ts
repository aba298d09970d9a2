import type { SoundFrame, WeightedLevels } from "@/acoustics/types";
import { IncidentDetector } from "@/incidents/IncidentDetector";
import type { Incident } from "@/incidents/OpenIncident";

const FRAME_MS = 100;
const FRAME_SEC = 0.1;

/** What the sensors read. A sensor without a value gives no reading, and `levelDbc` defaults to `levelDba`. */
interface Levels {
  levelDba?: number;
  levelDbc?: number;
  rms?: number;
}

function createWeightedLevels(levelDb: number): WeightedLevels {
  const detector = { levelDb, maxDb: levelDb, minDb: levelDb };
  return { leqDb: levelDb, peakDb: levelDb + 3, fast: detector, slow: detector };
}

/** Feeds an IncidentDetector with levels instead of PCM, and collects its incidents. */
export class DetectorFeed {
  readonly incidents: Incident[] = [];
  readonly detector: IncidentDetector;

  constructor(
    marginDb = 10,
    private nowMs = 0,
  ) {
    this.detector = new IncidentDetector(marginDb, (incident) => this.incidents.push(incident));
  }

  addLevels(durationSec: number, { levelDba, levelDbc, rms }: Levels): this {
    const frame: SoundFrame | null =
      levelDba === undefined
        ? null
        : {
            durationSec: FRAME_SEC,
            isOverloaded: false,
            levels: { A: createWeightedLevels(levelDba), C: createWeightedLevels(levelDbc ?? levelDba) },
          };
    for (let frameCount = Math.round(durationSec / FRAME_SEC); frameCount > 0; frameCount--) {
      this.nowMs += FRAME_MS;
      if (frame) this.detector.addSound(frame, this.nowMs);
      if (rms !== undefined) this.detector.addVibration({ durationSec: FRAME_SEC, rms, peak: 2 * rms }, this.nowMs);
    }
    return this;
  }

  /** Ends the run and returns all its incidents. */
  stop(): Incident[] {
    this.detector.closeIncident();
    return this.incidents;
  }
}
