import * as z from "zod/mini";
import { timestampSchema } from "./timestampSchema";

/** What the review shows about a Monitor run, besides its incidents. */
export const monitorRunSchema = z.object({
  schemaVersion: z.literal(1),
  startedAt: timestampSchema,
  /** The end of the run, or the last checkpoint if the app was closed during it. */
  endedAt: timestampSchema,
  /** The last background: dB(A), or m/s² if only vibration was monitored. Null if it was never learned. */
  background: z.nullable(z.number()),
  sensor: z.enum(["sound", "vibration"]),
  unmeasuredSec: z.number(),
  /** The longest of the periods that `unmeasuredSec` sums up. */
  gaps: z.array(z.object({ startMs: z.number(), endMs: z.number() })),
  hasReachedLimit: z.boolean(),
});

export type MonitorRunSummary = z.infer<typeof monitorRunSchema>;
