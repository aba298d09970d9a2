import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useLocalizer } from "@/i18n/LocaleProvider";
import { joinParts } from "@/i18n/numberFormatters";
import { GRAPH_POINT_SEC } from "@/series/GraphBuffer";
import type { Measurement } from "@/store/measurementSchema";
import { AreaShape } from "@/ui/charts/AreaShape";
import { AxisGrid } from "@/ui/charts/AxisGrid";
import { LabelBacking } from "@/ui/charts/LabelBacking";
import { Scrubber } from "@/ui/charts/Scrubber";
import { describeSeries, type Series } from "@/ui/charts/series";
import { FittedText } from "@/ui/FittedText";
import { type BandColors, SPACING } from "@/ui/tokens";
import { describeGraphPeriod } from "./describeRecord";

interface RecordGraphProps {
  record: Measurement;
  series: Series;
  band: BandColors;
  height: number;
}

/** A stored graph with its axes. It shows the value under the finger. */
export function RecordGraph({ record, series, band, height }: RecordGraphProps) {
  const localizer = useLocalizer();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const { points, axis, unit, formatValue } = series;
  const selectedValue = selectedIndex === null ? undefined : points[selectedIndex];
  const isSelected = selectedIndex !== null && selectedValue !== undefined;

  return (
    <View>
      <Scrubber
        label={describeSeries(localizer, series)}
        itemCount={points.length}
        onScrub={setSelectedIndex}
        style={{ height }}
      >
        <AreaShape points={points} axis={axis} color={band.graphFill} />
        <AxisGrid axis={axis} band={band} formatTick={localizer.formatNumber} />
        {isSelected && (
          <>
            <View
              style={[
                styles.cursor,
                { left: `${(selectedIndex / Math.max(1, points.length - 1)) * 100}%`, backgroundColor: band.text },
              ]}
            />
            <LabelBacking band={band} style={styles.selection}>
              <FittedText variant="control" color={band.text}>
                {joinParts(
                  `${formatValue(selectedValue)} ${unit}`,
                  localizer.formatStopwatch(selectedIndex * GRAPH_POINT_SEC),
                )}
              </FittedText>
            </LabelBacking>
          </>
        )}
      </Scrubber>
      <View style={[styles.floor, { backgroundColor: band.graphFill }]}>
        {[describeGraphPeriod(localizer, record, series), unit].map((label) => (
          <LabelBacking key={label} band={band}>
            <FittedText variant="axis" color={band.text}>
              {label}
            </FittedText>
          </LabelBacking>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cursor: { position: "absolute", top: 0, bottom: 0, width: 2, marginLeft: -1 },
  selection: { alignSelf: "center", paddingHorizontal: SPACING.md, paddingVertical: 2 },
  // The negative margin hides the seam between the graph and its floor.
  floor: {
    flexDirection: "row",
    justifyContent: "space-between",
    marginTop: -1,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: 10,
  },
});
