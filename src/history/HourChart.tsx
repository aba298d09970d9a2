import { maxIndex } from "d3-array";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useLocalizer } from "@/i18n/LocaleProvider";
import { joinParts } from "@/i18n/numberFormatters";
import { countRecords, groupByStartHour } from "@/records/countRecords";
import { useSetting } from "@/store/hooks";
import type { Measurement } from "@/store/measurementSchema";
import { HOURS_PER_DAY, isNightMinute } from "@/time/nightHours";
import { MINUTES_PER_HOUR } from "@/time/timestamp";
import { Card } from "@/ui/Card";
import { AxisLabels } from "@/ui/charts/AxisLabels";
import { Bars } from "@/ui/charts/Bars";
import { Scrubber } from "@/ui/charts/Scrubber";
import { layout } from "@/ui/layout";
import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/theme";

const LABELLED_HOURS = [0, 6, 12, 18];

/** How many readings began in each hour of the day, with the night hours emphasised. */
export function HourChart({ records }: { records: readonly Measurement[] }) {
  const { t, formatMinuteOfDay, formatNumber } = useLocalizer();
  const { colors } = useTheme();
  const [nightHours] = useSetting("nightHours");
  const [selectedHour, setSelectedHour] = useState<number | null>(null);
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
    <Card>
      <View style={layout.spread}>
        <Text variant="sectionLabel" role="heading">
          {t("history.whenItHappens")}
        </Text>
        <Text variant="captionBold" tone="textSecondary">
          {selectedHour === null
            ? t("history.atNight", { night: formatNumber(atNight), total: formatNumber(total) })
            : joinParts(formatHour(selectedHour), t("history.readingCount", { count: counts[selectedHour] ?? 0 }))}
        </Text>
      </View>
      <View>
        <Scrubber
          label={t("history.busiestHour", { time: formatHour(maxIndex(counts)) })}
          itemCount={HOURS_PER_DAY}
          onScrub={setSelectedHour}
          style={styles.chart}
        >
          <Bars bars={bars} gap={3} selectedIndex={selectedHour} />
        </Scrubber>
        <AxisLabels labels={LABELLED_HOURS.map(formatHour)} align="left" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ chart: { height: 48 } });
