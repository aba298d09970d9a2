import { DetectorFeed } from "@dev/testing/DetectorFeed";

const START_MS = Date.parse("2027-01-10T23:00:00Z");
const NIGHT_SEC = 8 * 3600;

const INCIDENTS = [
  { startSec: 300, durationSec: 20, riseDb: 18 },
  { startSec: 1500, durationSec: 1, riseDb: 25 },
  // Across midnight.
  { startSec: 3540, durationSec: 150, riseDb: 15 },
  { startSec: 5400, durationSec: 40 * 60, riseDb: 22 },
  { startSec: 9000, durationSec: 5, riseDb: 14 },
  { startSec: 9045, durationSec: 5, riseDb: 30 },
  { startSec: 13_000, durationSec: 90, riseDb: 13 },
  // 41 dB, which is below the background at the start of the night.
  { startSec: 14_400, durationSec: 10, riseDb: 13 },
  { startSec: 18_000, durationSec: 300, riseDb: 35 },
  { startSec: 22_000, durationSec: 2, riseDb: 16 },
  { startSec: 26_000, durationSec: 45, riseDb: 20 },
  // Still going at Stop.
  { startSec: NIGHT_SEC - 120, durationSec: 120, riseDb: 17 },
];

/** Drifts from 43 dB to 28 dB and back, with a ripple of ±1.5 dB. */
function getBackgroundDb(timeSec: number): number {
  return 35.5 + 7.5 * Math.cos((2 * Math.PI * timeSec) / NIGHT_SEC) + 1.5 * Math.sin(timeSec);
}

it("finds exactly the 12 incidents of an 8 h night with a drifting background, each within 1 s", () => {
  const feed = new DetectorFeed(10, START_MS);
  for (let timeSec = 0; timeSec < NIGHT_SEC; timeSec++) {
    const incident = INCIDENTS.find(
      ({ startSec, durationSec }) => timeSec >= startSec && timeSec < startSec + durationSec,
    );
    feed.addLevels(1, { levelDba: getBackgroundDb(timeSec) + (incident?.riseDb ?? 0) });
  }

  const periodsSec = feed
    .stop()
    .map(({ startMs, endMs }) => [startMs, endMs].map((epochMs) => Math.round((epochMs - START_MS) / 1000)));

  expect(periodsSec).toEqual(INCIDENTS.map(({ startSec, durationSec }) => [startSec, startSec + durationSec]));
});
