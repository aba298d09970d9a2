import { max, ticks } from "d3-array";
import escapeHtml from "escape-html";
import type { RecordCount } from "@/records/countRecords";
import { DAY_FILL, NIGHT_FILL } from "./stylesheet";

const WIDTH = 520;
const HEIGHT = 92;
const PLOT = { left: 24, right: WIDTH - 12, top: 6, bottom: HEIGHT - 14 };
const MAX_BAR_WIDTH = 26;
const MAX_LABEL_COUNT = 8;

const formatCoordinate = (value: number) => value.toFixed(2);

function renderLabel(x: number, y: number, anchor: "middle" | "end", text: string): string {
  const position = `x="${formatCoordinate(x)}" y="${formatCoordinate(y)}"`;
  return `<text ${position} text-anchor="${anchor}" font-size="7.5" fill="#555">${escapeHtml(text)}</text>`;
}

/** Returns an SVG of stacked bars with the night's share at the bottom. Only some columns get `getLabel`'s text. */
export function renderBarChart(counts: readonly RecordCount[], getLabel: (index: number) => string): string {
  const highestCount = Math.max(1, max(counts, ({ total }) => total) ?? 0);
  const getY = (count: number) => PLOT.bottom - (count / highestCount) * (PLOT.bottom - PLOT.top);
  const columnWidth = (PLOT.right - PLOT.left) / counts.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * 0.72);
  const labelStride = Math.ceil(counts.length / MAX_LABEL_COUNT);

  const gridLines = ticks(0, highestCount, Math.min(3, highestCount)).map((count) => {
    const line = `<path d="M${PLOT.left} ${formatCoordinate(getY(count))}H${PLOT.right}" stroke="#ccc" stroke-width="0.5"/>`;
    return line + renderLabel(PLOT.left - 4, getY(count) + 2.5, "end", String(count));
  });
  const columns = counts.map(({ total, atNight }, index) => {
    const centerX = PLOT.left + (index + 0.5) * columnWidth;
    const renderBar = (count: number, fill: string) =>
      count === 0
        ? ""
        : `<path d="M${formatCoordinate(centerX)} ${PLOT.bottom}V${formatCoordinate(getY(count))}" stroke="${fill}" stroke-width="${formatCoordinate(barWidth)}"/>`;
    const label = index % labelStride === 0 ? renderLabel(centerX, HEIGHT - 3, "middle", getLabel(index)) : "";
    return renderBar(total, DAY_FILL) + renderBar(atNight, NIGHT_FILL) + label;
  });
  return `<svg viewBox="0 0 ${WIDTH} ${HEIGHT}" width="100%">${[...gridLines, ...columns].join("")}</svg>`;
}

export function renderLegendItem(fill: string, text: string): string {
  return `<span><svg width="8" height="8"><rect width="8" height="8" fill="${fill}"/></svg>${escapeHtml(text)}</span>`;
}
