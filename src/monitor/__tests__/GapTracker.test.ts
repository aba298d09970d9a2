import { GapTracker } from "../GapTracker";

it("counts a gap that is still open", () => {
  const tracker = new GapTracker(0);
  tracker.addReading(2000);

  expect(tracker.getSummary(62_000)).toEqual({ gaps: [{ startMs: 2000, endMs: 62_000 }], unmeasuredSec: 60 });
});

it("counts every gap but keeps only the 50 longest", () => {
  const tracker = new GapTracker(0);
  let nowMs = 2000;
  for (const gapMs of [...Array<number>(50).fill(4000), ...Array<number>(50).fill(10_000)]) {
    nowMs += gapMs;
    tracker.addReading(nowMs);
  }

  const { gaps, unmeasuredSec } = tracker.getSummary(nowMs);

  expect(unmeasuredSec).toBe(50 * 4 + 50 * 10);
  expect(gaps.map(({ startMs, endMs }) => endMs - startMs)).toEqual(Array<number>(50).fill(10_000));
});
