import { extent, sort } from "d3-array";
import escapeHtml from "escape-html";
import type { Localizer } from "@/i18n/createLocalizer";
import { type BatchOptions, mapBatches, yieldToEventLoop } from "@/series/batches";
import type { Measurement } from "@/store/measurementSchema";
import type { NightHours } from "@/time/nightHours";
import { type DateKey, getDateKey, getEpochMs } from "@/time/timestamp";
import { renderTableBody, renderTableHeader, ROWS_PER_TABLE } from "./entryTable";
import { type DiaryContent, renderCharts, renderSummary } from "./overview";
import { getPageFormat } from "./page";
import { getFirstDate, type Period } from "./period";
import { createStylesheet } from "./stylesheet";

const ROWS_PER_BATCH = 5 * ROWS_PER_TABLE;

interface DiaryOptions {
  localizer: Localizer;
  records: readonly Measurement[];
  period: Period;
  today: DateKey;
  nightHours: NightHours;
  onProgress?: BatchOptions["onProgress"];
}

const renderParagraph = (text: string) => `<p>${escapeHtml(text)}</p>`;

function describeCalibration({ localizer, records }: DiaryContent): string {
  const { t, formatOffset } = localizer;
  const offsetsDb = new Set(
    records.filter(({ mode }) => mode !== "vibration").map((record) => record.calibrationOffset),
  );
  const hasUncalibrated = offsetsDb.delete(0);
  if (offsetsDb.size === 0) return t("diary.notCalibrated");
  const offsets = sort(offsetsDb)
    .map((offsetDb) => `${formatOffset(offsetDb)} dB`)
    .join("; ");
  return t(hasUncalibrated ? "diary.partlyCalibrated" : "diary.calibrated", { offsets });
}

function renderHeading({ localizer, firstDate, lastDate }: DiaryContent, today: DateKey): string {
  const { t, formatDate } = localizer;
  return `<h1>${escapeHtml(t("diary.title"))}</h1>
<p class="period">${escapeHtml([...new Set([firstDate, lastDate])].map(formatDate).join(" – "))}</p>
<p class="muted">${escapeHtml(t("diary.created", { date: formatDate(today) }))}</p>
<div class="field">${escapeHtml(t("diary.name"))}</div>
<div class="field">${escapeHtml(t("diary.address"))}</div>`;
}

function renderMethod(content: DiaryContent): string {
  const { t } = content.localizer;
  const hasOverload = content.records.some((record) => record.overloaded);
  return `<section><h2>${escapeHtml(t("diary.methodTitle"))}</h2>
${renderParagraph(t("diary.method"))}
${renderParagraph(describeCalibration(content))}
${hasOverload ? renderParagraph(t("diary.overloaded")) : ""}
<p><b>${escapeHtml(t("common.disclaimer"))}</b></p>
<h2>${escapeHtml(t("diary.contextTitle"))}</h2>
${renderParagraph(t("diary.context"))}</section>`;
}

async function renderEntries({ localizer, records, nightHours }: DiaryContent, onProgress: DiaryOptions["onProgress"]) {
  const header = renderTableHeader(localizer);
  const renderTables = (batch: Measurement[]) =>
    Array.from({ length: Math.ceil(batch.length / ROWS_PER_TABLE) }, (_, index) => {
      const rows = batch.slice(index * ROWS_PER_TABLE, (index + 1) * ROWS_PER_TABLE);
      return `<table>${header}${renderTableBody(localizer, rows, nightHours)}</table>`;
    });
  const batches = await mapBatches(records, renderTables, { batchSize: ROWS_PER_BATCH, onProgress });
  const tables = batches.flat();

  // The heading stays on the page of the first table, and the signature on that of the last.
  const heading = `<h2>${escapeHtml(localizer.t("diary.entries"))}</h2>`;
  const signature = `<div class="field signature">${escapeHtml(localizer.t("diary.signature"))}</div>`;
  return tables
    .map(
      (table, index) =>
        `<section>${index === 0 ? heading : ""}${table}${index === tables.length - 1 ? signature : ""}</section>`,
    )
    .join("");
}

/** Returns the diary as a self-contained HTML document for printing. */
export async function createDiaryHtml(options: DiaryOptions): Promise<string> {
  const { localizer, period, today, nightHours, onProgress } = options;
  const records = sort(options.records, (record) => getEpochMs(record.startedAt));
  const periodStart = getFirstDate(period, today);
  const recordDates = records.map((record) => getDateKey(record.startedAt));
  const [firstDate = today, lastDate = today] = extent(
    periodStart ? [periodStart, today, ...recordDates] : recordDates,
  );
  const content = { localizer, records, nightHours, firstDate, lastDate };
  // Each of these steps passes over all records.
  await yieldToEventLoop();
  const summary = renderSummary(content);
  await yieldToEventLoop();
  const charts = renderCharts(content);
  await yieldToEventLoop();

  return `<!DOCTYPE html><html lang="${localizer.language}"><head><meta charset="utf-8">
<title>${escapeHtml(localizer.t("diary.title"))}</title>
<style>${createStylesheet(getPageFormat(localizer.regionCode))}</style></head><body>
${renderHeading(content, today)}
${summary}
${charts}
${renderMethod(content)}
${await renderEntries(content, onProgress)}
</body></html>`;
}
