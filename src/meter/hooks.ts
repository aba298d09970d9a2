import { useTranslation } from "react-i18next";
import { useServices } from "@/services/ServicesContext";
import { useAsyncAction } from "@/services/useAsyncAction";
import { useMeterValue } from "@/session/hooks";
import { useTheme } from "@/ui/theme";
import { useToast } from "@/ui/Toast";
import type { BandColors, BandName } from "@/ui/tokens";

export function useBandName(): BandName {
  return useMeterValue(({ band }) => band ?? "none");
}

export function useBandColors(): BandColors {
  return useTheme().bands[useBandName()];
}

/** Returns the sensors to lay the screen out for. With the microphone off, Both is laid out as Vibration. */
export function useShownSensors(): "sound" | "vibration" | "both" {
  return useMeterValue(({ sound, vibration }) => {
    if (vibration.kind === "off") return "sound";
    return sound.kind === "off" || sound.kind === "denied" ? "vibration" : "both";
  });
}

export function useOpenSystemSettings(): () => void {
  const { t } = useTranslation();
  const showToast = useToast();
  const { openSystemSettings } = useServices();
  const { start } = useAsyncAction(openSystemSettings, () => showToast(t("meter.systemSettingsFailed"), "error"));
  return () => start();
}
