import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { joinParts } from "@/i18n/numberFormatters";
import type { Measurement } from "@/store/measurementSchema";
import { Sparkline } from "@/ui/charts/Sparkline";
import { FittedText } from "@/ui/FittedText";
import { layout } from "@/ui/layout";
import { Text } from "@/ui/Text";
import { BAND_MARK_COLORS, COMPACT_FONT_SCALE, SPACING } from "@/ui/tokens";
import { Touchable, type TouchableProps } from "@/ui/Touchable";
import type { Quantity } from "./describeRecord";

interface RecordRowProps extends Omit<TouchableProps, "children" | "style"> {
  record: Measurement;
  leading: ReactNode;
  title: string;
  subtitle: string;
  quantity: Quantity;
  /** Added to the row's name for a screen reader. */
  spokenDetail?: string;
}

export function RecordRow({ record, leading, title, subtitle, quantity, spokenDetail, ...props }: RecordRowProps) {
  const hasRoomForGraph = useWindowDimensions().fontScale <= COMPACT_FONT_SCALE;
  return (
    <Touchable
      aria-label={joinParts(title, subtitle, `${quantity.text} ${quantity.unit}`, spokenDetail)}
      style={styles.row}
      {...props}
    >
      {leading}
      <View style={layout.fill}>
        <Text variant="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption">{subtitle}</Text>
      </View>
      {hasRoomForGraph && <Sparkline points={record.graph} color={BAND_MARK_COLORS[record.levelBand]} />}
      <View style={styles.quantity}>
        <FittedText variant="statistic">{quantity.text}</FittedText>
        <FittedText variant="axis">{quantity.unit}</FittedText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 10, paddingHorizontal: SPACING.lg, paddingVertical: 10 },
  quantity: { minWidth: 64, alignItems: "flex-end" },
});
