import { getWeightedLevels, SoundAccumulator } from "@/acoustics/SoundAccumulator";
import type { SoundFrame } from "@/acoustics/types";
import { GraphBuffer } from "@/series/GraphBuffer";
import type { Services } from "@/services/types";
import { createMeasurement } from "@/store/createMeasurement";
import type { Measurement } from "@/store/measurementSchema";
import type { Settings } from "@/store/settingsSchema";
import { createTimestamp, type Timestamp } from "@/time/timestamp";
import { MS_PER_SECOND } from "@/time/units";
import type { VibrationReading } from "@/vibration/types";
import { VibrationAccumulator } from "@/vibration/VibrationAccumulator";
import { READING_DELAY_SEC } from "@/vibration/VibrationMeter";

/** Everything that the Meter has measured since its last reset, under one set of settings. */
export class MeterStatistics {
  readonly sound: SoundAccumulator;
  readonly vibration = new VibrationAccumulator();
  readonly soundGraph = new GraphBuffer();
  readonly vibrationGraph = new GraphBuffer();
  private startedAt: Timestamp | null = null;
  private endMs = 0;

  constructor(
    private readonly settings: Pick<Settings, "freqWeighting" | "timeWeighting" | "calibrationOffset">,
    private readonly services: Pick<Services, "clock" | "createId" | "microphone">,
  ) {
    this.sound = new SoundAccumulator(settings.freqWeighting, settings.timeWeighting);
  }

  addSound(frame: SoundFrame): void {
    const { freqWeighting, timeWeighting } = this.settings;
    this.sound.add(frame);
    this.soundGraph.add(getWeightedLevels(frame, freqWeighting)[timeWeighting].maxDb, frame.durationSec);
    this.extendPeriod(frame.durationSec, 0);
  }

  addVibration(reading: VibrationReading): void {
    this.vibration.add(reading);
    this.vibrationGraph.add(reading.rms, reading.durationSec);
    this.extendPeriod(reading.durationSec, READING_DELAY_SEC);
  }

  /** Returns null before the first valid reading. */
  createSnapshot(): Measurement | null {
    if (this.startedAt === null) return null;
    const { clock, createId, microphone } = this.services;
    const { freqWeighting, timeWeighting, calibrationOffset } = this.settings;
    const sound = this.sound.getStatistics();
    const vibration = this.vibration.getStatistics();
    return createMeasurement({
      id: createId(),
      source: "meter",
      startedAt: this.startedAt,
      createdAt: createTimestamp(clock, this.endMs),
      freqWeighting,
      timeWeighting,
      calibrationOffset,
      baselineDb: microphone.baselineDb,
      sound: sound && { statistics: sound, graph: this.soundGraph.getAllPoints(), background: sound.l90 },
      vibration: vibration && {
        statistics: vibration,
        graph: this.vibrationGraph.getAllPoints(),
        background: vibration.background,
      },
    });
  }

  private extendPeriod(durationSec: number, delaySec: number): void {
    const { clock } = this.services;
    const endMs = clock.getEpochMs() - delaySec * MS_PER_SECOND;
    this.startedAt ??= createTimestamp(clock, endMs - durationSec * MS_PER_SECOND);
    this.endMs = Math.max(this.endMs, endMs);
  }
}
