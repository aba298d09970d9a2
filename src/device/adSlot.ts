import type { AdSlot } from "@/services/types";

/** The app includes no ad network, so the slot is always empty. */
export function createAdSlot(): AdSlot {
  return { show: () => Promise.resolve(null), hide: () => undefined };
}
