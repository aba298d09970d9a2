import { getWeightedLevels } from "@/acoustics/SoundAccumulator";
import { getDisplayLevel } from "@/acoustics/soundScale";
import type { SoundFrame } from "@/acoustics/types";
import { hasReached } from "@/series/duration";
import type { Services, Unsubscribe } from "@/services/types";
import type { Measurement } from "@/store/measurementSchema";
import type { Mode, Settings } from "@/store/settingsSchema";
import { MS_PER_MINUTE } from "@/time/units";
import type { LiveVibration } from "@/vibration/types";
import { BandHold } from "./BandHold";
import type { DoseRecorder } from "./DoseRecorder";
import {
  getLiveBand,
  getSensorState,
  INITIAL_METER_STATE,
  type LiveSound,
  type SoundState,
  type VibrationState,
} from "./meterState";
import { MeterStatistics } from "./MeterStatistics";
import { Observable } from "./Observable";
import type { SoundInput } from "./SoundInput";
import type { VibrationInput } from "./VibrationInput";

/** Five updates a second are as many as a reader can follow. */
const PUBLISH_INTERVAL_SEC = 0.2;
const OVERLOAD_HOLD_SEC = 1;
/** After a longer break, measuring continues with new statistics. */
const MAX_BREAK_MS = 5 * MS_PER_MINUTE;

export interface MeterConfiguration extends Pick<Settings, "freqWeighting" | "timeWeighting" | "calibrationOffset"> {
  mode: Mode;
}

interface LiveMeterDependencies {
  services: Services;
  soundInput: SoundInput;
  vibrationInput: VibrationInput;
  doseRecorder: DoseRecorder;
}

/** The Meter screen's measurement: it feeds statistics and dose from the mode's sensors, and publishes what to show. */
export class LiveMeter {
  readonly state = new Observable(INITIAL_METER_STATE);
  /** The result of the last `captureSnapshot`, which the Save sheet and the card show. */
  snapshot: Measurement | null = null;
  private statistics: MeterStatistics;
  private readonly bandHold = new BandHold();
  private subscriptions: Unsubscribe[] = [];
  private isPaused = false;
  private liveSound: LiveSound | undefined;
  private liveVibration: LiveVibration | undefined;
  private secSinceOverload = Infinity;
  private secSincePublish = Infinity;
  private lastFrameMs = Infinity;

  constructor(
    private readonly dependencies: LiveMeterDependencies,
    private configuration: MeterConfiguration,
  ) {
    const { services, soundInput, vibrationInput, doseRecorder } = dependencies;
    this.statistics = new MeterStatistics(configuration, services);
    soundInput.status.subscribe(() => {
      doseRecorder.interruptSound();
      if (!this.isPaused) this.liveSound = undefined;
      this.publishChange();
    });
    vibrationInput.status.subscribe(() => {
      doseRecorder.commitVibration();
      if (!this.isPaused) this.liveVibration = undefined;
      this.publishChange();
    });
  }

  /** Applies new settings with new statistics, so that no record mixes two settings. */
  configure(configuration: MeterConfiguration): void {
    this.configuration = configuration;
    if (this.isPaused) this.liveSound = this.liveVibration = undefined;
    this.updateSubscriptions();
    this.reset();
  }

  setPaused(isPaused: boolean): void {
    this.isPaused = isPaused;
    this.updateSubscriptions();
    this.dependencies.doseRecorder.interruptSound();
    this.publishChange();
  }

  reset(): void {
    const { services, soundInput, vibrationInput, doseRecorder } = this.dependencies;
    this.statistics = new MeterStatistics(this.configuration, services);
    soundInput.restartFilters();
    vibrationInput.restartFilters();
    doseRecorder.interruptSound();
    this.publishChange();
  }

  captureSnapshot(): void {
    this.snapshot = this.statistics.createSnapshot();
  }

  /** Subscribes anew before it unsubscribes, so that a sensor which is still needed keeps running. */
  private updateSubscriptions(): void {
    const { soundInput, vibrationInput, doseRecorder } = this.dependencies;
    const { mode, freqWeighting } = this.configuration;
    const previousSubscriptions = this.subscriptions;
    this.subscriptions = [];
    if (!this.isPaused && mode !== "vibration") {
      this.subscriptions.push(
        soundInput.subscribe({ weightings: [freqWeighting], onFrame: (frame) => this.addSoundFrame(frame) }),
      );
    }
    if (!this.isPaused && mode !== "sound") {
      this.subscriptions.push(
        vibrationInput.subscribe({
          onLive: (live) => this.addLiveVibration(live),
          onReading: (reading) => {
            this.statistics.addVibration(reading);
            doseRecorder.addVibration(reading);
          },
        }),
      );
    }
    for (const unsubscribe of previousSubscriptions) unsubscribe();
  }

  private addSoundFrame(frame: SoundFrame): void {
    const { doseRecorder } = this.dependencies;
    const { freqWeighting, timeWeighting } = this.configuration;
    this.expireStatistics();
    this.statistics.addSound(frame);
    doseRecorder.addSound(frame);
    this.secSinceOverload = frame.isOverloaded ? 0 : this.secSinceOverload + frame.durationSec;
    this.liveSound = {
      levelDb: getDisplayLevel(getWeightedLevels(frame, freqWeighting)[timeWeighting].levelDb),
      isOverloaded: this.secSinceOverload < OVERLOAD_HOLD_SEC,
      exposure: doseRecorder.getRecentExposure(),
    };
    this.publishPeriodically(frame.durationSec);
  }

  private addLiveVibration(live: LiveVibration): void {
    this.expireStatistics();
    this.liveVibration = live;
    // While sound is measured, its frames publish both sensors.
    if (this.state.getState().sound.kind !== "measuring") this.publishPeriodically(live.durationSec);
  }

  private expireStatistics(): void {
    const { services } = this.dependencies;
    const nowMs = services.clock.getEpochMs();
    if (nowMs - this.lastFrameMs > MAX_BREAK_MS) this.statistics = new MeterStatistics(this.configuration, services);
    this.lastFrameMs = nowMs;
  }

  private publishPeriodically(elapsedSec: number): void {
    this.secSincePublish += elapsedSec;
    if (!hasReached(this.secSincePublish, PUBLISH_INTERVAL_SEC)) return;
    this.secSincePublish = 0;
    this.publishState();
  }

  /** Publishes now, and again with the next frame. */
  private publishChange(): void {
    this.secSincePublish = Infinity;
    this.publishState();
  }

  private publishState(): void {
    const { isPaused, statistics } = this;
    const sound = this.getSoundState();
    const vibration = this.getVibrationState();
    this.state.setState({
      isPaused,
      sound,
      vibration,
      band: this.bandHold.holdBand(getLiveBand(sound, vibration), this.dependencies.services.clock.getEpochMs()),
      soundStatistics: statistics.sound.getStatistics(),
      vibrationStatistics: statistics.vibration.getStatistics(),
      soundGraph: statistics.soundGraph.graph,
      vibrationGraph: statistics.vibrationGraph.graph,
    });
  }

  private getSoundState(): SoundState {
    const status = this.dependencies.soundInput.status.getState();
    if (this.configuration.mode === "vibration") return { kind: "off" };
    if (status === "permissionRequired" || status === "denied") return { kind: status };
    return getSensorState(status, this.isPaused, this.liveSound);
  }

  private getVibrationState(): VibrationState {
    if (this.configuration.mode === "sound") return { kind: "off" };
    return getSensorState(this.dependencies.vibrationInput.status.getState(), this.isPaused, this.liveVibration);
  }
}
