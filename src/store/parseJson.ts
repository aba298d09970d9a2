import type * as z from "zod/mini";

type ParseResult<Value> = { success: true; data: Value } | { success: false; error: unknown };

/** Parses and validates stored text. Invalid JSON and an invalid value are both reported in the result. */
export function parseJson<Value>(schema: z.ZodMiniType<Value>, text: string): ParseResult<Value> {
  try {
    return schema.safeParse(JSON.parse(text));
  } catch (error) {
    return { success: false, error };
  }
}
