import { SoundMeter } from "@/acoustics/SoundMeter";
import type { FrequencyWeighting, PcmBuffer, SoundFrame } from "@/acoustics/types";
import type { MicrophonePermission, Services, Unsubscribe } from "@/services/types";
import { MicrophoneStream } from "./MicrophoneStream";
import { Observable } from "./Observable";

/** `idle`: nothing needs the sensor, or the app is in the background. */
export type SensorStatus = "idle" | "starting" | "running" | "unavailable";
export type SoundInputStatus = SensorStatus | "permissionRequired" | "denied";

interface SoundSubscriber {
  /** The weightings that its frames must contain besides A. */
  weightings?: readonly FrequencyWeighting[];
  /** `pcm` is overwritten after the call. */
  onFrame: (frame: SoundFrame, pcm: PcmBuffer) => void;
}

/** Delivers calibrated sound frames. The microphone runs only in the foreground and while there is a subscriber. */
export class SoundInput {
  readonly status = new Observable<SoundInputStatus>("idle");
  private subscribers: readonly SoundSubscriber[] = [];
  private permission: MicrophonePermission | null = null;
  private isForeground = false;
  private calibrationOffset = 0;
  private meter: SoundMeter | null = null;
  private readonly stream: MicrophoneStream;

  constructor(private readonly services: Pick<Services, "microphone" | "lifecycle" | "reportError">) {
    this.stream = new MicrophoneStream(services, {
      onBuffer: (buffer) => this.processBuffer(buffer),
      onStall: () => {
        this.restartFilters();
        this.status.setState("unavailable");
      },
    });
  }

  /** The level of 0 dBFS. */
  get referenceDb(): number {
    return this.services.microphone.baselineDb + this.calibrationOffset;
  }

  subscribe(subscriber: SoundSubscriber): Unsubscribe {
    this.setSubscribers([...this.subscribers, subscriber]);
    return () => this.setSubscribers(this.subscribers.filter((other) => other !== subscriber));
  }

  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    this.updateStream();
  }

  setCalibrationOffset(offsetDb: number): void {
    this.calibrationOffset = offsetDb;
    this.restartFilters();
  }

  /** Clears the filters, and seeds the detectors from the next frame. */
  restartFilters(): void {
    this.meter = null;
  }

  refreshPermission(): Promise<void> {
    return this.applyPermission(this.services.microphone.getPermission());
  }

  requestPermission(): Promise<void> {
    return this.applyPermission(this.services.microphone.requestPermission());
  }

  private async applyPermission(result: Promise<MicrophonePermission>): Promise<void> {
    try {
      this.permission = await result;
    } catch (error) {
      this.services.reportError(error);
      this.permission ??= "undetermined";
    }
    this.updateStream();
  }

  private setSubscribers(subscribers: readonly SoundSubscriber[]): void {
    this.subscribers = subscribers;
    this.meter?.setWeightings(this.getWeightings());
    this.updateStream();
  }

  private getWeightings(): FrequencyWeighting[] {
    return this.subscribers.flatMap(({ weightings = [] }) => weightings);
  }

  private updateStream(): void {
    const { permission } = this;
    const isNeeded = this.isForeground && this.subscribers.length > 0;
    const isEnabled = isNeeded && permission === "granted";
    this.stream.setEnabled(isEnabled);
    if (!isEnabled) this.restartFilters();

    const status = this.status.getState();
    if (permission === "denied") this.status.setState("denied");
    else if (permission === "undetermined") this.status.setState("permissionRequired");
    else if (!isNeeded) this.status.setState("idle");
    else if (status !== "running" && status !== "unavailable") this.status.setState("starting");
  }

  private processBuffer({ samples, sampleRate }: PcmBuffer): void {
    if (this.meter?.options.sampleRate !== sampleRate) {
      this.meter = new SoundMeter({
        sampleRate,
        referenceDb: this.referenceDb,
        onFrame: (frame, pcm) => this.deliverFrame(frame, pcm),
      });
      this.meter.setWeightings(this.getWeightings());
    }
    this.meter.processSamples(samples);
  }

  private deliverFrame(frame: SoundFrame, pcm: PcmBuffer): void {
    // The last subscriber can leave in the middle of a buffer that holds several frames.
    const { subscribers } = this;
    if (subscribers.length === 0) return;
    this.stream.confirmSignal();
    this.status.setState("running");
    for (const subscriber of subscribers) subscriber.onFrame(frame, pcm);
  }
}
