import { useState } from "react";
import { useLocalizer } from "@/i18n/LocaleProvider";
import { useServices } from "@/services/ServicesContext";
import { useAsyncAction } from "@/services/useAsyncAction";
import { useSetting } from "@/store/hooks";
import type { Measurement } from "@/store/measurementSchema";
import { createTimestamp, getDateKey } from "@/time/timestamp";
import { createCsv } from "./csv";
import { createDiaryHtml } from "./diary/diaryHtml";
import { getPageFormat } from "./diary/page";
import type { Period } from "./diary/period";

export type ExportFormat = "diary" | "csv";

/** Creates a file from records, given newest first, and hands it to the share sheet. */
export function useExport() {
  const localizer = useLocalizer();
  const { clock, fileSharer, pdfPrinter } = useServices();
  const [nightHours] = useSetting("nightHours");
  const [progress, setProgress] = useState(0);

  const action = useAsyncAction(async (format: ExportFormat, records: readonly Measurement[], period: Period) => {
    setProgress(0);
    const today = getDateKey(createTimestamp(clock));
    if (format === "csv") {
      const csv = await createCsv([...records].reverse(), setProgress);
      await fileSharer.shareText(csv, { baseName: `thrum-readings-${today}`, type: "csv" });
      return;
    }
    const html = await createDiaryHtml({ localizer, records, period, today, nightHours, onProgress: setProgress });
    const uri = await pdfPrinter.printHtml(html, getPageFormat(localizer.regionCode));
    await fileSharer.shareFile(uri, { baseName: `thrum-diary-${today}`, type: "pdf" });
  });
  return { ...action, progress };
}
