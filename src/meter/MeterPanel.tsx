import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { Mode } from "@/store/settingsSchema";
import { Card } from "@/ui/Card";
import { isCompactHeight, layout } from "@/ui/layout";
import {
  ActionValueStatus,
  Percentiles,
  SoundStatisticRow,
  VibrationStatisticRow,
  VibrationSummary,
} from "./LiveStatistics";
import { MeterControls, ResetButton } from "./MeterControls";

/** The card with the statistics and the controls. */
export function MeterPanel({ sensors }: { sensors: Mode }) {
  const isCompact = isCompactHeight(useWindowDimensions().height);
  return (
    <Card style={[styles.panel, isCompact && styles.compactPanel]}>
      {sensors === "vibration" ? <VibrationStatisticRow /> : <SoundStatisticRow />}
      <View style={layout.row}>
        <View style={layout.fill}>{sensors === "vibration" ? <ActionValueStatus /> : <Percentiles />}</View>
        <ResetButton />
      </View>
      {sensors === "both" && <VibrationSummary isCompact={isCompact} />}
      <MeterControls isCompact={isCompact} />
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingVertical: 14 },
  compactPanel: { paddingVertical: 10 },
});
