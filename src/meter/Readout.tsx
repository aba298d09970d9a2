import { StyleSheet, useWindowDimensions, View } from "react-native";
import { describeWeighting } from "@/i18n/describeLevels";
import { useLocalizer } from "@/i18n/LocaleProvider";
import { ACCELERATION_UNIT, joinParts, NO_VALUE } from "@/i18n/numberFormatters";
import { useMeterValue } from "@/session/hooks";
import { useSetting } from "@/store/hooks";
import type { Mode } from "@/store/settingsSchema";
import { FittedText } from "@/ui/FittedText";
import { LargeNumber } from "@/ui/LargeNumber";
import { layout } from "@/ui/layout";
import { DIMMED_OPACITY, SPACING } from "@/ui/tokens";
import { useLayoutSize } from "@/ui/useLayoutSize";
import { convertAccelerationToDb } from "@/vibration/vibrationScale";
import { useBandColors } from "./hooks";

const MAX_NUMBER_SIZE = 124;
const MIN_NUMBER_SIZE = 48;
/** Room for the caption at the largest size that it can take. */
const CAPTION_HEIGHT = 24;
/** The sizes in Both as fractions of the window width, at which "104.6" and "0.018" still fit side by side. */
const PAIRED_SOUND_FRACTION = 0.21;
const PAIRED_VIBRATION_FRACTION = 0.125;

interface ValueProps {
  text: string | null;
  /** Set before the number, such as "at least". */
  qualifier?: string;
  caption: string;
  size: number;
  suffixLength?: number;
  isDimmed: boolean;
}

function Value({ text, qualifier, caption, size, suffixLength, isDimmed }: ValueProps) {
  const { t } = useLocalizer();
  const { text: color } = useBandColors();
  return (
    <View accessible aria-label={joinParts(qualifier, text ?? t("common.noValue"), caption)} style={styles.value}>
      <View style={[layout.row, (isDimmed || text === null) && styles.dimmed]}>
        {qualifier !== undefined && (
          <FittedText variant="control" color={color} style={layout.shrink}>
            {qualifier}
          </FittedText>
        )}
        <LargeNumber
          text={text ?? `${NO_VALUE} ${NO_VALUE}`}
          size={size}
          suffixLength={text ? suffixLength : 0}
          color={color}
        />
      </View>
      <FittedText variant="captionBold" color={color}>
        {caption}
      </FittedText>
    </View>
  );
}

function SoundValue({ size }: { size: number }) {
  const { t, formatLevel } = useLocalizer();
  const [freqWeighting] = useSetting("freqWeighting");
  const [timeWeighting] = useSetting("timeWeighting");
  const { kind, reading } = useMeterValue(({ sound }) => sound);
  return (
    <Value
      text={reading ? formatLevel(reading.levelDb) : null}
      qualifier={reading?.isOverloaded ? t("common.atLeast") : undefined}
      caption={describeWeighting(t, { freqWeighting, timeWeighting })}
      size={reading?.isOverloaded ? size * 0.8 : size}
      suffixLength={2}
      isDimmed={kind === "paused"}
    />
  );
}

function VibrationValue({ size }: { size: number }) {
  const { formatAcceleration, formatLevel } = useLocalizer();
  const { kind, reading } = useMeterValue(({ vibration }) => vibration);
  return (
    <Value
      text={reading ? formatAcceleration(reading.rms) : null}
      caption={joinParts(ACCELERATION_UNIT, reading && `${formatLevel(convertAccelerationToDb(reading.rms))} dB`)}
      size={size}
      isDimmed={kind === "paused" || reading?.isUnsteady === true}
    />
  );
}

/** The current values, as large as the height left by the rest of the screen allows. */
export function Readout({ sensors }: { sensors: Mode }) {
  const { width } = useWindowDimensions();
  const [area, handleLayout] = useLayoutSize();
  const size = Math.min(MAX_NUMBER_SIZE, (area?.height ?? Infinity) - CAPTION_HEIGHT);
  const isPaired = sensors === "both";
  return (
    <View onLayout={handleLayout} style={styles.area}>
      <View style={styles.values}>
        {sensors !== "vibration" && (
          <SoundValue size={isPaired ? Math.min(size, width * PAIRED_SOUND_FRACTION) : size} />
        )}
        {sensors !== "sound" && (
          <VibrationValue size={isPaired ? Math.min(size * 0.7, width * PAIRED_VIBRATION_FRACTION) : size} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, flexBasis: MIN_NUMBER_SIZE + CAPTION_HEIGHT, maxHeight: 196, marginTop: SPACING.xs },
  values: {
    position: "absolute",
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: 0,
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "center",
    gap: SPACING.lg,
  },
  value: { flexShrink: 1, alignItems: "center" },
  dimmed: { opacity: DIMMED_OPACITY },
});
