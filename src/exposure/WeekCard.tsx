import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { type DoseDay, getNoiseDose } from "@/dose/doseDay";
import { getA8 } from "@/dose/vibrationExposure";
import { useLocalizer } from "@/i18n/LocaleProvider";
import { joinParts, NO_VALUE } from "@/i18n/numberFormatters";
import { DOSE_HISTORY_DAY_COUNT } from "@/session/DoseLedger";
import { useDoseState } from "@/session/hooks";
import { getDoseDay } from "@/store/doseSlice";
import { useSetting } from "@/store/hooks";
import { listDateKeys } from "@/time/timestamp";
import { Card } from "@/ui/Card";
import { AxisLabels } from "@/ui/charts/AxisLabels";
import { Bars } from "@/ui/charts/Bars";
import { Scrubber } from "@/ui/charts/Scrubber";
import { layout } from "@/ui/layout";
import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/theme";
import { SPACING } from "@/ui/tokens";
import { getDoseColor } from "./doseColor";

/** The noise dose of each of the last 7 days. A finger on a day also shows its A(8). */
export function WeekCard() {
  const { t, formatPercent, formatWeekday, formatDay, formatAcceleration } = useLocalizer();
  const { colors } = useTheme();
  const [standard] = useSetting("standard");
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const state = useDoseState();
  const dates = useMemo(() => listDateKeys(state.today, DOSE_HISTORY_DAY_COUNT), [state.today]);
  const days = dates.map((date) => getDoseDay(state, date));

  const formatDose = (day: DoseDay) =>
    day.soundDurationSec > 0 ? formatPercent(getNoiseDose(day, standard)) : NO_VALUE;
  const describeDay = (day: DoseDay) =>
    joinParts(
      formatDay(day.date),
      formatDose(day),
      day.vibrationDurationSec > 0 && `A(8) ${formatAcceleration(getA8(day.vibA8Sum))}`,
    );
  const selectedDay = selectedIndex === null ? undefined : days[selectedIndex];
  const bars = days.map((day) => {
    const fraction = getNoiseDose(day, standard);
    return { fraction, color: day.soundDurationSec > 0 ? getDoseColor(fraction) : colors.surfaceVariant };
  });

  return (
    <Card>
      <View style={layout.spread}>
        <Text variant="sectionLabel" role="heading">
          {t("exposure.lastDays")}
        </Text>
        <Text variant="captionBold" tone="textSecondary">
          {selectedDay ? describeDay(selectedDay) : standard}
        </Text>
      </View>
      <View>
        <Scrubber
          label={days.map(describeDay).join(". ")}
          itemCount={days.length}
          onScrub={setSelectedIndex}
          style={styles.chart}
        >
          <Bars bars={bars} gap={SPACING.sm} selectedIndex={selectedIndex} />
        </Scrubber>
        <AxisLabels labels={dates.map(formatWeekday)} align="center" />
        <AxisLabels labels={days.map(formatDose)} align="center" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ chart: { height: 64 } });
