import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { describeSound, describeVibration } from "@/i18n/describeLevels";
import { useLocalizer } from "@/i18n/LocaleProvider";
import type { Measurement } from "@/store/measurementSchema";
import { BandGradient } from "@/ui/BandGradient";
import { LargeNumber } from "@/ui/LargeNumber";
import { layout } from "@/ui/layout";
import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/theme";
import { SPACING } from "@/ui/tokens";
import { getKeyQuantity, getMainSeries } from "./describeRecord";
import { RecordGraph } from "./RecordGraph";

interface RecordHeroProps {
  record: Measurement;
  /** Shown above the value. */
  header?: ReactNode;
  /** Shown between the description and the graph. */
  children?: ReactNode;
}

/** A record's average, description and graph on the colour of its band. */
export function RecordHero({ record, header, children }: RecordHeroProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const band = useTheme().bands[record.levelBand];
  const { text, unit } = getKeyQuantity(localizer, record, "average");
  const isVibration = record.mode === "vibration";
  return (
    <View>
      <BandGradient band={band} endFraction={0.8} />
      <View style={styles.text}>
        {header}
        <View accessible style={styles.value}>
          <LargeNumber text={text} size={68} suffixLength={isVibration ? 0 : 2} color={band.text} />
          <Text variant="control" color={band.text} style={[layout.shrink, styles.unit]}>
            {t("card.average", { unit })}
          </Text>
        </View>
        <Text variant="button" color={band.text}>
          {isVibration ? describeVibration(t, record.vibRms) : describeSound(t, record.soundLeq)}
        </Text>
        {children}
      </View>
      <RecordGraph record={record} series={getMainSeries(localizer, record)} band={band} height={104} />
    </View>
  );
}

const styles = StyleSheet.create({
  text: { gap: 2, padding: SPACING.lg, paddingBottom: SPACING.xs },
  value: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-end", columnGap: SPACING.sm },
  unit: { marginBottom: 6 },
});
