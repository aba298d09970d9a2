import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/ui/Button";
import { Icon } from "@/ui/Icon";
import { layout } from "@/ui/layout";
import { Text } from "@/ui/Text";
import { RADII, SPACING } from "@/ui/tokens";
import { useAnnouncement } from "@/ui/useAnnouncement";
import { useBandColors, useEnableMicrophone } from "./hooks";

/** Takes the reading's position when sound cannot be measured. */
export function MicrophoneProblem({ problem }: { problem: "denied" | "unavailable" }) {
  const { t } = useTranslation();
  const band = useBandColors();
  const enableMicrophone = useEnableMicrophone();
  const title = problem === "denied" ? t("meter.microphoneOff") : t("meter.microphoneUnavailable");
  useAnnouncement(title);

  return (
    <View style={[layout.centered, styles.container]}>
      <View style={[layout.centered, styles.badge, { backgroundColor: band.pill }]}>
        <Icon name="microphoneOff" size={32} color={band.text} />
      </View>
      <Text variant="comparison" role="heading" color={band.text} style={layout.centeredText}>
        {title}
      </Text>
      {problem === "denied" ? (
        <Button label={t("meter.openSystemSettings")} icon="settings" isCompact onPress={enableMicrophone} />
      ) : (
        <Text color={band.text} style={layout.centeredText}>
          {t("meter.microphoneUnavailableHint")}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: 2 * SPACING.lg, paddingVertical: SPACING.md },
  badge: { width: 76, height: 76, borderRadius: RADII.pill },
});
