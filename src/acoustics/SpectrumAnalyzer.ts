import FFT from "fft.js";
import { convertPowerToDb } from "@/series/numbers";
import { getLowerEdgeHz, NOMINAL_FREQUENCIES_HZ } from "./thirdOctaveBands";

const WINDOW_LENGTH = 16384;
/** The mean square of the Hann window. */
const WINDOW_POWER = 3 / 8;
/** Two 100 ms frames: five spectra a second. */
const FRAMES_PER_SPECTRUM = 2;

/** Computes unweighted third-octave levels from consecutive frames. It holds about a third of a second of audio. */
export class SpectrumAnalyzer {
  private readonly fft = new FFT(WINDOW_LENGTH);
  private readonly window = new Float64Array(WINDOW_LENGTH).map(
    (_, index) => 0.5 - 0.5 * Math.cos((2 * Math.PI * index) / WINDOW_LENGTH),
  );
  private readonly recentSamples = new Float32Array(WINDOW_LENGTH);
  private readonly windowedSamples = new Float64Array(WINDOW_LENGTH);
  /** Interleaved real and imaginary parts. */
  private readonly bins = new Float64Array(2 * WINDOW_LENGTH);
  private sampleCount = 0;
  private frameCount = 0;

  constructor(readonly sampleRate: number) {}

  /**
   * Returns one level per band in dB(Z), or null between two spectra and until the window has filled.
   * `referenceDb` is the level of 0 dBFS.
   */
  processFrame(frame: Float32Array, referenceDb: number): number[] | null {
    // At 192 kHz a frame is longer than the window.
    const samples = frame.subarray(-WINDOW_LENGTH);
    this.recentSamples.set(this.recentSamples.subarray(samples.length));
    this.recentSamples.set(samples, WINDOW_LENGTH - samples.length);
    this.sampleCount += samples.length;
    this.frameCount += 1;
    if (this.sampleCount < WINDOW_LENGTH || this.frameCount % FRAMES_PER_SPECTRUM !== 0) return null;

    const { recentSamples, window, windowedSamples } = this;
    for (let index = 0; index < WINDOW_LENGTH; index++) {
      windowedSamples[index] = (recentSamples[index] as number) * (window[index] as number);
    }
    this.fft.realTransform(this.bins, windowedSamples);
    return NOMINAL_FREQUENCIES_HZ.map((_, bandIndex) => referenceDb + this.getBandLevelDbfs(bandIndex));
  }

  /** Sums the bins of a band. A bin that straddles an edge counts by its overlap: the 25 Hz band is two bins wide. */
  private getBandLevelDbfs(bandIndex: number): number {
    const { bins } = this;
    const getBinPosition = (frequencyHz: number) =>
      Math.min((frequencyHz * WINDOW_LENGTH) / this.sampleRate + 0.5, WINDOW_LENGTH / 2);
    const start = getBinPosition(getLowerEdgeHz(bandIndex));
    const end = getBinPosition(getLowerEdgeHz(bandIndex + 1));

    let power = 0;
    for (let bin = Math.floor(start); bin < end; bin++) {
      const real = bins[2 * bin] as number;
      const imaginary = bins[2 * bin + 1] as number;
      const overlap = (bin + 1 < end ? bin + 1 : end) - (bin > start ? bin : start);
      power += overlap * (real * real + imaginary * imaginary);
    }
    // The factor 2 adds the negative frequencies.
    return convertPowerToDb((2 * power) / (WINDOW_LENGTH ** 2 * WINDOW_POWER));
  }
}
