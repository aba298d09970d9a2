import { range } from "d3-array";
import { View } from "react-native";
import { Card } from "@/ui/Card";
import { layout } from "@/ui/layout";
import { createThemedStyles } from "@/ui/theme";
import { RADII, SPACING } from "@/ui/tokens";

const ROW_COUNT = 4;

/** The outline of the rows that are about to load. */
export function HistoryPlaceholder() {
  const styles = useStyles();
  return (
    <Card aria-hidden style={styles.card}>
      {range(ROW_COUNT).map((index) => (
        <View key={index} style={layout.row}>
          <View style={[layout.fill, layout.tightStack]}>
            <View style={[styles.block, styles.title]} />
            <View style={[styles.block, styles.subtitle]} />
          </View>
          <View style={[styles.block, styles.value]} />
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.xl },
  block: { borderRadius: RADII.pill, backgroundColor: colors.surfaceVariant },
  title: { width: "64%", height: 14 },
  subtitle: { width: "38%", height: 10 },
  value: { width: 56, height: 24 },
}));
