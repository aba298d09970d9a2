import type { Localizer } from "@/i18n/createLocalizer";
import { ACCELERATION_UNIT, getLevelUnit, joinParts } from "@/i18n/numberFormatters";
import { GRAPH_DURATION_SEC } from "@/series/GraphBuffer";
import type { Annotation, Measurement, SoundMeasurement, VibrationMeasurement } from "@/store/measurementSchema";
import { createSoundSeries, createVibrationSeries, getSeriesDurationSec, type Series } from "@/ui/charts/series";
import type { Statistic } from "@/ui/StatisticRow";

export interface Quantity {
  text: string;
  unit: string;
}

/** Formats a level of `record`. After an overload it is a lower bound. */
export function formatRecordLevel({ formatLevel }: Localizer, record: SoundMeasurement, levelDb: number): string {
  return `${record.overloaded ? "≥" : ""}${formatLevel(levelDb)}`;
}

/** Returns the average or the maximum of the record's main sensor, which is sound if it has any. */
export function getKeyQuantity(localizer: Localizer, record: Measurement, kind: "average" | "max"): Quantity {
  if (record.mode === "vibration") {
    return {
      text: localizer.formatAcceleration(kind === "max" ? record.vibMax : record.vibRms),
      unit: ACCELERATION_UNIT,
    };
  }
  const text = formatRecordLevel(localizer, record, kind === "max" ? record.soundMax : record.soundLeq);
  return { text, unit: getLevelUnit(record.freqWeighting) };
}

export function describeTags({ t }: Localizer, { tags }: Annotation): string {
  return tags.map((tag) => t(`tag.${tag}`)).join(", ");
}

export function describeRoomAndEffect({ t }: Localizer, { room, effect }: Annotation): string {
  return joinParts(room && t(`room.${room}`), effect && t(`effect.${effect}`));
}

export function getRecordTitle(localizer: Localizer, record: Measurement): string {
  const fallback = localizer.t(record.source === "monitor" ? "history.incident" : "history.reading");
  return record.note.trim() || describeTags(localizer, record) || fallback;
}

/** An incident shows when it began and ended; a saved reading shows when it was taken. */
export function describeRecordTime({ formatTime, formatTimeRange }: Localizer, record: Measurement): string {
  return record.source === "monitor"
    ? formatTimeRange(record.startedAt, record.createdAt)
    : formatTime(record.createdAt);
}

const SOUND_FIELDS = { leq: "soundLeq", max: "soundMax", min: "soundMin", peak: "soundPeak" } as const;

export function listSoundStatistics(
  { t, formatLevel }: Localizer,
  record: SoundMeasurement,
  names: readonly (keyof typeof SOUND_FIELDS)[] = ["leq", "max", "min", "peak"],
): Statistic[] {
  return names.map((name) => ({ label: t(`statistics.${name}`), value: formatLevel(record[SOUND_FIELDS[name]]) }));
}

export function listPercentiles({ formatLevel }: Localizer, record: SoundMeasurement): Statistic[] {
  return (["l10", "l50", "l90"] as const).map((name) => ({
    label: name.toUpperCase(),
    value: formatLevel(record[name]),
  }));
}

export function listVibrationStatistics(localizer: Localizer, record: VibrationMeasurement): Statistic[] {
  const { t, formatAcceleration, formatLevel } = localizer;
  return [
    { label: t("statistics.rms"), value: formatAcceleration(record.vibRms) },
    { label: t("statistics.max"), value: formatAcceleration(record.vibMax) },
    { label: t("statistics.peak"), value: formatAcceleration(record.vibPeak) },
    { label: t("statistics.vibrationLevel"), unit: "dB", value: formatLevel(record.vibDb) },
  ];
}

export function getMainSeries(localizer: Localizer, record: Measurement): Series {
  if (record.mode === "vibration") return createVibrationSeries(localizer, record.graph);
  return createSoundSeries(localizer, record.graph, record.freqWeighting);
}

/** Says which part of the measurement a graph shows. */
export function describeGraphPeriod({ t, formatDuration }: Localizer, record: Measurement, series: Series): string {
  const durationSec = Math.min(getSeriesDurationSec(series), record.durationSec);
  // A full graph reads "60 s", which `formatDuration` would write as "1 min".
  const duration =
    durationSec < GRAPH_DURATION_SEC
      ? formatDuration(durationSec)
      : t("duration.seconds", { seconds: GRAPH_DURATION_SEC });
  return t(record.source === "monitor" ? "graph.loudest" : "graph.last", { duration });
}
