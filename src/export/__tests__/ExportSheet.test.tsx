import { screen } from "@testing-library/react-native";
import de from "@/i18n/locales/de.json";
import type { Measurement } from "@/store/measurementSchema";
import { setPhoneLocale } from "@dev/testing/phoneLocale";
import { exportCsv, parseCsvRows, renderWithRecords } from "@dev/testing/recordActions";
import {
  createBothRecord,
  createPeriod,
  createRecordSeries,
  createSoundRecord,
  createVibrationRecord,
} from "@dev/testing/recordFixtures";
import { advanceTime } from "@dev/testing/renderApp";
import { pressButton, pressControl } from "@dev/testing/userActions";

const OLD_RECORD = createBothRecord({ note: "Drilling", ...createPeriod("2026-11-01T09:00") });
const RECORDS = [
  OLD_RECORD,
  createVibrationRecord({ note: "Concert", ...createPeriod("2027-01-05T20:00") }),
  createSoundRecord({ note: "Footsteps, again" }),
];

const openExport = (records: readonly Measurement[] = RECORDS) => renderWithRecords(records, { url: "/export" });

async function shareDiary({ services, user }: Awaited<ReturnType<typeof openExport>>): Promise<string> {
  await pressButton(user, "Share diary");
  return services.pdfPrinter.documents.at(-1)?.html ?? "";
}

describe("the CSV", () => {
  it("acceptance 7: three records export as 4 lines, and a note with a comma stays in one field", async () => {
    const app = await renderWithRecords(RECORDS);

    const csv = await exportCsv(app);

    expect(app.services.fileSharer.sharedFiles).toMatchObject([{ fileName: "thrum-readings-2027-01-10.csv" }]);
    expect(csv.split("\r\n")).toHaveLength(4);
    expect(parseCsvRows(csv).map(({ note }) => note)).toEqual(["Drilling", "Concert", "Footsteps, again"]);
  });

  it("holds all records whatever History's filter", async () => {
    const app = await renderWithRecords(RECORDS);
    await pressControl(app.user, "radio", "Vibration");

    expect(parseCsvRows(await exportCsv(app))).toHaveLength(3);
  });

  it("has a decimal point on a German phone", async () => {
    setPhoneLocale(["de-DE"]);
    const { services, user } = await openExport([createSoundRecord()]);

    await pressControl(user, "radio", de.export.csv);
    await pressButton(user, de.export.shareCsv);

    expect(parseCsvRows(services.fileSharer.sharedFiles[0]?.content ?? "")).toMatchObject([{ soundLeq: "62.5" }]);
  });

  it("cannot be shared until every record has loaded", async () => {
    const { user } = await renderWithRecords(createRecordSeries(200), {
      url: "/export",
      prepare: ({ storage }) => (storage.multiGetDelayMs = 800),
    });
    await pressControl(user, "radio", "Export CSV");
    expect(screen.getByRole("button", { name: "Share CSV" })).toBeDisabled();

    await advanceTime(3);

    expect(screen.getByRole("button", { name: "Share CSV" })).toBeEnabled();
  });
});

describe("the diary", () => {
  it("is shared as a PDF of the last 14 days", async () => {
    const app = await openExport();

    const html = await shareDiary(app);

    expect(html.match(/Drilling|Concert|Footsteps/g)).toEqual(["Concert", "Footsteps"]);
    expect(app.services.fileSharer.sharedFiles).toEqual([
      { fileName: "thrum-diary-2027-01-10.pdf", content: "file:///print-1.pdf" },
    ]);
  });

  it("covers everything except a record that the user leaves out", async () => {
    const app = await openExport();

    await pressControl(app.user, "radio", "All");
    await pressButton(app.user, /Choose readings/);
    await pressControl(app.user, "checkbox", /^Concert/);
    await pressButton(app.user, "Done");

    expect((await shareDiary(app)).match(/Drilling|Concert|Footsteps/g)).toEqual(["Drilling", "Footsteps"]);
  });

  it("is disabled with a reason for a period without records", async () => {
    await openExport([OLD_RECORD]);

    expect(screen.getByRole("button", { name: "Share diary" })).toBeDisabled();
    expect(screen.getByText("There are no readings in this period. Choose a longer one.")).toBeOnTheScreen();
  });

  it("is in the app's language, on the paper of the phone's region", async () => {
    setPhoneLocale(["en-US"]);
    const { services, user } = await renderWithRecords(RECORDS, { url: "/export", settings: { language: "de" } });

    await pressButton(user, de.export.shareDiary);

    expect(services.pdfPrinter.documents).toMatchObject([
      { html: expect.stringContaining(de.diary.title) as string, widthPt: 612, heightPt: 792 },
    ]);
  });

  it("shows an error when sharing fails", async () => {
    const app = await openExport();
    app.services.fileSharer.isFailing = true;

    await shareDiary(app);

    expect(screen.getByText("Could not create the file. Nothing was shared.")).toBeOnTheScreen();
  });
});
