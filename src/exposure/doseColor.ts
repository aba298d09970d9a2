import { BAND_MARK_COLORS } from "@/ui/tokens";

/** Returns the colour for a fraction of a daily limit. */
export function getDoseColor(fraction: number): string {
  if (fraction >= 1) return BAND_MARK_COLORS.dangerous;
  return fraction >= 0.5 ? BAND_MARK_COLORS.harmful : BAND_MARK_COLORS.quiet;
}
