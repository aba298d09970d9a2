import { StyleSheet, View } from "react-native";
import { FittedText } from "../FittedText";
import { SPACING } from "../tokens";

interface AxisLabelsProps {
  labels: readonly string[];
  /** Where each label sits within its equal column. `spread` puts the first and last at the edges. */
  align: "left" | "center" | "spread";
}

export function AxisLabels({ labels, align }: AxisLabelsProps) {
  return (
    <View aria-hidden style={styles.row}>
      {labels.map((label, index) => (
        <FittedText key={index} variant="axis" style={align !== "spread" && { flex: 1, textAlign: align }}>
          {label}
        </FittedText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "space-between", marginTop: SPACING.xs },
});
