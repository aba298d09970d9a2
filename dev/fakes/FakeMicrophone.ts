import type { PcmBuffer } from "@/acoustics/types";
import type { Microphone, MicrophonePermission } from "@/services/types";
import { createTone, type SoundSignal } from "./soundSignals";

const DELIVERY_INTERVAL_MS = 100;

interface Stream {
  onBuffer: (buffer: PcmBuffer) => void;
  timer: ReturnType<typeof setInterval>;
  isDead: boolean;
}

/** Emits `signal` as PCM in real time. Like the real one, it ignores `stop` until `start` has resolved. */
export class FakeMicrophone implements Microphone {
  baselineDb = 117;
  permission: MicrophonePermission = "granted";
  /** The result of a request; null grants an undetermined permission and leaves any other as it is. */
  requestResult: MicrophonePermission | null = null;
  signal: SoundSignal = createTone(60);
  sampleRate = 48000;
  /** Samples per buffer; null gives 100 ms. */
  bufferLength: number | null = null;
  startDelayMs = 0;
  /** Every `start` that has not been stopped adds one, so a leak shows here. */
  readonly streams: Stream[] = [];
  private isInterrupted = false;
  private sampleIndex = 0;
  private dueSampleCount = 0;

  get isStreaming(): boolean {
    return this.streams.length > 0;
  }

  getPermission(): Promise<MicrophonePermission> {
    return Promise.resolve(this.permission);
  }

  requestPermission(): Promise<MicrophonePermission> {
    this.permission = this.requestResult ?? (this.permission === "denied" ? "denied" : "granted");
    return this.getPermission();
  }

  async start(onBuffer: Stream["onBuffer"]): Promise<void> {
    if (this.startDelayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.startDelayMs));
    if (this.isInterrupted) throw new Error("The audio session is held by a call.");
    const timer = setInterval(() => this.emitSound(DELIVERY_INTERVAL_MS / 1000), DELIVERY_INTERVAL_MS);
    this.streams.push({ onBuffer, timer, isDead: false });
  }

  stop(): void {
    clearInterval(this.streams.pop()?.timer);
  }

  /** A call on iOS: buffers stop for good, and `start` rejects until `endInterruption`. */
  beginInterruption(): void {
    this.isInterrupted = true;
    for (const stream of this.streams) stream.isDead = true;
  }

  endInterruption(): void {
    this.isInterrupted = false;
  }

  /** Delivers the buffers that `durationSec` more of the signal complete. */
  emitSound(durationSec: number): void {
    const bufferLength = this.bufferLength ?? this.sampleRate / 10;
    this.dueSampleCount += Math.round(durationSec * this.sampleRate);
    for (; this.dueSampleCount >= bufferLength; this.dueSampleCount -= bufferLength) {
      const liveStreams = this.streams.filter((stream) => !stream.isDead);
      if (liveStreams.length === 0) continue;
      const buffer = this.createBuffer(bufferLength);
      for (const stream of liveStreams) stream.onBuffer(buffer);
    }
  }

  private createBuffer(length: number): PcmBuffer {
    const { signal, sampleRate, sampleIndex } = this;
    const scale = 10 ** (-this.baselineDb / 20);
    const samples = new Float32Array(length);
    for (let index = 0; index < length; index++) {
      const sample = scale * signal((sampleIndex + index) / sampleRate, sampleRate);
      samples[index] = sample > 1 ? 1 : sample < -1 ? -1 : sample;
    }
    this.sampleIndex += length;
    return { samples, sampleRate };
  }
}
