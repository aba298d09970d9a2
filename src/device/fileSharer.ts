import { Directory, File, Paths } from "expo-file-system";
import { shareAsync, type SharingOptions } from "expo-sharing";
import type { FileSharer, FileType, SharedFileName } from "@/services/types";
import type { Clock } from "@/time/clock";
import { MS_PER_HOUR } from "@/time/units";

const SHARING_OPTIONS: Record<FileType, SharingOptions> = {
  png: { mimeType: "image/png", UTI: "public.png" },
  csv: { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
  pdf: { mimeType: "application/pdf", UTI: "com.adobe.pdf" },
};

/** On Android the receiving app may read the file long after the share sheet has closed. */
const EXPORT_RETENTION_MS = 24 * MS_PER_HOUR;

function deleteExpiredExports(directory: Directory, nowMs: number): void {
  for (const entry of directory.list()) {
    const modifiedAtMs = entry.info().modificationTime ?? 0;
    if (nowMs - modifiedAtMs > EXPORT_RETENTION_MS) entry.delete();
  }
}

export function createFileSharer(clock: Clock): FileSharer {
  function prepareExportFile({ baseName, type }: SharedFileName): File {
    const directory = new Directory(Paths.cache, "exports");
    directory.create({ idempotent: true });
    deleteExpiredExports(directory, clock.getEpochMs());
    return new File(directory, `${baseName}.${type}`);
  }

  return {
    async shareFile(uri, name) {
      const file = prepareExportFile(name);
      // A copy would leave one temporary file behind per export: expo-print never deletes its output.
      await new File(uri).move(file, { overwrite: true });
      await shareAsync(file.uri, SHARING_OPTIONS[name.type]);
    },

    async shareText(text, name) {
      const file = prepareExportFile(name);
      file.write(text);
      await shareAsync(file.uri, SHARING_OPTIONS[name.type]);
    },
  };
}
