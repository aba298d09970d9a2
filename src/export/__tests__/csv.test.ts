import * as fc from "fast-check";
import { parse } from "papaparse";
import {
  createBothRecord,
  createRecordSeries,
  createSoundRecord,
  createVibrationRecord,
} from "@dev/testing/recordFixtures";
import { createCsv } from "../csv";

const parseCells = (csv: string) => parse<string[]>(csv, { delimiter: ",", newline: "\r\n" }).data;

it("starts with a byte order mark and the 16 column names", async () => {
  const [header] = (await createCsv([createSoundRecord()])).split("\r\n");

  expect(header).toBe(
    "\uFEFFcreatedAt,mode,freqWeighting,timeWeighting,soundLeq,soundMax,soundMin,soundPeak,l10,l50,l90," +
      "vibRms,vibMax,vibDb,calibrationOffset,note",
  );
});

it.each([
  ['sound,A,fast,62.5,74.2,38.1,88.3,66.4,55.6,41.2,,,,-1.5,""', createSoundRecord({ calibrationOffset: -1.5 })],
  ['vibration,A,fast,,,,,,,,0.2,0.4,106,0,"Hum"', createVibrationRecord({ note: "Hum" })],
  [
    'both,A,fast,62.5,74.2,38.1,88.3,66.4,55.6,41.2,0.2,0.4,106,0,"A ""party"""',
    createBothRecord({ note: 'A "party"', tags: ["music"], room: "bedroom", effect: "wokeUp" }),
  ],
])("writes the row %s", async (expected, record) => {
  expect((await createCsv([record])).split("\r\n").slice(1)).toEqual([`2027-01-10T12:30:00.000+00:00,${expected}`]);
});

it.each(["=1+1", "+44 called", "-3 dB", "@flat 4", "=A1\nsecond line"])("makes the note %j text", async (note) => {
  expect(parseCells(await createCsv([createSoundRecord({ note })]))[1]?.[15]).toBe(`'${note}`);
});

it("writes one row for each of 450 records, in their order", async () => {
  const records = createRecordSeries(450);

  const rows = parseCells(await createCsv(records)).slice(1);

  expect(rows.map((row) => row[15])).toEqual(records.map(({ note }) => note));
});

it("returns any note in one field of a row with 16", async () => {
  const unit = fc.oneof(
    fc.constantFrom(",", '"', "\n", "\r", "\r\n", "\t", " ", ";", "'", "=", "-", "🐕", "騒音"),
    fc.string({ unit: "grapheme", minLength: 1, maxLength: 1 }),
  );
  const notesArbitrary = fc.array(fc.string({ unit, maxLength: 40 }), { minLength: 1, maxLength: 8 });

  await fc.assert(
    fc.asyncProperty(notesArbitrary, async (notes) => {
      const rows = parseCells(await createCsv(notes.map((note) => createSoundRecord({ note }))));

      expect(rows.map((row) => row.length)).toEqual(Array<number>(notes.length + 1).fill(16));
      expect(rows.slice(1).map((row) => row[15])).toEqual(notes.map((note) => note.replace(/^[=+\-@\t\r]/, "'$&")));
    }),
    { numRuns: 300 },
  );
});
