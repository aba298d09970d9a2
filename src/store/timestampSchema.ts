import * as z from "zod/mini";

/** Accepts exactly what `createTimestamp` writes. */
export const timestampSchema = z.iso.datetime({ offset: true, precision: 3 }).check(z.regex(/[+-]\d\d:\d\d$/));
