import { type FilePrintOptions, printToFileAsync } from "expo-print";
import { Platform } from "react-native";
import type { PdfPrinter } from "@/services/types";

/**
 * iOS positions the content by `margins` alone. WebKit versions that read `@page` margins subtract them from that
 * area a second time, so a later rule resets them.
 */
function getIosOptions(html: string, marginPt: number): FilePrintOptions {
  return {
    html: `${html}<style>@page { margin: 0; }</style>`,
    margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
  };
}

/** Android takes the margins from the `@page` rule in `html`. Without `textZoom`, it applies the system font scale. */
function getAndroidOptions(html: string): FilePrintOptions {
  return { html, textZoom: 100 };
}

export function createPdfPrinter(): PdfPrinter {
  return {
    async printHtml(html, { widthPt, heightPt, marginPt }) {
      const platformOptions = Platform.OS === "ios" ? getIosOptions(html, marginPt) : getAndroidOptions(html);
      const { uri } = await printToFileAsync({ ...platformOptions, width: widthPt, height: heightPt });
      return uri;
    },
  };
}
