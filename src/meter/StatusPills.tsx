import { memo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { joinParts } from "@/i18n/numberFormatters";
import { Icon } from "@/ui/Icon";
import { isCompactHeight, layout } from "@/ui/layout";
import { Text } from "@/ui/Text";
import { type BandColors, RADII, SIZES, SPACING } from "@/ui/tokens";
import { Touchable } from "@/ui/Touchable";
import { useAnnouncement } from "@/ui/useAnnouncement";
import { useBandColors, useEnableMicrophone } from "./hooks";
import { getCaveats, getStatusMessages, type StatusMessage } from "./statusMessages";
import { useStatusContext } from "./useStatusContext";

const Pill = memo(function Pill({ icon, text, band }: StatusMessage & { band: BandColors }) {
  const isCompact = isCompactHeight(useWindowDimensions().height);
  return (
    <View style={[layout.row, styles.pill, isCompact && styles.compactPill, { backgroundColor: band.pill }]}>
      <Icon name={icon} size={SIZES.smallIcon} color={band.text} />
      <Text variant={isCompact ? "captionBold" : "rowTitle"} color={band.text} style={layout.shrink}>
        {text}
      </Text>
    </View>
  );
});

/** The safe time, the vibration hints, and any reason to doubt them. */
export function StatusPills() {
  const context = useStatusContext();
  const band = useBandColors();
  const enableMicrophone = useEnableMicrophone();
  const messages = getStatusMessages(context);
  const caveats = joinParts(...getCaveats(context));
  useAnnouncement(messages.find(({ icon }) => icon === "warning")?.text ?? null);

  return (
    <View style={styles.container}>
      <View style={styles.pills}>
        {messages.map((message, index) => (
          <Pill key={index} {...message} band={band} />
        ))}
      </View>
      {context.meter.sound.kind === "denied" && (
        <Touchable onPress={enableMicrophone} style={[layout.centered, styles.button]}>
          <Pill icon="microphoneOff" text={context.localizer.t("meter.microphoneOff")} band={band} />
        </Touchable>
      )}
      {caveats !== "" && (
        <Text variant="captionBold" color={band.text} style={[layout.centeredText, styles.caveats]}>
          {caveats}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", paddingHorizontal: SPACING.lg },
  pills: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: SPACING.xs, maxWidth: "100%" },
  pill: { maxWidth: "100%", paddingHorizontal: SPACING.lg, paddingVertical: 7, borderRadius: RADII.field },
  compactPill: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  button: { maxWidth: "100%" },
  caveats: { marginTop: SPACING.xs },
});
