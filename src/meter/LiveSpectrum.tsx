import { maxIndex } from "d3-array";
import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import { getSoundCharacterKey, NOMINAL_FREQUENCIES_HZ } from "@/acoustics/thirdOctaveBands";
import { useLocalizer } from "@/i18n/LocaleProvider";
import { getLevelUnit, joinParts } from "@/i18n/numberFormatters";
import { LabelBacking } from "@/ui/charts/LabelBacking";
import { Scrubber } from "@/ui/charts/Scrubber";
import { FittedText } from "@/ui/FittedText";
import { layout } from "@/ui/layout";
import { Text } from "@/ui/Text";
import { MOTION, RADII, SPACING } from "@/ui/tokens";
import { chartArea } from "./chartArea";
import { useBandColors } from "./hooks";
import { MeterFloor } from "./MeterBackground";
import { useSpectrum } from "./useSpectrum";

const BAND_COUNT = NOMINAL_FREQUENCIES_HZ.length;
const LABELLED_FREQUENCIES_HZ = [40, 125, 500, 2000, 6300] as const;
const LABEL_WIDTH = 60;
/** An empty bar keeps a stub, which marks its column. */
const MIN_BAR_PERCENT = 4;

interface BarProps {
  fractions: SharedValue<number[]>;
  index: number;
  color: string;
}

const Bar = memo(function Bar({ fractions, index, color }: BarProps) {
  // A full-height bar slides up from below the floor: a transform needs no layout, and keeps the top round.
  const slideStyle = useAnimatedStyle(() => {
    const percent = Math.max(MIN_BAR_PERCENT, (fractions.get()[index] ?? 0) * 100);
    return { transform: [{ translateY: `${100 - percent}%` }] };
  });
  const colorStyle = {
    backgroundColor: color,
    transitionProperty: "backgroundColor",
    transitionDuration: MOTION.bandMs,
  } as const;
  return <Animated.View style={[styles.bar, colorStyle, slideStyle]} />;
});

/** Third-octave bars, captioned with the strongest band or the one under the finger. */
export function LiveSpectrum() {
  const { t, formatFrequency, formatNumber } = useLocalizer();
  const band = useBandColors();
  const { fractions, levelsDb } = useSpectrum();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  const shownIndex = selectedIndex ?? maxIndex(levelsDb ?? []);
  const frequencyHz = NOMINAL_FREQUENCIES_HZ[shownIndex];
  const levelDb = levelsDb?.[shownIndex];
  const describeBand = (bandHz: number) => {
    const parts = {
      frequency: formatFrequency(bandHz),
      character: t(`spectrum.character.${getSoundCharacterKey(bandHz)}`),
    };
    return selectedIndex === null ? t("spectrum.strongest", parts) : joinParts(parts.frequency, parts.character);
  };

  return (
    <View style={[chartArea.area, styles.container]}>
      <View style={[layout.row, styles.caption]}>
        <FittedText variant="captionBold" color={band.text} style={layout.fill}>
          {frequencyHz === undefined ? t("spectrum.summary") : describeBand(frequencyHz)}
        </FittedText>
        {levelDb !== undefined && (
          <FittedText variant="captionBold" color={band.text}>
            {`${formatNumber(Math.round(levelDb))} ${getLevelUnit("Z")}`}
          </FittedText>
        )}
      </View>
      <Scrubber label={t("spectrum.summary")} itemCount={BAND_COUNT} onScrub={setSelectedIndex} style={layout.fill}>
        <View style={styles.bars}>
          {NOMINAL_FREQUENCIES_HZ.map((bandHz, index) => (
            <Bar
              key={bandHz}
              fractions={fractions}
              index={index}
              color={index === selectedIndex ? band.text : band.graphFill}
            />
          ))}
        </View>
      </Scrubber>
      <View aria-hidden style={styles.floor}>
        <MeterFloor />
        <View style={styles.labels}>
          {LABELLED_FREQUENCIES_HZ.map((bandHz) => (
            <View
              key={bandHz}
              style={[
                styles.labelColumn,
                { left: `${((NOMINAL_FREQUENCIES_HZ.indexOf(bandHz) + 0.5) / BAND_COUNT) * 100}%` },
              ]}
            >
              <LabelBacking band={band}>
                <Text variant="axis" color={band.text} allowFontScaling={false}>
                  {formatFrequency(bandHz)}
                </Text>
              </LabelBacking>
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: 64, justifyContent: "flex-end", paddingHorizontal: SPACING.lg },
  floor: { height: 20, marginTop: -1, marginHorizontal: -SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: 5 },
  labels: { flex: 1 },
  caption: { marginTop: SPACING.xs },
  bars: { flex: 1, flexDirection: "row", gap: 3, overflow: "hidden" },
  bar: { flex: 1, borderTopLeftRadius: RADII.bar, borderTopRightRadius: RADII.bar },
  labelColumn: {
    position: "absolute",
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    alignItems: "center",
  },
});
