import { trimDigitalSilence } from "./digitalSilence";
import type { FrequencyWeighting, PcmBuffer, SoundFrame } from "./types";
import { BLOCK_LENGTH, WeightedChannel } from "./WeightedChannel";

const FRAME_SEC = 0.1;

interface SoundMeterOptions {
  sampleRate: number;
  /** The level of 0 dBFS: the microphone's baseline plus the calibration offset. */
  referenceDb: number;
  /** Receives each frame with its samples, which are overwritten after the call. */
  onFrame: (frame: SoundFrame, pcm: PcmBuffer) => void;
}

/** Turns PCM buffers of any length into 100 ms frames of levels. It holds at most one frame of audio. */
export class SoundMeter {
  private readonly pcm: PcmBuffer;
  private readonly channelA: WeightedChannel;
  private optionalChannels: { weighting: FrequencyWeighting; channel: WeightedChannel }[] = [];
  private filledLength = 0;

  constructor(readonly options: SoundMeterOptions) {
    const { sampleRate, referenceDb } = options;
    const frameLength = Math.round((sampleRate * FRAME_SEC) / BLOCK_LENGTH) * BLOCK_LENGTH;
    this.pcm = { samples: new Float32Array(frameLength), sampleRate };
    this.channelA = new WeightedChannel("A", sampleRate, referenceDb);
  }

  /** Selects the weightings to compute. A is always computed, and a weighting that stays selected keeps its state. */
  setWeightings(weightings: readonly FrequencyWeighting[]): void {
    const { sampleRate, referenceDb } = this.options;
    this.optionalChannels = [...new Set(weightings)]
      .filter((weighting) => weighting !== "A")
      .map(
        (weighting) =>
          this.optionalChannels.find((entry) => entry.weighting === weighting) ?? {
            weighting,
            channel: new WeightedChannel(weighting, sampleRate, referenceDb),
          },
      );
  }

  processSamples(samples: Float32Array): void {
    const frameSamples = this.pcm.samples;
    let remaining = trimDigitalSilence(samples);
    while (remaining.length > 0) {
      const chunk = remaining.subarray(0, frameSamples.length - this.filledLength);
      frameSamples.set(chunk, this.filledLength);
      this.filledLength += chunk.length;
      remaining = remaining.subarray(chunk.length);
      if (this.filledLength === frameSamples.length) {
        this.filledLength = 0;
        this.options.onFrame(this.measureFrame(), this.pcm);
      }
    }
  }

  private measureFrame(): SoundFrame {
    const { samples, sampleRate } = this.pcm;
    const levelsA = this.channelA.measureFrame(samples);
    const levels: SoundFrame["levels"] = { A: levelsA };
    for (const { weighting, channel } of this.optionalChannels) levels[weighting] = channel.measureFrame(samples);
    return { durationSec: samples.length / sampleRate, isOverloaded: levelsA.isClipped, levels };
  }
}
