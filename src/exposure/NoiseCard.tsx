import { StyleSheet, View } from "react-native";
import { getNoiseDose } from "@/dose/doseDay";
import { useLocalizer } from "@/i18n/LocaleProvider";
import { joinParts } from "@/i18n/numberFormatters";
import { useDoseState } from "@/session/hooks";
import { getDoseDay } from "@/store/doseSlice";
import { useSetting } from "@/store/hooks";
import { Card } from "@/ui/Card";
import { ProgressRing } from "@/ui/charts/ProgressRing";
import { Divider } from "@/ui/Divider";
import { LargeNumber } from "@/ui/LargeNumber";
import { layout } from "@/ui/layout";
import { ProgressBar } from "@/ui/ProgressBar";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/tokens";
import { getDoseColor } from "./doseColor";
import { MeasuredTime } from "./MeasuredTime";

/** The width in the ring that the percentage may take, as a number of characters times the font size. */
const RING_TEXT_CAPACITY = 136;

/** Today's dose under the chosen standard, then under the other. */
export function NoiseCard() {
  const { t, formatPercent } = useLocalizer();
  const [standard] = useSetting("standard");
  const state = useDoseState();
  const today = getDoseDay(state, state.today);
  const otherStandard = standard === "NIOSH" ? "OSHA" : "NIOSH";
  const dose = getNoiseDose(today, standard);
  const otherDose = getNoiseDose(today, otherStandard);
  const percent = formatPercent(dose);
  const digitCount = percent.search(/\s?%/);
  const rule = `${standard}: ${t(`exposure.${standard}`)}`;
  const summary = joinParts(`${percent} ${t("exposure.ofDailyDose")}`, dose >= 1 && t("safeTime.limitReached"), rule);

  return (
    <Card>
      <Text variant="sectionLabel" role="heading">
        {t("exposure.noiseToday")}
      </Text>
      <View accessible aria-label={summary} style={styles.main}>
        <ProgressRing fraction={dose} color={getDoseColor(dose)}>
          <LargeNumber
            text={percent}
            size={Math.min(44, RING_TEXT_CAPACITY / (digitCount + 1))}
            suffixLength={percent.length - digitCount}
          />
        </ProgressRing>
        <View style={layout.fill}>
          <Text variant="button">{t("exposure.ofDailyDose")}</Text>
          <Text variant="caption">{rule}</Text>
          {dose >= 1 && (
            <Text variant="control" tone="danger" style={styles.limit}>
              {t("safeTime.limitReached")}
            </Text>
          )}
        </View>
      </View>
      <Divider />
      <View style={layout.tightStack}>
        <View accessible style={layout.spread}>
          <Text variant="rowTitle">{otherStandard}</Text>
          <Text variant="rowTitle">{formatPercent(otherDose)}</Text>
        </View>
        <ProgressBar label={otherStandard} fraction={otherDose} color={getDoseColor(otherDose)} />
        <Text variant="caption">{t(`exposure.${otherStandard}`)}</Text>
      </View>
      <MeasuredTime durationSec={today.soundDurationSec} uncountedSec={today.uncountedSec} />
    </Card>
  );
}

const styles = StyleSheet.create({
  main: { flexDirection: "row", alignItems: "center", gap: SPACING.lg },
  limit: { marginTop: SPACING.xs },
});
