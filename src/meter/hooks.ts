import { useTranslation } from "react-i18next";
import { useServices } from "@/services/ServicesContext";
import { useAsyncAction } from "@/services/useAsyncAction";
import { useMeterValue, useSession } from "@/session/hooks";
import type { Mode } from "@/store/settingsSchema";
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
export function useShownSensors(): Mode {
  return useMeterValue(({ sound, vibration }) => {
    if (vibration.kind === "off") return "sound";
    return sound.kind === "off" || sound.kind === "denied" ? "vibration" : "both";
  });
}

/** Returns the action of the "Microphone off" button: it opens the system settings unless the system asks again. */
export function useEnableMicrophone(): () => void {
  const { t } = useTranslation();
  const showToast = useToast();
  const { openSystemSettings } = useServices();
  const { soundInput } = useSession();
  const enableMicrophone = async () => {
    // On Android, expo-audio keeps reporting a dismissed dialog or "Ask every time" as final until the next request.
    await soundInput.requestPermission();
    if (soundInput.status.getState() === "denied") await openSystemSettings();
  };
  const { start } = useAsyncAction(enableMicrophone, () => showToast(t("meter.systemSettingsFailed"), "error"));
  return () => start();
}
