import type { PcmBuffer } from "@/acoustics/types";
import type { Services } from "@/services/types";
import { Timeout } from "./Timeout";

const STALL_TIMEOUT_MS = 1000;
const MAX_RETRY_DELAY_MS = 4000;

interface MicrophoneStreamListener {
  onBuffer: (buffer: PcmBuffer) => void;
  /** Called whenever `confirmSignal` has not been called in time. */
  onStall: () => void;
}

/** Serialises the microphone's asynchronous `start` with `stop`, and restarts a stream that gives no signal. */
export class MicrophoneStream {
  private phase: "stopped" | "starting" | "started" = "stopped";
  private isEnabled = false;
  private stallCount = 0;
  private readonly stallTimeout = new Timeout(() => this.recoverFromStall());

  constructor(
    private readonly services: Pick<Services, "microphone" | "lifecycle" | "reportError">,
    private readonly listener: MicrophoneStreamListener,
  ) {}

  setEnabled(isEnabled: boolean): void {
    if (isEnabled === this.isEnabled) return;
    this.isEnabled = isEnabled;
    this.stallCount = 0;
    if (isEnabled) void this.startMicrophone();
    else this.stopMicrophone();
  }

  confirmSignal(): void {
    this.stallCount = 0;
    this.armStallTimeout();
  }

  private async startMicrophone(): Promise<void> {
    if (this.phase !== "stopped") return;
    this.phase = "starting";
    try {
      await this.services.microphone.start((buffer) => {
        if (this.isEnabled) this.listener.onBuffer(buffer);
      });
      this.phase = "started";
    } catch (error) {
      this.phase = "stopped";
      this.services.reportError(error);
    }
    if (this.isEnabled) this.armStallTimeout();
    else this.stopMicrophone();
  }

  /** A start in progress cannot be stopped; `startMicrophone` calls this again when it has finished. */
  private stopMicrophone(): void {
    this.stallTimeout.cancel();
    if (this.phase !== "started") return;
    this.phase = "stopped";
    this.services.microphone.stop();
  }

  private armStallTimeout(): void {
    this.stallTimeout.restart(Math.min(STALL_TIMEOUT_MS * 2 ** this.stallCount, MAX_RETRY_DELAY_MS));
  }

  private recoverFromStall(): void {
    this.listener.onStall();
    if (!this.isEnabled) return;
    // iOS refuses to activate the audio session under the call screen.
    if (this.services.lifecycle.getState() !== "active") {
      this.armStallTimeout();
      return;
    }
    this.stallCount += 1;
    this.stopMicrophone();
    void this.startMicrophone();
  }
}
