import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { MS_PER_HOUR } from "@/time/units";
import { createFileSharer } from "../fileSharer";

// jest-expo replaces the native side of expo-file-system with the library's own in-memory implementation.
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

function createSharerAt(epochMs: number) {
  return createFileSharer({ getEpochMs: () => epochMs, getUtcOffsetMinutes: () => 0 });
}

function createTemporaryFile(content: string): File {
  const file = new File(Paths.cache, "temporary");
  file.write(content);
  return file;
}

function getSharedFile(): File {
  const uri = jest.mocked(shareAsync).mock.lastCall?.[0];
  if (uri === undefined) throw new Error("shareAsync was not called");
  return new File(uri);
}

beforeEach(() => {
  jest.mocked(shareAsync).mockReset();
  new Directory(Paths.cache).list().forEach((entry) => entry.delete());
});

it("shares a file from the cache under its readable name", async () => {
  await createSharerAt(0).shareFile(createTemporaryFile("card").uri, { baseName: "thrum-card", type: "png" });

  expect(getSharedFile().uri).toBe(`${Paths.cache.uri}exports/thrum-card.png`);
});

it("leaves no temporary file behind", async () => {
  const temporaryFile = createTemporaryFile("diary");

  await createSharerAt(0).shareFile(temporaryFile.uri, { baseName: "diary", type: "pdf" });

  expect(temporaryFile.exists).toBe(false);
});

it("overwrites an earlier file of the same name", async () => {
  const sharer = createSharerAt(0);
  await sharer.shareFile(createTemporaryFile("first").uri, { baseName: "card", type: "png" });

  await sharer.shareFile(createTemporaryFile("second").uri, { baseName: "card", type: "png" });

  expect(await getSharedFile().text()).toBe("second");
});

it("overwrites earlier text of the same name", async () => {
  const sharer = createSharerAt(0);
  await sharer.shareText("a longer first export", { baseName: "readings", type: "csv" });

  await sharer.shareText("足音", { baseName: "readings", type: "csv" });

  expect(await getSharedFile().text()).toBe("足音");
});

it.each([
  ["png", "image/png", "public.png"],
  ["csv", "text/csv", "public.comma-separated-values-text"],
  ["pdf", "application/pdf", "com.adobe.pdf"],
] as const)("declares %s as %s and %s", async (type, mimeType, UTI) => {
  await createSharerAt(0).shareFile(createTemporaryFile("content").uri, { baseName: "export", type });

  expect(shareAsync).toHaveBeenCalledWith(expect.any(String), { mimeType, UTI });
});

it.each([
  { ageHours: 23, isKept: true },
  { ageHours: 25, isKept: false },
])("keeps an export that is $ageHours h old: $isKept", async ({ ageHours, isKept }) => {
  await createSharerAt(0).shareText("old", { baseName: "old", type: "csv" });
  const oldFile = getSharedFile();

  await createSharerAt(Number(oldFile.lastModified) + ageHours * MS_PER_HOUR).shareText("new", {
    baseName: "new",
    type: "csv",
  });

  expect(oldFile.exists).toBe(isKept);
});

it("rejects when the share sheet cannot open", async () => {
  const error = new Error("Another share request is being processed now.");
  jest.mocked(shareAsync).mockRejectedValue(error);

  await expect(createSharerAt(0).shareText("text", { baseName: "readings", type: "csv" })).rejects.toBe(error);
});
