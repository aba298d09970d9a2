import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useLocalizer } from "@/i18n/LocaleProvider";
import { joinParts } from "@/i18n/numberFormatters";
import { useMeterValue, useSession } from "@/session/hooks";
import type { MeterState } from "@/session/meterState";
import { Button } from "@/ui/Button";
import { FittedText } from "@/ui/FittedText";
import { Icon } from "@/ui/Icon";
import { IconButton } from "@/ui/IconButton";
import { layout } from "@/ui/layout";
import { SIZES, SPACING } from "@/ui/tokens";
import { Touchable } from "@/ui/Touchable";

/** Below this window width the word "Reset" would push the percentiles onto a second line. */
const MIN_WIDTH_FOR_RESET_TEXT = 385;

function getDurationSec({ soundStatistics, vibrationStatistics }: MeterState): number {
  return Math.max(soundStatistics?.durationSec ?? 0, vibrationStatistics?.durationSec ?? 0);
}

export function ResetButton() {
  const { t, formatStopwatch } = useLocalizer();
  const { meter } = useSession();
  const { width } = useWindowDimensions();
  const elapsed = useMeterValue((state) => formatStopwatch(getDurationSec(state)));
  return (
    <Touchable aria-label={t("meter.resetLabel")} onPress={() => meter.reset()} style={styles.reset}>
      <Icon name="reset" tone="accent" size={14} />
      <FittedText variant="captionBold" tone="accent">
        {joinParts(width >= MIN_WIDTH_FOR_RESET_TEXT && t("meter.reset"), elapsed)}
      </FittedText>
    </Touchable>
  );
}

export function MeterControls({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation();
  const { meter } = useSession();
  const isPaused = useMeterValue((state) => state.isPaused);
  const hasReading = useMeterValue((state) => getDurationSec(state) > 0);
  const size = isCompact ? SIZES.touchTarget : SIZES.button;
  const openWithSnapshot = (route: "/save" | "/card") => {
    meter.captureSnapshot();
    router.navigate(route);
  };

  return (
    <View style={layout.row}>
      <IconButton
        icon={isPaused ? "play" : "pause"}
        label={isPaused ? t("meter.resume") : t("meter.pause")}
        size={size}
        onPress={() => meter.setPaused(!isPaused)}
      />
      <Button
        label={t("common.save")}
        icon="save"
        isCompact={isCompact}
        disabled={!hasReading}
        onPress={() => openWithSnapshot("/save")}
        style={layout.fill}
      />
      <IconButton
        icon="share"
        label={t("meter.shareLabel")}
        size={size}
        disabled={!hasReading}
        onPress={() => openWithSnapshot("/card")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  reset: { flexDirection: "row", alignItems: "center", justifyContent: "flex-end", gap: SPACING.xs },
});
