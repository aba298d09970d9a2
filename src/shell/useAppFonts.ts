import { Nunito_200ExtraLight } from "@expo-google-fonts/nunito/200ExtraLight";
import { Nunito_400Regular } from "@expo-google-fonts/nunito/400Regular";
import { Nunito_700Bold } from "@expo-google-fonts/nunito/700Bold";
import { Nunito_800ExtraBold } from "@expo-google-fonts/nunito/800ExtraBold";
import { useFonts } from "expo-font";
import { useEffect } from "react";
import type { Services } from "@/services/types";

/** Returns true once the bundled fonts have loaded, or have failed and left the system font in use. */
export function useAppFonts(reportError: Services["reportError"]): boolean {
  const [isLoaded, error] = useFonts({ Nunito_200ExtraLight, Nunito_400Regular, Nunito_700Bold, Nunito_800ExtraBold });
  useEffect(() => {
    if (error) reportError(error);
  }, [error, reportError]);
  return isLoaded || error !== null;
}
