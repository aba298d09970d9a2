import { createTone, type SoundSignal } from "@dev/fakes/soundSignals";
import { expectWithin } from "@dev/testing/expectWithin";
import { measureSound } from "@dev/testing/measureSound";

/** IEC 61672-1:2013, Table 3. The weightings apply at the exact base-10 frequencies. */
const WEIGHTING_TABLE = [
  { frequencyHz: 19.953, A: -50.5, C: -6.2 },
  { frequencyHz: 31.623, A: -39.4, C: -3 },
  { frequencyHz: 63.096, A: -26.2, C: -0.8 },
  { frequencyHz: 100, A: -19.1, C: -0.3 },
  { frequencyHz: 251.189, A: -8.6, C: 0 },
  { frequencyHz: 501.187, A: -3.2, C: 0 },
  { frequencyHz: 1000, A: 0, C: 0 },
  { frequencyHz: 1995.262, A: 1.2, C: -0.2 },
  { frequencyHz: 3162.278, A: 1.2, C: -0.5 },
  { frequencyHz: 6309.573, A: -0.1, C: -2 },
  { frequencyHz: 10000, A: -2.5, C: -4.4 },
  { frequencyHz: 15848.932, A: -6.6, C: -8.5 },
].map((row) => ({ ...row, Z: 0 }));

describe.each(["A", "C", "Z"] as const)("%s weighting", (weighting) => {
  describe.each([44100, 48000])("at %i Hz", (sampleRate) => {
    it.each(WEIGHTING_TABLE)("is within 0.3 dB of the standard at $frequencyHz Hz", (row) => {
      const { leq } = measureSound(createTone(90, row.frequencyHz), 1, { weighting, sampleRate });

      expectWithin(leq, 90 + row[weighting], 0.3);
    });
  });

  describe.each([8000, 16000, 22050])("at the fallback rate of %i Hz", (sampleRate) => {
    it.each(WEIGHTING_TABLE.filter(({ frequencyHz }) => frequencyHz < 0.4 * sampleRate))(
      "is within 0.7 dB of the standard at $frequencyHz Hz",
      (row) => {
        const { leq } = measureSound(createTone(90, row.frequencyHz), 1, { weighting, sampleRate });

        expectWithin(leq, 90 + row[weighting], 0.7);
      },
    );
  });
});

describe("4 kHz tonebursts of IEC 61672-1:2013, Table 4", () => {
  const BURST_START_SEC = 0.23;
  const A_WEIGHTING_AT_4_KHZ_DB = 1;

  function createBurst(durationSec: number): SoundSignal {
    const burst = createTone(90, 4000);
    const floor = createTone(20);
    return (timeSec, sampleRate) => {
      const burstSec = timeSec - BURST_START_SEC;
      return burstSec >= 0 && burstSec < durationSec ? burst(burstSec, sampleRate) : floor(timeSec, sampleRate);
    };
  }

  it.each([
    ["fast", 1000, 0],
    ["fast", 200, -1],
    ["fast", 50, -4.8],
    ["fast", 10, -11.1],
    ["fast", 2, -18],
    ["fast", 1, -21],
    ["slow", 1000, -2],
    ["slow", 200, -7.4],
    ["slow", 50, -13.1],
    ["slow", 10, -20],
    ["slow", 2, -27],
  ] as const)(
    "gives a %s maximum for %i ms that is %d dB from the steady level",
    (timeWeighting, durationMs, expectedDb) => {
      const { max } = measureSound(createBurst(durationMs / 1000), 1.5, { timeWeighting });

      expectWithin(max, 90 + A_WEIGHTING_AT_4_KHZ_DB + expectedDb, 0.2);
    },
  );
});

describe.each(["A", "C"] as const)(
  "a low tone that is already sounding at the start, with %s weighting",
  (weighting) => {
    const PHASES_DEGREES = [0, 30, 60, 90, 120, 150];

    describe.each(WEIGHTING_TABLE.slice(1, 4))("at $frequencyHz Hz", (row) => {
      const steadyDb = 90 + row[weighting];

      function measureFromPhase(phaseDegrees: number) {
        const tone = createTone(90, row.frequencyHz);
        const shiftSec = phaseDegrees / 360 / row.frequencyHz;
        return measureSound((timeSec, sampleRate) => tone(timeSec + shiftSec, sampleRate), 0.5, { weighting });
      }

      it.each(PHASES_DEGREES)("adds no false peak from a phase of %i°", (phaseDegrees) => {
        expectWithin(measureFromPhase(phaseDegrees).peak, steadyDb + 3.01, 0.5);
      });

      it.each(PHASES_DEGREES)("adds no false maximum from a phase of %i°", (phaseDegrees) => {
        expectWithin(measureFromPhase(phaseDegrees).max, steadyDb, 0.5);
      });
    });
  },
);
