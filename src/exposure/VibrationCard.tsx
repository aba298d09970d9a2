import { View } from "react-native";
import { EU_ACTION_VALUE, EU_LIMIT_VALUE, getA8 } from "@/dose/vibrationExposure";
import { useLocalizer } from "@/i18n/LocaleProvider";
import { ACCELERATION_UNIT } from "@/i18n/numberFormatters";
import { useDoseState } from "@/session/hooks";
import { getDoseDay } from "@/store/doseSlice";
import { Card } from "@/ui/Card";
import { FittedText } from "@/ui/FittedText";
import { layout } from "@/ui/layout";
import { ProgressBar } from "@/ui/ProgressBar";
import { Text } from "@/ui/Text";
import { createThemedStyles } from "@/ui/theme";
import { BAND_MARK_COLORS, SPACING } from "@/ui/tokens";
import { MeasuredTime } from "./MeasuredTime";

/** The A(8) in m/s² at the end of the bar. */
const MAX_SHOWN_A8 = 1.45;
const MARKER_WIDTH_PERCENT = 40;
const MARKERS = [
  { labelKey: "exposure.actionValue", a8: EU_ACTION_VALUE },
  { labelKey: "exposure.limitValue", a8: EU_LIMIT_VALUE },
] as const;

function getA8Status(a8: number) {
  if (a8 >= EU_LIMIT_VALUE)
    return { color: BAND_MARK_COLORS.dangerous, messageKey: "meter.limitValueReached" } as const;
  if (a8 >= EU_ACTION_VALUE)
    return { color: BAND_MARK_COLORS.harmful, messageKey: "meter.actionValueReached" } as const;
  return { color: BAND_MARK_COLORS.quiet, messageKey: null };
}

export function VibrationCard() {
  const { t, formatAcceleration, formatNumber } = useLocalizer();
  const styles = useStyles();
  const state = useDoseState();
  const today = getDoseDay(state, state.today);
  const a8 = getA8(today.vibA8Sum);
  const { color, messageKey } = getA8Status(a8);

  return (
    <Card>
      <View accessible style={layout.spread}>
        <Text variant="sectionLabel">{t("exposure.vibrationToday")}</Text>
        <Text variant="statistic">
          {formatAcceleration(a8)} <Text variant="caption">{ACCELERATION_UNIT}</Text>
        </Text>
      </View>
      <View style={styles.scale}>
        <ProgressBar label={t("exposure.vibrationToday")} fraction={a8 / MAX_SHOWN_A8} color={color} />
        {MARKERS.map((marker) => (
          <View
            key={marker.labelKey}
            style={[styles.marker, { left: `${(marker.a8 / MAX_SHOWN_A8) * 100 - MARKER_WIDTH_PERCENT / 2}%` }]}
          >
            <View style={styles.markerLine} />
            <FittedText variant="axis">{t(marker.labelKey, { value: formatNumber(marker.a8) })}</FittedText>
          </View>
        ))}
      </View>
      {messageKey && (
        <Text variant="control" tone="danger">
          {t(messageKey)}
        </Text>
      )}
      <Text variant="caption">{t("exposure.vibrationSource")}</Text>
      <MeasuredTime durationSec={today.vibrationDurationSec} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scale: { height: 36 },
  marker: { position: "absolute", top: -3, width: `${MARKER_WIDTH_PERCENT}%`, alignItems: "center", gap: SPACING.xs },
  markerLine: { width: 2, height: 16, borderRadius: 1, backgroundColor: colors.text },
}));
