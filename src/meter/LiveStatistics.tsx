import { StyleSheet, View } from "react-native";
import { getDisplayLevel } from "@/acoustics/soundScale";
import { useLocalizer } from "@/i18n/LocaleProvider";
import { NO_VALUE } from "@/i18n/numberFormatters";
import { useMeterValue } from "@/session/hooks";
import { Sparkline } from "@/ui/charts/Sparkline";
import { layout } from "@/ui/layout";
import { StatisticRow } from "@/ui/StatisticRow";
import { Text } from "@/ui/Text";
import { createThemedStyles } from "@/ui/theme";
import { BAND_MARK_COLORS, SPACING } from "@/ui/tokens";
import { convertAccelerationToDb, getVibrationBand } from "@/vibration/vibrationScale";
import { describeActionValue } from "./statusMessages";
import { useStatusContext } from "./useStatusContext";

function useSoundStatisticFormatter() {
  const { formatLevel } = useLocalizer();
  const statistics = useMeterValue((state) => state.soundStatistics);
  return (name: "leq" | "max" | "min" | "peak" | "l10" | "l50" | "l90") =>
    statistics ? formatLevel(getDisplayLevel(statistics[name])) : NO_VALUE;
}

export function SoundStatisticRow() {
  const { t } = useLocalizer();
  const formatStatistic = useSoundStatisticFormatter();
  const names = ["leq", "max", "min", "peak"] as const;
  return (
    <StatisticRow
      statistics={names.map((name) => ({ label: t(`statistics.${name}`), value: formatStatistic(name) }))}
    />
  );
}

function InlineStatistic({ label, value }: { label: string; value: string }) {
  return (
    <Text variant="caption">
      {label} <Text variant="captionBold">{value}</Text>
    </Text>
  );
}

export function Percentiles() {
  const formatStatistic = useSoundStatisticFormatter();
  return (
    <View style={styles.inline}>
      {(["l10", "l50", "l90"] as const).map((name) => (
        <InlineStatistic key={name} label={name.toUpperCase()} value={formatStatistic(name)} />
      ))}
    </View>
  );
}

export function VibrationStatisticRow() {
  const { t, formatAcceleration, formatLevel } = useLocalizer();
  const statistics = useMeterValue((state) => state.vibrationStatistics);
  const accelerations = (["rms", "max", "peak"] as const).map((name) => ({
    label: t(`statistics.${name}`),
    value: statistics ? formatAcceleration(statistics[name]) : NO_VALUE,
  }));
  const level = statistics ? formatLevel(convertAccelerationToDb(statistics.rms)) : NO_VALUE;
  return (
    <StatisticRow
      statistics={[...accelerations, { label: t("statistics.vibrationLevel"), unit: "dB", value: level }]}
    />
  );
}

/** In Both, which has less room, it appears only once the action value matters. */
export function ActionValueStatus({ isPaired }: { isPaired?: boolean }) {
  const description = describeActionValue(useStatusContext());
  if (description === null || (isPaired && description.kind === "below")) return null;
  return <Text variant="caption">{description.text}</Text>;
}

/** The vibration line of the panel in Both. */
export function VibrationSummary({ isCompact }: { isCompact: boolean }) {
  const { t, formatAcceleration } = useLocalizer();
  const themedStyles = useStyles();
  const statistics = useMeterValue((state) => state.vibrationStatistics);
  const { points } = useMeterValue((state) => state.vibrationGraph);
  const formatStatistic = (name: "rms" | "max") => (statistics ? formatAcceleration(statistics[name]) : NO_VALUE);
  return (
    <View style={[layout.row, themedStyles.summary, isCompact && styles.compactSummary]}>
      <View style={[layout.fill, styles.inline]}>
        <InlineStatistic
          label={`${t("mode.vibration")} ${t("meter.vibrationAverage")}`}
          value={formatStatistic("rms")}
        />
        <InlineStatistic label={t("meter.vibrationMax")} value={formatStatistic("max")} />
        <ActionValueStatus isPaired />
      </View>
      <Sparkline
        points={points}
        color={BAND_MARK_COLORS[getVibrationBand(statistics?.rms ?? 0)]}
        style={styles.sparkline}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
  compactSummary: { paddingTop: SPACING.xs, paddingBottom: 6 },
  sparkline: { width: "22%", height: 20 },
});

const useStyles = createThemedStyles((colors) => ({
  summary: { paddingVertical: 10, borderTopWidth: 1, borderTopColor: colors.border },
}));
