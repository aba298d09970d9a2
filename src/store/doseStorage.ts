import * as z from "zod/mini";
import { createDoseDay, type DoseDay } from "@/dose/doseDay";
import type { KeyValueStorage } from "@/services/types";
import type { DateKey } from "@/time/timestamp";
import { timestampSchema } from "./timestampSchema";

const SCHEMA_VERSION = 1;
const totalSchema = z.number().check(z.gte(0));

const doseDaySchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  nioshDose: totalSchema,
  oshaDose: totalSchema,
  vibA8Sum: totalSchema,
  soundDurationSec: totalSchema,
  vibrationDurationSec: totalSchema,
  uncountedSec: totalSchema,
  updatedAt: z.nullable(timestampSchema),
  lastSound: z.nullable(z.object({ at: timestampSchema, levelDba: z.number() })),
});

const getKey = (date: DateKey) => `dose:${date}`;

/** Returns an empty day if none is stored. Rejects if the read fails or the stored value is invalid. */
export async function readDoseDay(storage: KeyValueStorage, date: DateKey): Promise<DoseDay> {
  const text = await storage.getItem(getKey(date));
  return text === null ? createDoseDay(date) : { ...doseDaySchema.parse(JSON.parse(text)), date };
}

export function writeDoseDay(storage: KeyValueStorage, day: DoseDay): Promise<void> {
  return storage.setItem(getKey(day.date), JSON.stringify({ ...day, schemaVersion: SCHEMA_VERSION }));
}
