import { type Measurement, NO_SOUND, NO_VIBRATION } from "@/store/measurementSchema";

// Records with round, distinct values, so that a test can state what it expects as literals.

type RecordOf<Mode> = Extract<Measurement, { mode: Mode }>;

const COMMON_FIELDS = {
  schemaVersion: 1,
  source: "meter",
  startedAt: "2027-01-10T12:28:00.000+00:00",
  createdAt: "2027-01-10T12:30:00.000+00:00",
  durationSec: 120,
  freqWeighting: "A",
  timeWeighting: "fast",
  calibrationOffset: 0,
  baselineDb: 117,
  overloaded: false,
  levelBand: "moderate",
  note: "",
} as const;

const SOUND_FIELDS = {
  soundLeq: 62.5,
  soundMax: 74.2,
  soundMin: 38.1,
  soundPeak: 88.3,
  l10: 66.4,
  l50: 55.6,
  l90: 41.2,
  backgroundDb: 41.2,
  graph: [45, 50, 74.2, 60],
};

const VIBRATION_FIELDS = { vibRms: 0.2, vibMax: 0.4, vibPeak: 0.9, vibDb: 106, vibBackground: 0.1 };
const VIBRATION_GRAPH = [0.1, 0.2, 0.4, 0.15];

export function createSoundRecord(fields: Partial<RecordOf<"sound">> = {}): RecordOf<"sound"> {
  const values = { ...SOUND_FIELDS, ...NO_VIBRATION, vibBackground: null };
  return { ...COMMON_FIELDS, ...values, id: "sound", mode: "sound", tags: [], ...fields };
}

export function createVibrationRecord(fields: Partial<RecordOf<"vibration">> = {}): RecordOf<"vibration"> {
  const values = { ...NO_SOUND, ...VIBRATION_FIELDS, backgroundDb: null, graph: VIBRATION_GRAPH };
  return { ...COMMON_FIELDS, ...values, id: "vibration", mode: "vibration", tags: [], ...fields };
}

export function createBothRecord(fields: Partial<RecordOf<"both">> = {}): RecordOf<"both"> {
  const values = { ...SOUND_FIELDS, ...VIBRATION_FIELDS, vibGraph: VIBRATION_GRAPH };
  return { ...COMMON_FIELDS, ...values, id: "both", mode: "both", tags: [], ...fields };
}

/** Returns the times of a two-minute record that starts at the UTC time `start`, such as `2027-01-10T23:41`. */
export function createPeriod(start: string): Pick<Measurement, "startedAt" | "createdAt"> {
  const formatTime = (delayMs: number) =>
    new Date(Date.parse(`${start}Z`) + delayMs).toISOString().replace("Z", "+00:00");
  return { startedAt: formatTime(0), createdAt: formatTime(120_000) };
}

/** Returns records with the ids and notes `record-0`, `record-1` and so on, a minute apart and oldest first. */
export function createRecordSeries(count: number, fields: Partial<RecordOf<"sound">> = {}): Measurement[] {
  return Array.from({ length: count }, (_, index) => {
    const start = new Date(Date.UTC(2027, 0, 2, 12, index)).toISOString().slice(0, 16);
    return createSoundRecord({ id: `record-${index}`, note: `record-${index}`, ...createPeriod(start), ...fields });
  });
}
