import { PixelRatio, Platform } from "react-native";
import { captureRef } from "react-native-view-shot";
import type { ViewCapture } from "@/services/types";

export function createViewCapture(): ViewCapture {
  return {
    async capturePng(view, { widthPx, heightPx }) {
      // iOS takes the size in points and returns a path without a scheme.
      const pixelsPerUnit = Platform.OS === "ios" ? PixelRatio.get() : 1;
      const size = { width: widthPx / pixelsPerUnit, height: heightPx / pixelsPerUnit };
      const location = await captureRef({ current: view }, { format: "png", ...size });
      return location.startsWith("/") ? `file://${location}` : location;
    },
  };
}
