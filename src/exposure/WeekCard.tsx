import { useMemo } from "react";
import { type DoseDay, getNoiseDose } from "@/dose/doseDay";
import { getA8 } from "@/dose/vibrationExposure";
import { useLocalizer } from "@/i18n/LocaleProvider";
import { joinParts, NO_VALUE } from "@/i18n/numberFormatters";
import { DOSE_HISTORY_DAY_COUNT } from "@/session/DoseLedger";
import { useDoseState } from "@/session/hooks";
import { getDoseDay } from "@/store/doseSlice";
import { useSetting } from "@/store/hooks";
import { listDateKeys } from "@/time/timestamp";
import { AxisLabels } from "@/ui/charts/AxisLabels";
import { BarChartCard } from "@/ui/charts/BarChartCard";
import { useTheme } from "@/ui/theme";
import { SPACING } from "@/ui/tokens";
import { getDoseColor } from "./doseColor";

/** The noise dose of each of the last 7 days. A finger on a day also shows its A(8). */
export function WeekCard() {
  const { t, formatPercent, formatWeekday, formatDay, formatAcceleration } = useLocalizer();
  const { colors } = useTheme();
  const [standard] = useSetting("standard");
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
  const bars = days.map((day) => {
    const fraction = getNoiseDose(day, standard);
    return { fraction, color: day.soundDurationSec > 0 ? getDoseColor(fraction) : colors.surfaceVariant };
  });

  const descriptions = days.map(describeDay);
  return (
    <BarChartCard
      title={t("exposure.lastDays")}
      caption={standard}
      describeBar={(index) => descriptions[index]}
      summary={descriptions.join(". ")}
      bars={bars}
      gap={SPACING.sm}
      height={64}
    >
      <AxisLabels labels={dates.map(formatWeekday)} align="center" />
      <AxisLabels labels={days.map(formatDose)} align="center" />
    </BarChartCard>
  );
}
