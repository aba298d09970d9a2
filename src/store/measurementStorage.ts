import { type BatchOptions, mapBatches } from "@/series/batches";
import { getEpochMs } from "@/time/timestamp";
import { type Measurement, measurementSchema } from "./measurementSchema";
import { parseJson } from "./parseJson";
import type { StoreServices } from "./thunk";

type Collection = "records" | "drafts";

const READ_BATCH_SIZE = 100;

export interface ReadResult {
  measurements: Measurement[];
  unreadableCount: number;
}

export function getRecordKey({ createdAt, id }: Measurement): string {
  return `records:${getEpochMs(createdAt)}:${id}`;
}

export function getDraftKey({ id }: Measurement): string {
  return `drafts:${id}`;
}

/** Returns the keys of `collection` in descending order, which for records is newest first. */
export function selectKeys(allKeys: readonly string[], collection: Collection): string[] {
  return allKeys
    .filter((key) => key.startsWith(`${collection}:`))
    .sort()
    .reverse();
}

/** Returns null for an invalid value, and nothing for a key that has been removed. */
async function readKeys({ storage, reportError }: StoreServices, keys: string[]): Promise<(Measurement | null)[]> {
  const values = new Map(await storage.multiGet(keys));
  return keys.flatMap((key) => {
    const text = values.get(key) ?? null;
    if (text === null) return [];
    const result = parseJson(measurementSchema, text);
    // Immer skips a frozen object; otherwise it would walk every graph point when the value enters the store.
    if (result.success) return Object.freeze(result.data);
    reportError(new Error(`Stored value of key=${key} is invalid.`, { cause: result.error }));
    return null;
  });
}

/**
 * One value that the database cannot read rejects the whole `multiGet`, so a rejected batch is read again key by key.
 * Rejects only if every key does, which means that storage itself is failing.
 */
async function readBatch(services: StoreServices, keys: string[]): Promise<(Measurement | null)[]> {
  try {
    return await readKeys(services, keys);
  } catch (error) {
    const results = await Promise.allSettled(keys.map((key) => readKeys(services, [key])));
    if (results.every(({ status }) => status === "rejected")) throw error;
    services.reportError(error);
    return results.flatMap((result) => (result.status === "fulfilled" ? result.value : null));
  }
}

/** Reads `keys` in order. A value that is invalid or cannot be read is counted and left in storage. */
export async function readMeasurements(
  services: StoreServices,
  keys: readonly string[],
  onProgress?: BatchOptions["onProgress"],
): Promise<ReadResult> {
  const batches = await mapBatches(keys, (batch) => readBatch(services, batch), {
    batchSize: READ_BATCH_SIZE,
    onProgress,
  });
  const results = batches.flat();
  const measurements = results.filter((result) => result !== null);
  return { measurements, unreadableCount: results.length - measurements.length };
}

/**
 * Changes the value of `key` from `previous` to `next`, where null means absent. On iOS a failed write stays in
 * AsyncStorage's memory and reaches the disk with a later one, so a failure restores `previous` before it rejects.
 */
export async function replaceMeasurement(
  { storage, reportError }: StoreServices,
  key: string,
  { previous, next }: { previous: Measurement | null; next: Measurement | null },
): Promise<void> {
  const writeValue = (value: Measurement | null) =>
    value ? storage.setItem(key, JSON.stringify(value)) : storage.removeItem(key);
  try {
    await writeValue(next);
  } catch (error) {
    await writeValue(previous).catch(reportError);
    throw error;
  }
}
