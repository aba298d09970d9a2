import { isOutsideReliableRange } from "@/acoustics/soundScale";
import { getNoiseDose } from "@/dose/doseDay";
import type { StandardName } from "@/dose/noiseStandards";
import { getSafeTime, wasLimitReachedBeforeMidnight } from "@/dose/safeTime";
import { EU_ACTION_VALUE, EU_LIMIT_VALUE, getA8, getSecUntilA8 } from "@/dose/vibrationExposure";
import type { Localizer } from "@/i18n/createLocalizer";
import type { LiveSound, MeterState } from "@/session/meterState";
import { type DoseState, getDoseDay } from "@/store/doseSlice";
import type { IconName } from "@/ui/Icon";
import { roundAcceleration } from "@/vibration/vibrationScale";

export interface StatusMessage {
  icon: IconName;
  text: string;
}

interface ActionValueDescription {
  kind: "below" | "approaching" | "reached";
  text: string;
}

export interface StatusContext {
  localizer: Localizer;
  meter: Pick<MeterState, "sound" | "vibration">;
  dose: DoseState;
  standard: StandardName;
}

function getSafeTimeMessage({ localizer, dose, standard }: StatusContext, sound: LiveSound): StatusMessage | null {
  const { exposure, isOverloaded } = sound;
  const { t, formatMinutes } = localizer;
  const safeTime = getSafeTime(standard, getNoiseDose(getDoseDay(dose, dose.today), standard), exposure.levelDba);
  switch (safeTime.kind) {
    case "limitReached":
      return { icon: "warning", text: t("safeTime.limitReached") };
    // A clipped level is only a lower bound, so it cannot show that the true level is under a threshold.
    case "belowOshaThreshold":
      return isOverloaded ? null : { icon: "info", text: t("safeTime.belowOshaThreshold") };
    case "unlimited":
      return isOverloaded ? null : { icon: "safe", text: t("safeTime.unlimited") };
    case "limited": {
      const duration = formatMinutes(safeTime.remainingSec);
      return {
        icon: "timer",
        text: t(exposure.isOverloaded ? "safeTime.limitedAtMost" : "safeTime.limited", { duration }),
      };
    }
  }
}

function getVibrationTimeMessage({ localizer, dose, meter }: StatusContext): StatusMessage | null {
  const { t, formatMinutes } = localizer;
  const { kind, reading } = meter.vibration;
  const { vibA8Sum } = getDoseDay(dose, dose.today);
  if (kind !== "measuring" || reading.isHandheld) return null;
  if (getA8(vibA8Sum) >= EU_LIMIT_VALUE) return { icon: "warning", text: t("meter.limitValueReached") };
  if (roundAcceleration(reading.rms) < EU_ACTION_VALUE) return null;

  const duration = formatMinutes(getSecUntilA8(EU_LIMIT_VALUE, vibA8Sum, reading.rms));
  return { icon: "timer", text: t("meter.untilLimitValue", { duration }) };
}

/** Returns how today's vibration stands against the EU action value, or null without a reading that counts. */
export function describeActionValue({ localizer, dose, meter }: StatusContext): ActionValueDescription | null {
  const { t, formatMinutes } = localizer;
  const { kind, reading } = meter.vibration;
  const { vibA8Sum } = getDoseDay(dose, dose.today);
  if (getA8(vibA8Sum) >= EU_ACTION_VALUE) return { kind: "reached", text: t("meter.actionValueReached") };
  if (kind !== "measuring" || reading.isHandheld) return null;
  if (roundAcceleration(reading.rms) < EU_ACTION_VALUE) return { kind: "below", text: t("meter.belowActionValue") };
  const duration = formatMinutes(getSecUntilA8(EU_ACTION_VALUE, vibA8Sum, reading.rms));
  return { kind: "approaching", text: t("meter.untilActionValue", { duration }) };
}

function getVibrationMessages(context: StatusContext): (StatusMessage | null)[] {
  const { t } = context.localizer;
  const { sound, vibration } = context.meter;
  if (vibration.kind === "off" || vibration.kind === "paused") return [];

  // Without sound, the headline already says "Hold still" or that the sensor is unavailable.
  const hasOwnHeadline = sound.kind === "off" || sound.kind === "denied";
  const layFlat: StatusMessage = { icon: "phone", text: t("meter.layFlat") };
  const timeMessage = getVibrationTimeMessage(context);
  if (hasOwnHeadline) return vibration.kind === "unavailable" ? [] : [timeMessage ?? layFlat];
  if (vibration.kind === "unavailable") return [{ icon: "warning", text: t("meter.sensorUnavailable") }];
  // Strong vibration of a phone that lies flat counts toward the limit, so the hint must not replace the time.
  if (vibration.reading?.isUnsteady) return [timeMessage, { icon: "hand", text: t("meter.holdStill") }];
  return [vibration.reading ? timeMessage : layFlat];
}

/** Returns the main messages under the reading, those about sound first. */
export function getStatusMessages(context: StatusContext): StatusMessage[] {
  const { sound } = context.meter;
  const soundMessage = sound.kind === "measuring" ? getSafeTimeMessage(context, sound.reading) : null;
  return [soundMessage, ...getVibrationMessages(context)].filter((message) => message !== null);
}

/** Returns the reasons to doubt the reading or the safe time. */
export function getCaveats({ localizer, meter, dose, standard }: StatusContext): string[] {
  const { t, formatMinutes } = localizer;
  const { sound, vibration } = meter;
  const caveats = vibration.kind === "measuring" && vibration.reading.isSampleRateLow ? [t("meter.lowSampleRate")] : [];
  if (sound.kind !== "measuring") return caveats;

  const { uncountedSec, updatedAt } = getDoseDay(dose, dose.today);
  if (sound.reading.isOverloaded) caveats.push(t("meter.overloaded"));
  if (isOutsideReliableRange(sound.reading.levelDb)) caveats.push(t("meter.outsideRange"));
  if (updatedAt && wasLimitReachedBeforeMidnight(standard, getDoseDay(dose, dose.yesterday), updatedAt)) {
    caveats.push(t("safeTime.reachedBeforeMidnight"));
  }
  if (uncountedSec > 0) caveats.push(t("safeTime.uncounted", { duration: formatMinutes(uncountedSec) }));
  if (dose.readStatus[dose.today] === "failed") caveats.push(t("safeTime.unreadable"));
  return caveats;
}
