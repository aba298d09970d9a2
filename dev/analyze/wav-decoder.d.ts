declare module "wav-decoder" {
  export const decode: {
    /** With `symmetric`, positive and negative samples share one scale factor. */
    sync(bytes: Buffer, options: { symmetric: boolean }): { sampleRate: number; channelData: Float32Array[] };
  };
}
