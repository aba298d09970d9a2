import { MS_PER_SECOND } from "@/time/units";

/** Longer than the delay of a vibration reading, so that an incident it starts still finds the sound of that moment. */
const HOLD_SEC = 2;

/** Holds one sensor's readings until it is known whether they belong to an incident or to the background. */
export class ReadingQueue<Reading extends { durationSec: number }> {
  /** The measured time that is still undecided. During an incident, this is the time since its last exceedance. */
  durationSec = 0;
  private readonly entries: { reading: Reading; middleMs: number }[] = [];

  constructor(private readonly addToBackground: (reading: Reading) => void) {}

  push(reading: Reading, endMs: number): void {
    this.entries.push({ reading, middleMs: endMs - (reading.durationSec * MS_PER_SECOND) / 2 });
    this.durationSec += reading.durationSec;
  }

  /** Passes the readings within `period` to `addToIncident`, and earlier ones to the background. */
  releasePeriod(period: { startMs: number; endMs: number }, addToIncident: (reading: Reading) => void): void {
    for (let entry = this.entries[0]; entry && entry.middleMs <= period.endMs; entry = this.entries[0]) {
      this.releaseOldest(entry.middleMs >= period.startMs ? addToIncident : this.addToBackground);
    }
  }

  /** Passes all but the newest `holdSec` to the background. */
  releaseBackground(holdSec = HOLD_SEC): void {
    while (this.entries.length > 0 && (holdSec === 0 || this.durationSec > holdSec)) {
      this.releaseOldest(this.addToBackground);
    }
  }

  private releaseOldest(receive: (reading: Reading) => void): void {
    const entry = this.entries.shift();
    if (!entry) return;
    this.durationSec -= entry.reading.durationSec;
    receive(entry.reading);
  }
}
