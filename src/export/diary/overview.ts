import { greatest, group, sum } from "d3-array";
import escapeHtml from "escape-html";
import type { Localizer } from "@/i18n/createLocalizer";
import { getLevelUnit, NO_VALUE } from "@/i18n/numberFormatters";
import { countRecords, groupByStartHour } from "@/records/countRecords";
import { formatRecordLevel } from "@/records/describeRecord";
import type { Measurement, SoundMeasurement } from "@/store/measurementSchema";
import type { NightHours } from "@/time/nightHours";
import { countDays, type DateKey, getDateKey, listDateKeys } from "@/time/timestamp";
import { MINUTES_PER_HOUR } from "@/time/units";
import { renderBarChart, renderLegendItem } from "./barChart";
import { DAY_FILL, NIGHT_FILL } from "./stylesheet";

export interface DiaryContent {
  localizer: Localizer;
  /** Oldest first. */
  records: readonly Measurement[];
  nightHours: NightHours;
  firstDate: DateKey;
  lastDate: DateKey;
}

/** Levels of another weighting are not comparable, so only dB(A) records count. */
function describeLoudest({ localizer, records }: DiaryContent): string {
  const candidates = records.filter(
    (record): record is SoundMeasurement => record.mode !== "vibration" && record.freqWeighting === "A",
  );
  const loudest = greatest(candidates, (record) => record.soundMax);
  return loudest ? `${formatRecordLevel(localizer, loudest, loudest.soundMax)} ${getLevelUnit("A")}` : NO_VALUE;
}

export function renderSummary(content: DiaryContent): string {
  const { localizer, records, nightHours } = content;
  const { t, formatNumber, formatDuration } = localizer;
  const { total, atNight } = countRecords(records, nightHours);
  const figures = [
    { label: t("diary.incidents"), value: formatNumber(total) },
    { label: t("diary.atNight"), value: formatNumber(atNight) },
    { label: t("diary.totalDuration"), value: formatDuration(sum(records, (record) => record.durationSec)) },
    { label: t("diary.loudest"), value: describeLoudest(content) },
  ];
  const cells = figures.map(
    ({ label, value }) => `<div><small>${escapeHtml(label)}</small><b>${escapeHtml(value)}</b></div>`,
  );
  return `<section class="summary">${cells.join("")}</section>`;
}

export function renderCharts({ localizer, records, nightHours, firstDate, lastDate }: DiaryContent): string {
  const { t, formatDayAndMonth, formatMinuteOfDay } = localizer;
  const dates = listDateKeys(lastDate, countDays(firstDate, lastDate));
  const recordsByDate = group(records, (record) => getDateKey(record.startedAt));
  const dayChart = renderBarChart(
    dates.map((date) => countRecords(recordsByDate.get(date) ?? [], nightHours)),
    (index) => formatDayAndMonth(dates[index] ?? lastDate),
  );
  const hourChart = renderBarChart(
    groupByStartHour(records).map((hourRecords) => countRecords(hourRecords, nightHours)),
    (hour) => formatMinuteOfDay(hour * MINUTES_PER_HOUR),
  );
  const hours = [nightHours.startMinute, nightHours.endMinute].map(formatMinuteOfDay).join("–");
  const legend =
    renderLegendItem(NIGHT_FILL, t("diary.nightLegend", { hours })) + renderLegendItem(DAY_FILL, t("diary.dayLegend"));
  return `<figure><h2>${escapeHtml(t("diary.byDay"))}</h2>${dayChart}</figure>
<figure><h2>${escapeHtml(t("diary.byHour"))}</h2>${hourChart}<p class="legend">${legend}</p></figure>`;
}
