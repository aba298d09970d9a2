import { getDisplayLevel } from "@/acoustics/soundScale";
import { LEARNING_SEC } from "@/incidents/Background";
import { IncidentDetector } from "@/incidents/IncidentDetector";
import { type Incident, type Trigger, WATCHED_WEIGHTINGS } from "@/incidents/OpenIncident";
import type { Services, Unsubscribe } from "@/services/types";
import type { LiveSession } from "@/session/LiveSession";
import { Observable } from "@/session/Observable";
import type { AppStore } from "@/store/createStore";
import { checkpointRun } from "@/store/draftThunks";
import type { Measurement } from "@/store/measurementSchema";
import type { MonitorRunSummary } from "@/store/monitorRunSchema";
import type { Mode } from "@/store/settingsSchema";
import { createTimestamp, type Timestamp } from "@/time/timestamp";
import { MS_PER_SECOND } from "@/time/units";
import { READING_DELAY_SEC } from "@/vibration/VibrationMeter";
import { DraftWriter } from "./DraftWriter";
import { GapTracker } from "./GapTracker";

export const MAX_INCIDENT_COUNT = 1000;
const TICK_MS = 1000;
/** An incident in progress is written this often, so that a flat battery costs it at most a minute. */
const TICKS_PER_CHECKPOINT = 60;

type MonitorStatus =
  | { kind: "learning"; progress: number }
  /** In dB(A), or in m/s² when only vibration is monitored. */
  | { kind: "watching"; value: number; threshold: number }
  | { kind: "noSignal" }
  | { kind: "limitReached" };

export interface MonitorState {
  status: MonitorStatus;
  summary: MonitorRunSummary;
  /** Includes an incident in progress. */
  incidentCount: number;
  drafts: readonly Measurement[];
  hasUnwrittenDrafts: boolean;
  /** In Both: the phone is not lying flat, or its sensor has stopped. */
  isVibrationMissing: boolean;
}

interface MonitorDependencies {
  services: Services;
  store: AppStore;
  session: LiveSession;
}

/** One unattended run, from its construction until `stop`: it detects incidents and writes them as drafts. */
export class MonitorRun {
  /** Changes once a second, and when the run stops. */
  readonly state: Observable<MonitorState>;
  private readonly detector: IncidentDetector;
  private readonly gapTracker: GapTracker;
  /** Only in Both, where vibration can be missing while sound is measured. */
  private readonly vibrationGapTracker: GapTracker | null;
  private readonly draftWriter: DraftWriter;
  private readonly startedAt: Timestamp;
  /** The sensor that gaps and the display follow. */
  private readonly mainTrigger: Extract<Trigger, "A" | "vibration">;
  private subscriptions: Unsubscribe[] = [];
  private tickCount = 0;
  private latestValue = 0;
  private latestReadingMs = 0;

  constructor(
    private readonly dependencies: MonitorDependencies,
    mode: Mode,
  ) {
    const { services, store } = dependencies;
    this.mainTrigger = mode === "vibration" ? "vibration" : "A";
    this.startedAt = createTimestamp(services.clock);
    this.gapTracker = new GapTracker(services.clock.getEpochMs());
    this.vibrationGapTracker = mode === "both" ? new GapTracker(services.clock.getEpochMs()) : null;
    this.draftWriter = new DraftWriter(services, store);
    this.detector = new IncidentDetector(store.getState().settings.monitorMarginDb, (incident) =>
      this.finishIncident(incident),
    );
    this.state = new Observable(this.createState());
    this.subscribeToSources(mode);
  }

  /** Ends an incident in progress and writes the run's summary. Further calls do nothing. */
  stop(): void {
    const { subscriptions } = this;
    if (subscriptions.length === 0) return;
    this.subscriptions = [];
    for (const unsubscribe of subscriptions) unsubscribe();
    this.detector.closeIncident();
    this.writeCheckpoint();
    this.state.setState(this.createState());
  }

  private get hasReachedLimit(): boolean {
    return this.draftWriter.finishedCount >= MAX_INCIDENT_COUNT;
  }

  private subscribeToSources(mode: Mode): void {
    const { session, services } = this.dependencies;
    const ticker = setInterval(() => this.handleTick(), TICK_MS);
    this.subscriptions.push(
      () => clearInterval(ticker),
      services.lifecycle.subscribe((state) => {
        if (state !== "background") return;
        // The system may end the app at any time from here on.
        this.detector.closeIncident();
        this.writeCheckpoint();
      }),
    );
    if (mode !== "vibration") {
      this.subscriptions.push(
        session.soundInput.subscribe({
          weightings: WATCHED_WEIGHTINGS,
          onFrame: (frame) => {
            this.addMainReading(getDisplayLevel(frame.levels.A.fast.levelDb));
            this.detector.addSound(frame, this.advanceReadingTime());
          },
        }),
      );
    }
    if (mode !== "sound") {
      this.subscriptions.push(
        session.vibrationInput.subscribe({
          onReading: (reading) => {
            if (mode === "vibration") this.addMainReading(reading.rms);
            this.vibrationGapTracker?.addReading(services.clock.getEpochMs());
            this.detector.addVibration(reading, this.advanceReadingTime() - READING_DELAY_SEC * MS_PER_SECOND);
          },
        }),
      );
    }
  }

  private addMainReading(value: number): void {
    this.latestValue = value;
    const nowMs = this.dependencies.services.clock.getEpochMs();
    if (!this.gapTracker.addReading(nowMs)) return;
    this.detector.closeIncident();
    this.latestReadingMs = nowMs;
  }

  /**
   * Returns the time of the current reading. The detector needs readings in order, so after a clock correction too
   * small to count as a gap, this time stands still until the clock has caught up.
   */
  private advanceReadingTime(): number {
    this.latestReadingMs = Math.max(this.latestReadingMs, this.dependencies.services.clock.getEpochMs());
    return this.latestReadingMs;
  }

  private handleTick(): void {
    const next = this.createState();
    const hasLostSignal = next.status.kind === "noSignal" && this.state.getState().status.kind !== "noSignal";
    if (hasLostSignal) this.detector.closeIncident();
    this.tickCount += 1;
    if (this.tickCount % TICKS_PER_CHECKPOINT === 0) this.writeCheckpoint();
    // Closing an incident can reach the limit and stop the run, whose final state is newer than `next`.
    if (this.subscriptions.length > 0) this.state.setState(next);
  }

  private finishIncident(incident: Incident): void {
    this.draftWriter.writeFinishedIncident(incident);
    if (this.hasReachedLimit) this.stop();
    else this.writeCheckpoint();
  }

  private writeCheckpoint(): void {
    const openIncident = this.detector.getOpenIncident();
    if (openIncident) this.draftWriter.writeOpenIncident(openIncident);
    void this.dependencies.store.dispatch(checkpointRun(this.createSummary()));
  }

  private createSummary(): MonitorRunSummary {
    const { clock } = this.dependencies.services;
    return {
      schemaVersion: 1,
      startedAt: this.startedAt,
      endedAt: createTimestamp(clock),
      sensor: this.mainTrigger === "A" ? "sound" : "vibration",
      background: this.detector.getBackgrounds()[this.mainTrigger],
      hasReachedLimit: this.hasReachedLimit,
      ...this.gapTracker.getSummary(clock.getEpochMs()),
    };
  }

  private getStatus(): MonitorStatus {
    if (this.hasReachedLimit) return { kind: "limitReached" };
    if (this.gapTracker.getOpenGap(this.dependencies.services.clock.getEpochMs())) return { kind: "noSignal" };
    const threshold = this.detector.getThreshold(this.mainTrigger);
    if (threshold !== null) return { kind: "watching", value: this.latestValue, threshold };
    return { kind: "learning", progress: this.detector.getLearnedSec(this.mainTrigger) / LEARNING_SEC };
  }

  private createState(): MonitorState {
    const { services, store } = this.dependencies;
    const { items, unwrittenIds } = store.getState().drafts;
    return {
      status: this.getStatus(),
      summary: this.createSummary(),
      incidentCount: this.draftWriter.finishedCount + Number(this.detector.hasOpenIncident),
      drafts: items,
      isVibrationMissing: Boolean(this.vibrationGapTracker?.getOpenGap(services.clock.getEpochMs())),
      hasUnwrittenDrafts: unwrittenIds.length > 0,
    };
  }
}
