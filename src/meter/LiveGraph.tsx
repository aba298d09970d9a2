import { useEffect, useMemo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { EU_ACTION_VALUE } from "@/dose/vibrationExposure";
import { useLocalizer } from "@/i18n/LocaleProvider";
import { joinParts } from "@/i18n/numberFormatters";
import { GRAPH_POINT_COUNT } from "@/series/GraphBuffer";
import { useMeterValue } from "@/session/hooks";
import { useSetting } from "@/store/hooks";
import { BandCrossFade } from "@/ui/BandCrossFade";
import { AreaShape } from "@/ui/charts/AreaShape";
import { AxisGrid } from "@/ui/charts/AxisGrid";
import { createSoundSeries, createVibrationSeries, describeSeries } from "@/ui/charts/series";
import { useTheme } from "@/ui/theme";
import { chartArea } from "./chartArea";
import { useBandName } from "./hooks";

/** Slightly longer than the time between two points, so that the scroll never comes to rest. */
const SCROLL_ANIMATION = { duration: 650, easing: Easing.linear };
/** The points that lie off-screen, so that the scroll, which lags the data, never uncovers the left edge. */
const SPARE_POINT_COUNT = 3;

/** Returns a transform that follows `totalCount` on the UI thread, and jumps after a reset or a hidden period. */
function useScrollStyle(totalCount: number, pointWidth: number) {
  const shownCount = useSharedValue(totalCount);
  useEffect(() => {
    const lag = totalCount - shownCount.get();
    shownCount.set(lag > 0 && lag < SPARE_POINT_COUNT ? withTiming(totalCount, SCROLL_ANIMATION) : totalCount);
  }, [shownCount, totalCount]);
  return useAnimatedStyle(() => ({ transform: [{ translateX: -shownCount.get() * pointWidth }] }));
}

/** The last 60 s, with the newest point at the right edge. */
export function LiveGraph({ sensor }: { sensor: "sound" | "vibration" }) {
  const localizer = useLocalizer();
  const { width } = useWindowDimensions();
  const bandName = useBandName();
  const band = useTheme().bands[bandName];
  const [weighting] = useSetting("freqWeighting");
  const { points, totalCount } = useMeterValue((state) => state[`${sensor}Graph`]);
  const series = useMemo(
    () =>
      sensor === "sound" ? createSoundSeries(localizer, points, weighting) : createVibrationSeries(localizer, points),
    [localizer, points, sensor, weighting],
  );

  // Each point keeps one position on an endless strip. React places the shape on the strip and the UI thread moves
  // the strip, so neither has to wait for the other.
  const pointWidth = width / (GRAPH_POINT_COUNT - SPARE_POINT_COUNT);
  const shapeWidth = Math.max(1, points.length - 1) * pointWidth;
  const scrollStyle = useScrollStyle(totalCount, pointWidth);
  const shapeStyle = { width: shapeWidth, transform: [{ translateX: width + totalCount * pointWidth - shapeWidth }] };

  const formatTick = (tick: number) =>
    joinParts(localizer.formatNumber(tick), tick === EU_ACTION_VALUE && localizer.t("graph.actionValue"));
  return (
    <View accessible role="img" aria-label={describeSeries(localizer, series)} style={chartArea.area}>
      <Animated.View style={[StyleSheet.absoluteFill, scrollStyle]}>
        <View style={[styles.shape, shapeStyle]}>
          <BandCrossFade
            band={bandName}
            renderLayer={({ graphFill }) => <AreaShape points={series.points} axis={series.axis} color={graphFill} />}
          />
        </View>
      </Animated.View>
      <AxisGrid axis={series.axis} band={band} formatTick={formatTick} />
    </View>
  );
}

const styles = StyleSheet.create({ shape: { height: "100%" } });
