import { max, min } from "d3-array";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Line, Rect } from "react-native-svg";
import { useLocalizer } from "@/i18n/LocaleProvider";
import { clampValue } from "@/series/numbers";
import { useServices } from "@/services/ServicesContext";
import type { Measurement } from "@/store/measurementSchema";
import type { MonitorRunSummary } from "@/store/monitorRunSchema";
import { createTimestamp, getEpochMs } from "@/time/timestamp";
import { AxisLabels } from "@/ui/charts/AxisLabels";
import { useTheme } from "@/ui/theme";
import { useLayoutSize } from "@/ui/useLayoutSize";
import { convertAccelerationToDb } from "@/vibration/vibrationScale";

const HEIGHT = 64;
const MIN_BAR_WIDTH = 5;
/** The rise above the background that fills the height. */
const FULL_RISE_DB = 40;
const MIN_BAR_FRACTION = 0.2;

function getRiseDb(draft: Measurement): number {
  if (draft.mode !== "vibration") return draft.soundMax - (draft.backgroundDb ?? draft.l90);
  return convertAccelerationToDb(draft.vibMax) - convertAccelerationToDb(draft.vibBackground ?? draft.vibRms);
}

/** Returns the period that covers the run and every draft, which may stem from an earlier run. */
function getPeriod(run: MonitorRunSummary | null, drafts: readonly Measurement[]) {
  const timestamps = [
    ...(run ? [run.startedAt, run.endedAt] : []),
    ...drafts.flatMap((draft) => [draft.startedAt, draft.createdAt]),
  ];
  return { startMs: min(timestamps, getEpochMs) ?? 0, endMs: max(timestamps, getEpochMs) ?? 0 };
}

interface TimelineProps {
  run: MonitorRunSummary | null;
  drafts: readonly Measurement[];
}

/** One bar for each incident, as high as it rose above the background. Time that was not measured is shaded. */
export const Timeline = memo(function Timeline({ run, drafts }: TimelineProps) {
  const { t, formatTime } = useLocalizer();
  const { colors } = useTheme();
  const { clock } = useServices();
  const [size, handleLayout] = useLayoutSize();
  const width = size?.width ?? 0;
  const { startMs, endMs } = getPeriod(run, drafts);
  const formatEpochMs = (epochMs: number) => formatTime(createTimestamp(clock, Math.round(epochMs)));

  const getSpan = (fromMs: number, toMs: number) => {
    const scale = (width - MIN_BAR_WIDTH) / Math.max(1, endMs - startMs);
    return { x: (fromMs - startMs) * scale, width: Math.max(MIN_BAR_WIDTH, (toMs - fromMs) * scale) };
  };

  return (
    <View
      accessible
      role="img"
      aria-label={t("monitor.timeline", { start: formatEpochMs(startMs), end: formatEpochMs(endMs) })}
    >
      <View onLayout={handleLayout} style={styles.chart}>
        {size && (
          <Svg width={width} height={HEIGHT}>
            {run?.gaps.map((gap) => (
              <Rect
                key={gap.startMs}
                {...getSpan(gap.startMs, gap.endMs)}
                height={HEIGHT}
                fill={colors.surfaceVariant}
              />
            ))}
            <Line x2={width} y1={HEIGHT - 0.5} y2={HEIGHT - 0.5} stroke={colors.outline} />
            {drafts.map((draft) => {
              const height = HEIGHT * clampValue(getRiseDb(draft) / FULL_RISE_DB, MIN_BAR_FRACTION, 1);
              const span = getSpan(getEpochMs(draft.startedAt), getEpochMs(draft.createdAt));
              return (
                <Rect
                  key={draft.id}
                  {...span}
                  transform={[{ translateY: HEIGHT - height }]}
                  height={height}
                  rx={MIN_BAR_WIDTH / 2}
                  fill={colors.accent}
                />
              );
            })}
          </Svg>
        )}
      </View>
      <AxisLabels labels={[startMs, (startMs + endMs) / 2, endMs].map(formatEpochMs)} align="spread" />
    </View>
  );
});

const styles = StyleSheet.create({ chart: { height: HEIGHT } });
