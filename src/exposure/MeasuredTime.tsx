import { View } from "react-native";
import { useLocalizer } from "@/i18n/LocaleProvider";
import { joinParts } from "@/i18n/numberFormatters";
import { Icon } from "@/ui/Icon";
import { layout } from "@/ui/layout";
import { Text } from "@/ui/Text";
import { SIZES } from "@/ui/tokens";

export function MeasuredTime({ durationSec, uncountedSec = 0 }: { durationSec: number; uncountedSec?: number }) {
  const { t, formatDuration, formatMinutes } = useLocalizer();
  return (
    <View style={layout.row}>
      <Icon name="timer" tone="textSecondary" size={SIZES.smallIcon} />
      <Text variant="captionBold" tone="textSecondary" style={layout.fill}>
        {joinParts(
          durationSec > 0
            ? t("exposure.measured", { duration: formatDuration(durationSec) })
            : t("exposure.nothingMeasured"),
          uncountedSec > 0 && t("safeTime.uncounted", { duration: formatMinutes(uncountedSec) }),
        )}
      </Text>
    </View>
  );
}
