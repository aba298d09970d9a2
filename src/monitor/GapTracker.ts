import { sort } from "d3-array";
import { MS_PER_SECOND } from "@/time/units";

/** Longer than the pause in vibration readings after a tap, and than the jitter of buffer delivery. */
const MIN_GAP_MS = 3000;
/** The sensors need up to 3 s for their first reading. */
const START_ALLOWANCE_MS = 2000;
/** Only the longest gaps are kept for the timeline, so that memory stays bounded; the total counts all. */
const MAX_KEPT_GAP_COUNT = 50;

interface Gap {
  startMs: number;
  endMs: number;
}

/** Finds the periods in which a sensor gave no readings. */
export class GapTracker {
  private gaps: Gap[] = [];
  private closedGapMs = 0;
  private lastReadingMs: number;

  constructor(startMs: number) {
    this.lastReadingMs = startMs + START_ALLOWANCE_MS;
  }

  /** Registers a reading. Returns true if it follows a gap, or if the clock was set back since the last one. */
  addReading(nowMs: number): boolean {
    const gap = this.getOpenGap(nowMs);
    const wasClockSetBack = this.lastReadingMs - nowMs > MIN_GAP_MS;
    this.lastReadingMs = nowMs;
    if (gap) {
      this.closedGapMs += gap.endMs - gap.startMs;
      const longestFirst = sort([...this.gaps, gap], ({ startMs, endMs }) => -(endMs - startMs));
      this.gaps = longestFirst.slice(0, MAX_KEPT_GAP_COUNT);
    }
    return gap !== null || wasClockSetBack;
  }

  /** Returns the gap that lasts until `nowMs`, or null while readings arrive. */
  getOpenGap(nowMs: number): Gap | null {
    return nowMs - this.lastReadingMs > MIN_GAP_MS ? { startMs: this.lastReadingMs, endMs: nowMs } : null;
  }

  getSummary(nowMs: number): { gaps: Gap[]; unmeasuredSec: number } {
    const openGap = this.getOpenGap(nowMs);
    const openGapMs = openGap ? openGap.endMs - openGap.startMs : 0;
    return {
      gaps: openGap ? [...this.gaps, openGap] : this.gaps,
      unmeasuredSec: (this.closedGapMs + openGapMs) / MS_PER_SECOND,
    };
  }
}
