/** Parses a typed number with a decimal point or comma, a sign, or full-width digits. Returns null for anything else. */
export function parseDecimal(text: string): number | null {
  const normalized = text.normalize("NFKC").trim().replace(",", ".").replace("−", "-");
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(normalized) ? Number(normalized) : null;
}
