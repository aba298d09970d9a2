import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { describeSound, describeVibration } from "@/i18n/describeLevels";
import { useMeterValue } from "@/session/hooks";
import type { MeterState } from "@/session/meterState";
import { FittedText } from "@/ui/FittedText";
import { isCompactHeight, layout } from "@/ui/layout";
import { SPACING } from "@/ui/tokens";
import { useAnnouncement } from "@/ui/useAnnouncement";
import { useBandColors } from "./hooks";

/** A band is announced once it has lasted this long, so that a single knock does not interrupt the speech. */
const ANNOUNCEMENT_DELAY_MS = 1500;

function describeSoundState(t: TFunction, { sound }: MeterState): string {
  if (sound.kind === "measuring") return describeSound(t, sound.reading.levelDb);
  if (sound.kind === "unavailable") return t("meter.microphoneUnavailable");
  return sound.kind === "paused" ? t("meter.paused") : t("meter.starting");
}

function describeVibrationState(t: TFunction, { vibration }: MeterState): string {
  if (vibration.kind === "measuring") {
    return vibration.reading.isUnsteady ? t("meter.holdStill") : describeVibration(t, vibration.reading.rms);
  }
  if (vibration.kind === "unavailable") return t("meter.sensorUnavailable");
  return vibration.kind === "paused" ? t("meter.paused") : t("meter.starting");
}

/** The level in words. */
export function Headline({ sensor }: { sensor: "sound" | "vibration" }) {
  const { t } = useTranslation();
  const isCompact = isCompactHeight(useWindowDimensions().height);
  const { text: color } = useBandColors();
  const describeState = sensor === "sound" ? describeSoundState : describeVibrationState;
  const headline = useMeterValue((state) => describeState(t, state));
  const bandLabel = useMeterValue(({ band }) => band && t(`${sensor}Band.${band}`));
  useAnnouncement(bandLabel, ANNOUNCEMENT_DELAY_MS);

  return (
    <FittedText
      variant={isCompact ? "button" : "comparison"}
      color={color}
      style={[layout.centeredText, styles.headline, isCompact && styles.compact]}
    >
      {headline}
    </FittedText>
  );
}

const styles = StyleSheet.create({
  headline: { marginHorizontal: SPACING.lg, marginTop: SPACING.lg, marginBottom: SPACING.sm },
  compact: { marginTop: 2, marginBottom: SPACING.xs },
});
