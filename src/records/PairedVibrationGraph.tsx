import { StyleSheet, View } from "react-native";
import { useLocalizer } from "@/i18n/LocaleProvider";
import type { Measurement } from "@/store/measurementSchema";
import { BandGradient } from "@/ui/BandGradient";
import { createVibrationSeries } from "@/ui/charts/series";
import { useTheme } from "@/ui/theme";
import { SPACING } from "@/ui/tokens";
import { getVibrationBand } from "@/vibration/vibrationScale";
import { RecordGraph } from "./RecordGraph";

/** The second graph of a record in Both, in the colour of its vibration. */
export function PairedVibrationGraph({ record }: { record: Extract<Measurement, { mode: "both" }> }) {
  const localizer = useLocalizer();
  const band = useTheme().bands[getVibrationBand(record.vibRms)];
  return (
    <View style={styles.frame}>
      <BandGradient band={band} />
      <RecordGraph record={record} series={createVibrationSeries(localizer, record.vibGraph)} band={band} height={56} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: "hidden", paddingTop: SPACING.xs, borderRadius: SPACING.lg } });
