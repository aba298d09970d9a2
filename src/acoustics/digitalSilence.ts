/** About 10 ms. The self-noise of a working microphone never rounds to zero for this long. */
const MIN_SILENCE_LENGTH = 512;

/**
 * Removes a run of zeros from either end of `samples`, without copying. The system delivers such runs while it mutes
 * the microphone. The result is empty for an all-zero buffer.
 */
export function trimDigitalSilence(samples: Float32Array): Float32Array {
  let start = 0;
  while (samples[start] === 0) start += 1;
  if (start === samples.length) return samples.subarray(start);
  if (start < MIN_SILENCE_LENGTH) start = 0;

  let end = samples.length;
  while (end > start && samples[end - 1] === 0) end -= 1;
  if (samples.length - end < MIN_SILENCE_LENGTH) end = samples.length;

  return samples.subarray(start, end);
}
