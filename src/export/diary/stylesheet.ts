import type { PageFormat } from "@/services/types";

export const NIGHT_FILL = "#222";
export const DAY_FILL = "#bbb";

/** Black and grey on white, in system fonts: the print engine does not wait for a font to load. */
export function createStylesheet({ widthPt, heightPt, marginPt }: PageFormat): string {
  return `
@page { size: ${widthPt}pt ${heightPt}pt; margin: ${marginPt}pt; }
* { box-sizing: border-box; -webkit-text-size-adjust: none; }
body { margin: 0; color: #111; font: 9pt/1.35 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif; }
h1 { margin: 0; font-size: 22pt; line-height: 1.15; }
h2 { margin: 14pt 0 4pt; font-size: 10.5pt; break-after: avoid; }
p { margin: 0 0 4pt; }
section, figure, table, tr { break-inside: avoid; }
figure { margin: 0; }
small, .muted { color: #555; }
small { display: block; font-size: 7pt; font-weight: normal; }
.period { margin-top: 2pt; font-size: 12pt; }
.field { margin-top: 18pt; padding-bottom: 2pt; border-bottom: 0.5pt solid #111; color: #555; }
.signature { width: 60%; margin-top: 24pt; }
.summary { display: flex; margin-top: 16pt; border: 0.75pt solid #111; border-radius: 6pt; }
.summary div { flex: 1 1 auto; padding: 7pt 10pt; }
.summary div + div { border-left: 0.5pt solid #bbb; }
.summary small { font-size: 8pt; }
.summary b { display: block; font-size: 14pt; white-space: nowrap; }
.legend { margin-top: 2pt; color: #555; font-size: 8pt; }
.legend svg { margin-right: 3pt; }
.legend span { margin-right: 12pt; }
table { width: 100%; margin-bottom: 8pt; border-collapse: collapse; table-layout: fixed; font-size: 8pt; }
thead { display: table-header-group; }
th, td { padding: 3pt; text-align: left; vertical-align: top; overflow-wrap: break-word; }
th { border-bottom: 0.75pt solid #111; font-size: 7pt; vertical-align: bottom; }
td { border-bottom: 0.5pt solid #bbb; }
.number { text-align: right; }
.note { white-space: pre-wrap; }`;
}
