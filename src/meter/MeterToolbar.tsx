import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useMode, useSession } from "@/session/hooks";
import { useAppSelector, useSetting } from "@/store/hooks";
import { MODES } from "@/store/settingsSchema";
import { IconButton } from "@/ui/IconButton";
import { layout } from "@/ui/layout";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { Text } from "@/ui/Text";
import { createThemedStyles } from "@/ui/theme";
import { RADII } from "@/ui/tokens";
import { useBandColors } from "./hooks";

interface MeterToolbarProps {
  hasSpectrum: boolean;
  isSpectrumShown: boolean;
  onToggleSpectrum: () => void;
}

export function MeterToolbar({ hasSpectrum, isSpectrumShown, onToggleSpectrum }: MeterToolbarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const band = useBandColors();
  const { hasAccelerometer } = useSession();
  const mode = useMode();
  const [, setMode] = useSetting("lastMode");
  const hasDrafts = useAppSelector((state) => state.drafts.items.length > 0);

  return (
    <View style={layout.row}>
      <IconButton
        icon={isSpectrumShown ? "graph" : "spectrum"}
        label={isSpectrumShown ? t("meter.showGraph") : t("meter.showSpectrum")}
        band={band}
        disabled={!hasSpectrum}
        onPress={onToggleSpectrum}
      />
      <View style={layout.fill}>
        {hasAccelerometer ? (
          <SegmentedControl
            label={t("mode.label")}
            options={MODES}
            value={mode}
            getLabel={(option) => t(`mode.${option}`)}
            onChange={setMode}
            band={band}
          />
        ) : (
          <Text variant="button" role="heading" color={band.text} style={layout.centeredText}>
            {t("common.appName")}
          </Text>
        )}
      </View>
      <View>
        <IconButton
          icon="night"
          label={hasDrafts ? t("review.title") : t("monitor.title")}
          band={band}
          onPress={() => router.navigate(hasDrafts ? "/review" : "/monitor")}
        />
        {hasDrafts && <View style={styles.badge} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: "absolute",
    top: 0,
    right: 0,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
    pointerEvents: "none",
  },
}));
