import type { Localizer } from "@/i18n/createLocalizer";
import { describeComparison, describeVibration, describeWeighting } from "@/i18n/describeLevels";
import { ACCELERATION_UNIT, getLevelUnit, joinParts } from "@/i18n/numberFormatters";
import { formatRecordLevel } from "@/records/describeRecord";
import type { Measurement } from "@/store/measurementSchema";
import { getDateKey, getUtcOffset } from "@/time/timestamp";

/** Returns the start and end with their UTC offset. A date or an offset is repeated only if it changed on the way. */
export function describePeriod(localizer: Localizer, { startedAt, createdAt }: Measurement): string {
  const { formatTimeWithSeconds, formatUtcOffset, formatDayAndMonth } = localizer;
  const start = [formatTimeWithSeconds(startedAt)];
  const end = [formatTimeWithSeconds(createdAt), formatUtcOffset(createdAt)];
  if (getUtcOffset(startedAt) !== getUtcOffset(createdAt)) start.push(formatUtcOffset(startedAt));
  if (getDateKey(startedAt) !== getDateKey(createdAt)) end.unshift(formatDayAndMonth(createdAt));
  return `${start.join(" ")} – ${end.join(" ")}`;
}

/** Names the loudest moment, which an average hides, and says how far it rose above the background. */
export function describeMaximum(
  localizer: Localizer,
  record: Measurement,
): { headline: string; margin: string | null } {
  const { t, formatLevel, formatAcceleration } = localizer;
  if (record.mode === "vibration") {
    const { vibMax, vibBackground } = record;
    const formatValue = (value: number) => `${formatAcceleration(value)} ${ACCELERATION_UNIT}`;
    const hasMargin = vibBackground !== null && vibMax > vibBackground;
    return {
      headline: joinParts(t("card.strongest", { value: formatValue(vibMax) }), describeVibration(t, vibMax)),
      margin: hasMargin
        ? t("card.aboveBackground", {
            difference: formatValue(vibMax - vibBackground),
            background: formatValue(vibBackground),
          })
        : null,
    };
  }

  const { soundMax, backgroundDb } = record;
  const unit = getLevelUnit(record.freqWeighting);
  const value = `${formatRecordLevel(localizer, record, soundMax)} ${unit}`;
  const hasMargin = backgroundDb !== null && soundMax > backgroundDb;
  return {
    headline: joinParts(t("card.loudest", { value }), describeComparison(t, soundMax)),
    margin: hasMargin
      ? t("card.aboveBackground", {
          difference: `${formatLevel(soundMax - backgroundDb)} dB`,
          background: `${formatLevel(backgroundDb)} ${unit}`,
        })
      : null,
  };
}

/** Returns the duration and, for sound, the weighting and the calibration. */
export function describeMethod({ t, formatDuration, formatOffset }: Localizer, record: Measurement): string {
  const duration = formatDuration(record.durationSec);
  if (record.mode === "vibration") return joinParts(duration, t("common.approximate"), t("card.notCalibrated"));
  const { calibrationOffset } = record;
  const calibration =
    calibrationOffset === 0 ? t("card.notCalibrated") : t("card.offset", { offset: formatOffset(calibrationOffset) });
  return joinParts(duration, describeWeighting(t, record), calibration);
}
