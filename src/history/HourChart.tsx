import { maxIndex } from "d3-array";
import { useMemo } from "react";
import { useLocalizer } from "@/i18n/LocaleProvider";
import { joinParts } from "@/i18n/numberFormatters";
import { countRecords, groupByStartHour } from "@/records/countRecords";
import { useSetting } from "@/store/hooks";
import type { Measurement } from "@/store/measurementSchema";
import { isNightMinute } from "@/time/nightHours";
import { MINUTES_PER_HOUR } from "@/time/units";
import { AxisLabels } from "@/ui/charts/AxisLabels";
import { BarChartCard } from "@/ui/charts/BarChartCard";
import { useTheme } from "@/ui/theme";

const LABELLED_HOURS = [0, 6, 12, 18];

/** How many readings began in each hour of the day, with the night hours emphasised. */
export function HourChart({ records }: { records: readonly Measurement[] }) {
  const { t, formatMinuteOfDay, formatNumber } = useLocalizer();
  const { colors } = useTheme();
  const [nightHours] = useSetting("nightHours");
  const counts = useMemo(() => groupByStartHour(records).map((group) => group.length), [records]);
  const { total, atNight } = useMemo(() => countRecords(records, nightHours), [records, nightHours]);

  const formatHour = (hour: number) => formatMinuteOfDay(hour * MINUTES_PER_HOUR);
  const highestCount = Math.max(...counts);
  const bars = counts.map((count, hour) => {
    const color = isNightMinute(hour * MINUTES_PER_HOUR, nightHours) ? colors.accent : colors.chartMuted;
    return count === 0
      ? { fraction: 0, color: colors.surfaceVariant }
      : { fraction: Math.max(0.14, count / highestCount), color };
  });

  return (
    <BarChartCard
      title={t("history.whenItHappens")}
      caption={t("history.atNight", { night: formatNumber(atNight), total: formatNumber(total) })}
      describeBar={(hour) => joinParts(formatHour(hour), t("history.readingCount", { count: counts[hour] ?? 0 }))}
      summary={t("history.busiestHour", { time: formatHour(maxIndex(counts)) })}
      bars={bars}
      gap={3}
      height={48}
    >
      <AxisLabels labels={LABELLED_HOURS.map(formatHour)} align="left" />
    </BarChartCard>
  );
}
