import type { PageFormat } from "@/services/types";

const MARGIN_PT = 36;
const A4: PageFormat = { widthPt: 595, heightPt: 842, marginPt: MARGIN_PT };
const LETTER: PageFormat = { widthPt: 612, heightPt: 792, marginPt: MARGIN_PT };

/** The regions whose paper size is US Letter in Unicode CLDR. */
const LETTER_REGIONS = ["BZ", "CA", "CL", "CO", "CR", "GT", "MX", "NI", "PA", "PH", "PR", "SV", "US", "VE"];

export function getPageFormat(regionCode: string | null): PageFormat {
  return regionCode !== null && LETTER_REGIONS.includes(regionCode) ? LETTER : A4;
}
