import { StyleSheet, View } from "react-native";
import { FittedText } from "./FittedText";
import { Text } from "./Text";
import { SPACING } from "./tokens";

export interface Statistic {
  label: string;
  /** Follows the label, and keeps its case. */
  unit?: string;
  value: string;
}

/** Labelled values in equal columns. */
export function StatisticRow({ statistics, isSmall }: { statistics: readonly Statistic[]; isSmall?: boolean }) {
  return (
    <View style={styles.row}>
      {statistics.map(({ label, unit, value }) => (
        <View key={label} accessible aria-label={[label, value, unit].join(" ").trim()} style={styles.column}>
          <FittedText variant="sectionLabel" style={isSmall && styles.smallLabel}>
            {label}
            {unit !== undefined && <Text variant="axis" style={styles.unit}>{` ${unit}`}</Text>}
          </FittedText>
          <FittedText variant={isSmall ? "smallStatistic" : "statistic"}>{value}</FittedText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.xs },
  column: { flex: 1 },
  // A line height here would keep the surrounding FittedText from shrinking.
  unit: { lineHeight: undefined, letterSpacing: 0, textTransform: "none" },
  smallLabel: { letterSpacing: 0.3 },
});
