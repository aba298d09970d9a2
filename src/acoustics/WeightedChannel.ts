import { convertPowerToDb } from "@/series/numbers";
import type { FrequencyWeighting, WeightedLevels } from "./types";
import { designWeightingFilter, type WeightingFilter } from "./weightingFilter";

/** The detectors advance once per block: 0.6 ms at 48 kHz, which changes a Fast maximum by at most 0.01 dB. */
export const BLOCK_LENGTH = 30;

/** Time constants of IEC 61672-1:2013, 5.8. */
const FAST_TIME_CONSTANT_SEC = 0.125;
const SLOW_TIME_CONSTANT_SEC = 1;

/** −0.2 dBFS. A resampled or 16-bit stream clips slightly below 1. */
const CLIPPING_AMPLITUDE = 0.98;

interface ChannelFrame extends WeightedLevels {
  /** True if an input sample reached full scale. */
  isClipped: boolean;
}

/** One frequency weighting with its Fast and Slow detectors. */
export class WeightedChannel {
  private readonly filter: WeightingFilter;
  private readonly fastK: number;
  private readonly slowK: number;
  private filterState = { low1: 0, low2: 0, lowerMid: 0, upperMid: 0, lowPass1: 0, lowPass2: 0 };
  /** The detectors, in units of the sum of squares of one block. */
  private fast = 0;
  private slow = 0;
  private isSeeded = false;

  /** `referenceDb` is the level of a mean square of 1. */
  constructor(
    weighting: FrequencyWeighting,
    sampleRate: number,
    private readonly referenceDb: number,
  ) {
    this.filter = designWeightingFilter(weighting, sampleRate);
    this.fastK = 1 - Math.exp(-BLOCK_LENGTH / sampleRate / FAST_TIME_CONSTANT_SEC);
    this.slowK = 1 - Math.exp(-BLOCK_LENGTH / sampleRate / SLOW_TIME_CONSTANT_SEC);
  }

  /** `frame.length` must be a multiple of BLOCK_LENGTH. */
  measureFrame(frame: Float32Array): ChannelFrame {
    return this.isSeeded ? this.processFrame(frame) : this.processFirstFrame(frame);
  }

  /**
   * Starting from rest would add a click to the peak and a ramp to the minimum. The first half of the frame therefore
   * only settles the filter (50 ms is 6.5 time constants of its slowest pole). The second half gives the frame's
   * levels, with the detectors starting at its mean.
   */
  private processFirstFrame(frame: Float32Array): ChannelFrame {
    const settlingLength = Math.floor(frame.length / 2 / BLOCK_LENGTH) * BLOCK_LENGTH;
    const settledSamples = frame.subarray(settlingLength);
    const { isClipped } = this.processFrame(frame.subarray(0, settlingLength));
    const { filterState } = this;
    const { blockMean } = this.processFrame(settledSamples);
    this.filterState = filterState;
    this.fast = blockMean;
    this.slow = blockMean;
    this.isSeeded = true;
    const levels = this.processFrame(settledSamples);
    return { ...levels, isClipped: isClipped || levels.isClipped };
  }

  /** The hot loop. State lives in locals, because a property access costs several arithmetic operations on Hermes. */
  private processFrame(frame: Float32Array): ChannelFrame & { blockMean: number } {
    const { lowK, lowerMidK, upperMidK, lowPassPole, lowPassZero, powerGain } = this.filter;
    const { fastK, slowK } = this;
    const { length } = frame;
    let { low1, low2, lowerMid, upperMid, lowPass1, lowPass2 } = this.filterState;
    let { fast, slow } = this;
    let fastMax = 0;
    let slowMax = 0;
    let fastMin = Infinity;
    let slowMin = Infinity;
    let peakSquare = 0;
    let frameSum = 0;
    let isClipped = false;
    const clippingSquare = CLIPPING_AMPLITUDE ** 2;

    for (let index = 0; index < length;) {
      let blockSum = 0;
      const blockEnd = index + BLOCK_LENGTH;
      // With the test at the end, Hermes emits half as many register moves for each sample.
      do {
        let sample = frame[index] as number;
        if (sample * sample > clippingSquare) isClipped = true;

        sample -= low1;
        low1 += lowK * sample;
        sample -= low2;
        low2 += lowK * sample;
        sample -= lowerMid;
        lowerMid += lowerMidK * sample;
        sample -= upperMid;
        upperMid += upperMidK * sample;

        lowPass1 = sample + lowPassPole * lowPass1;
        sample = lowPassZero * lowPass2;
        lowPass2 = lowPass1 + lowPassPole * lowPass2;
        sample += lowPass2;

        const square = sample * sample;
        blockSum += square;
        if (square > peakSquare) peakSquare = square;
      } while (++index < blockEnd);
      frameSum += blockSum;
      fast += fastK * (blockSum - fast);
      slow += slowK * (blockSum - slow);
      if (fast > fastMax) fastMax = fast;
      if (fast < fastMin) fastMin = fast;
      if (slow > slowMax) slowMax = slow;
      if (slow < slowMin) slowMin = slow;
    }

    this.filterState = { low1, low2, lowerMid, upperMid, lowPass1, lowPass2 };
    this.fast = fast;
    this.slow = slow;

    const blockMean = (frameSum * BLOCK_LENGTH) / length;
    const getLevelDb = (blockSum: number) => this.referenceDb + convertPowerToDb((blockSum * powerGain) / BLOCK_LENGTH);
    return {
      blockMean,
      isClipped,
      leqDb: getLevelDb(blockMean),
      peakDb: getLevelDb(peakSquare * BLOCK_LENGTH),
      fast: { levelDb: getLevelDb(fast), maxDb: getLevelDb(fastMax), minDb: getLevelDb(fastMin) },
      slow: { levelDb: getLevelDb(slow), maxDb: getLevelDb(slowMax), minDb: getLevelDb(slowMin) },
    };
  }
}
