import { BYTE_ORDER_MARK, unparse } from "papaparse";
import { type BatchOptions, mapBatches } from "@/series/batches";
import type { Measurement } from "@/store/measurementSchema";

const COLUMNS = [
  "createdAt",
  "mode",
  "freqWeighting",
  "timeWeighting",
  "soundLeq",
  "soundMax",
  "soundMin",
  "soundPeak",
  "l10",
  "l50",
  "l90",
  "vibRms",
  "vibMax",
  "vibDb",
  "calibrationOffset",
  "note",
] as const;

const NEWLINE = "\r\n";
const BATCH_SIZE = 200;

const ROW_OPTIONS = {
  newline: NEWLINE,
  quotes: COLUMNS.map((column) => column === "note"),
  // Applies to strings only, so a negative offset stays a number. Papa Parse's default pattern misses a note that
  // contains a line break.
  escapeFormulae: /^[=+\-@\t\r]/,
};

/** Returns `records` as CSV in their given order, with a byte order mark so that Excel reads it as UTF-8. */
export async function createCsv(
  records: readonly Measurement[],
  onProgress?: BatchOptions["onProgress"],
): Promise<string> {
  const formatRows = (batch: Measurement[]) =>
    unparse(
      batch.map((record) => COLUMNS.map((column) => record[column])),
      ROW_OPTIONS,
    );
  const batches = await mapBatches(records, formatRows, { batchSize: BATCH_SIZE, onProgress });
  return BYTE_ORDER_MARK + [unparse([[...COLUMNS]]), ...batches].join(NEWLINE);
}
