import type { Measurement } from "@/store/measurementSchema";
import { englishLocalizer } from "@dev/samples/englishLocalizer";
import {
  createBothRecord,
  createPeriod,
  createRecordSeries,
  createSoundRecord,
  createVibrationRecord,
} from "@dev/testing/recordFixtures";
import { createDiaryHtml } from "../diary/diaryHtml";
import { getPageFormat } from "../diary/page";
import { selectPeriod } from "../diary/period";

const TODAY = "2027-01-10";

function createHtml(records: readonly Measurement[]): Promise<string> {
  return createDiaryHtml({
    localizer: englishLocalizer,
    records,
    period: 14,
    today: TODAY,
    nightHours: { startMinute: 23 * 60, endMinute: 7 * 60 },
  });
}

/** Returns the printed text, with one space in place of each run of tags and white space. */
function extractText(html: string): string {
  return html.replace(/<style>.*<\/style>/s, "").replace(/(<[^>]*>|\s)+/g, " ");
}

const createText = async (records: readonly Measurement[]) => extractText(await createHtml(records));

async function listRows(records: readonly Measurement[]): Promise<string[]> {
  const rows = (await createHtml(records)).match(/<tr[ >].*?<\/tr>/gs) ?? [];
  return rows.filter((row) => row.includes("<td")).map(extractText);
}

describe("the summary", () => {
  const records = [
    createSoundRecord({ soundMax: 71, ...createPeriod("2027-01-08T02:00") }),
    createSoundRecord({ soundMax: 95, freqWeighting: "C", ...createPeriod("2027-01-09T23:30") }),
    createVibrationRecord(),
  ];

  it.each([
    ["the period", /28 Dec 2026 – Sun,? 10 Jan 2027/],
    ["the number of incidents", / Incidents 3 /],
    ["how many were at night", / At night 2 /],
    ["the total duration", / Total duration 6 min /],
    ["the loudest level among those in dB(A)", / Loudest 71\.0 dB\(A\) /],
  ])("states %s", async (_, expected) => {
    expect(await createText(records)).toMatch(expected);
  });
});

describe("the table", () => {
  it("gives an entry's day, times, duration, annotation and levels with their unit", async () => {
    const annotation = { note: "Party", room: "bedroom", effect: "wokeUp" } as const;
    const record = createSoundRecord({ ...annotation, tags: ["music"], freqWeighting: "C" });

    const [row] = await listRows([record]);

    expect(row).toMatch(/Sun,? 10 Jan 2027 12:28 12:30 2 min /);
    expect(row).toMatch(/Music.*Party.*Bedroom.*Woke me up/);
    expect(row).toMatch(/62\.5 dB\(C\) 74\.2 dB\(C\) 41\.2 dB\(C\)/);
  });

  it.each([createVibrationRecord(), createBothRecord()])("gives the vibration in mode $mode", async (record) => {
    expect((await listRows([record]))[0]).toMatch(/0\.20 m\/s².*0\.40 m\/s².*0\.10 m\/s²/);
  });

  it("names the day on which an entry across midnight ended", async () => {
    const [row] = await listRows([createSoundRecord(createPeriod("2027-01-08T23:59"))]);

    expect(row).toMatch(/8 Jan 2027 23:59 .*00:01 9 Jan/);
  });

  it.each([1, 30, 500])("lists each of %i records once, oldest first", async (count) => {
    const records = createRecordSeries(count);

    const rows = await listRows([...records].reverse());

    expect(rows.map((row) => /record-\d+/.exec(row)?.[0])).toEqual(records.map(({ note }) => note));
  });

  it("prints a note with markup as typed", async () => {
    const html = await createHtml([createSoundRecord({ note: '<b>loud</b> & "late"' })]);

    expect(html).toContain("&lt;b&gt;loud&lt;/b&gt; &amp; &quot;late&quot;");
  });

  it("marks overloaded levels as lower bounds and explains the mark", async () => {
    const records = [createSoundRecord({ overloaded: true })];

    expect((await listRows(records))[0]).toMatch(/≥62\.5.*≥74\.2/);
    expect(await createText(records)).toContain("≥ marks a reading");
  });
});

it.each([
  "Incidents by day",
  "Incidents by hour of day",
  "Name",
  "Address",
  "Date and signature",
  "Indicative reading, not an official measurement",
  "30 dB LAeq",
  "45 dB LAFmax",
])("contains %j", async (expected) => {
  expect(await createText([createSoundRecord()])).toContain(expected);
});

it("cites no EU vibration value", async () => {
  expect(await createText([createVibrationRecord(), createBothRecord()])).not.toMatch(/\bEU\b|2002\/44|A\(8\)|1\.15/);
});

it.each([
  [[0, 0], "was not calibrated"],
  [[3, -1.5], "applied to the sound levels: −1.5 dB; +3.0 dB."],
  [[3, 0], "applied to some sound levels: +3.0 dB."],
])("describes the calibration offsets %j", async (offsetsDb, expected) => {
  const records = offsetsDb.map((calibrationOffset) => createSoundRecord({ calibrationOffset }));

  expect(await createText(records)).toContain(expected);
});

it.each([
  [7, "2027-01-04", "2027-01-03"],
  [14, "2026-12-28", "2026-12-27"],
  [28, "2026-12-14", "2026-12-13"],
] as const)("begins the last %i days on %s", (period, firstDate, previousDate) => {
  const included = createSoundRecord(createPeriod(`${firstDate}T00:00`));
  const excluded = createSoundRecord(createPeriod(`${previousDate}T23:57`));

  expect(selectPeriod([included, excluded], period, TODAY)).toEqual([included]);
});

it.each([
  ["GB", 595, 842],
  [null, 595, 842],
  ["US", 612, 792],
  ["CA", 612, 792],
])("prints in region %s on paper of %i × %i pt", (regionCode, widthPt, heightPt) => {
  expect(getPageFormat(regionCode)).toMatchObject({ widthPt, heightPt });
});
