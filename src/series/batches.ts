/** Lets timers, sensor events and rendering run before the caller continues. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export interface BatchOptions {
  batchSize: number;
  /** Receives the fraction done, from 0 to 1, after each batch. */
  onProgress?: (fraction: number) => void;
}

/** Maps `items` a batch at a time and yields between batches, so that long work leaves the screen responsive. */
export async function mapBatches<Item, Result>(
  items: readonly Item[],
  mapBatch: (batch: Item[]) => Result | Promise<Result>,
  { batchSize, onProgress }: BatchOptions,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < items.length; start += batchSize) {
    if (start > 0) await yieldToEventLoop();
    results.push(await mapBatch(items.slice(start, start + batchSize)));
    onProgress?.(Math.min(1, (start + batchSize) / items.length));
  }
  return results;
}
