import escapeHtml from "escape-html";
import type { Localizer } from "@/i18n/createLocalizer";
import { ACCELERATION_UNIT, getLevelUnit, NO_VALUE } from "@/i18n/numberFormatters";
import { describeRoomAndEffect, describeTags, formatRecordLevel } from "@/records/describeRecord";
import type { Measurement } from "@/store/measurementSchema";
import { isAtNight, type NightHours } from "@/time/nightHours";
import { getDateKey } from "@/time/timestamp";

/**
 * The print engine of iOS does not repeat a table's header on a new page. The entries are therefore set as short
 * tables that are never split, each with its own header.
 */
export const ROWS_PER_TABLE = 8;

const COLUMNS = [
  { labelKey: "diary.date", widthPercent: 11.5 },
  { labelKey: "record.start", widthPercent: 8.5 },
  { labelKey: "record.end", widthPercent: 8.5 },
  { labelKey: "record.duration", widthPercent: 10 },
  { labelKey: "diary.description", subtitleKey: "diary.roomAndEffect", widthPercent: 28.5 },
  { labelKey: "diary.average", widthPercent: 11, isNumeric: true },
  { labelKey: "statistics.max", widthPercent: 11, isNumeric: true },
  { labelKey: "statistics.background", widthPercent: 11, isNumeric: true },
] as const;

const renderSmall = (text: string) => `<small>${escapeHtml(text)}</small>`;

/** Returns the average, maximum and background cells: the sound above the vibration, each with its unit. */
function renderLevelCells(localizer: Localizer, record: Measurement): string[] {
  const { t, formatLevel, formatAcceleration } = localizer;
  const lines: (string | null)[][] = [];
  if (record.mode !== "vibration") {
    const { soundLeq, soundMax, backgroundDb } = record;
    const unit = getLevelUnit(record.freqWeighting);
    const response = record.timeWeighting === "slow" ? renderSmall(t("timeWeighting.slow")) : "";
    lines.push([
      `${formatRecordLevel(localizer, record, soundLeq)} ${unit}`,
      `<b>${formatRecordLevel(localizer, record, soundMax)}</b> ${unit}${response}`,
      backgroundDb === null ? null : `${formatLevel(backgroundDb)} ${unit}`,
    ]);
  }
  if (record.mode !== "sound") {
    const values = [record.vibRms, record.vibMax, record.vibBackground];
    lines.push(values.map((value) => (value === null ? null : `${formatAcceleration(value)} ${ACCELERATION_UNIT}`)));
  }
  return [0, 1, 2].map((column) => lines.map((line) => `<div>${line[column] ?? NO_VALUE}</div>`).join(""));
}

function renderRow(localizer: Localizer, record: Measurement, nightHours: NightHours): string {
  const { t, formatDate, formatDayAndMonth, formatTime, formatDuration } = localizer;
  const { startedAt, createdAt } = record;
  const tags = describeTags(localizer, record);
  const roomAndEffect = describeRoomAndEffect(localizer, record);
  const endsOnAnotherDay = getDateKey(startedAt) !== getDateKey(createdAt);
  const textCells = [
    escapeHtml(formatDate(startedAt)),
    escapeHtml(formatTime(startedAt)) + (isAtNight(record, nightHours) ? renderSmall(t("diary.atNight")) : ""),
    escapeHtml(formatTime(createdAt)) + (endsOnAnotherDay ? renderSmall(formatDayAndMonth(createdAt)) : ""),
    escapeHtml(formatDuration(record.durationSec)),
    `<b>${escapeHtml(tags)}</b><div class="note">${escapeHtml(record.note)}</div>${renderSmall(roomAndEffect)}`,
  ];
  const cells = [
    ...textCells.map((cell) => `<td>${cell}</td>`),
    ...renderLevelCells(localizer, record).map((cell) => `<td class="number">${cell}</td>`),
  ];
  return `<tr>${cells.join("")}</tr>`;
}

export function renderTableHeader({ t }: Localizer): string {
  const cells = COLUMNS.map((column) => {
    const attributes = `style="width:${column.widthPercent}%"${"isNumeric" in column ? ' class="number"' : ""}`;
    const subtitle = "subtitleKey" in column ? renderSmall(t(column.subtitleKey)) : "";
    return `<th ${attributes}>${escapeHtml(t(column.labelKey))}${subtitle}</th>`;
  });
  return `<thead><tr>${cells.join("")}</tr></thead>`;
}

export function renderTableBody(localizer: Localizer, records: readonly Measurement[], nightHours: NightHours): string {
  return `<tbody>${records.map((record) => renderRow(localizer, record, nightHours)).join("")}</tbody>`;
}
