import { createPeriod, createSoundRecord } from "@dev/testing/recordFixtures";
import { countRecords, groupByStartHour } from "../countRecords";

const createRecordAt = (time: string) => createSoundRecord(createPeriod(`2027-01-10T${time}`));

it.each([
  ["22:57", 23, 7, 0],
  ["22:59", 23, 7, 1],
  ["03:00", 23, 7, 1],
  ["06:59", 23, 7, 1],
  ["07:00", 23, 7, 0],
  ["22:30", 22, 6, 1],
  ["23:30", 1, 9, 0],
])("counts two minutes from %s in a night from %i to %i as %i at night", (time, startHour, endHour, atNight) => {
  const night = { startMinute: startHour * 60, endMinute: endHour * 60 };

  expect(countRecords([createRecordAt(time)], night)).toEqual({ total: 1, atNight });
});

it("groups records by the local hour in which they began", () => {
  const inTokyo = createSoundRecord({
    startedAt: "2027-01-10T23:10:00.000+09:00",
    createdAt: "2027-01-10T23:12:00.000+09:00",
  });

  const groups = groupByStartHour([createRecordAt("00:00"), createRecordAt("23:59"), inTokyo]);

  expect(groups.map((group) => group.length)).toEqual([1, ...Array<number>(22).fill(0), 2]);
});
