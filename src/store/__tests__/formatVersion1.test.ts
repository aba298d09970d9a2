import { FakeStorage } from "@dev/fakes/FakeStorage";
import { launchStore, loadAfterRestart } from "@dev/testing/launchStore";
import { readDoseDay } from "../doseStorage";
import { loadDrafts } from "../draftThunks";

// These values are on users' phones and in their backups. Never edit them: a new format needs a migration.
const STORED_VALUES = {
  "records:1799624465120:a1": `{"schemaVersion":1,"id":"a1","source":"meter","mode":"sound",
    "startedAt":"2027-01-10T23:39:05.120+00:00","createdAt":"2027-01-10T23:41:05.120+00:00","durationSec":120,
    "freqWeighting":"A","timeWeighting":"fast","calibrationOffset":-1.5,"baselineDb":112.35,"overloaded":false,
    "soundLeq":48.2,"soundMax":66.1,"soundMin":30.4,"soundPeak":79.9,"l10":52.3,"l50":35.5,"l90":31.6,
    "vibRms":null,"vibMax":null,"vibPeak":null,"vibDb":null,"backgroundDb":31.6,"vibBackground":null,
    "levelBand":"quiet","graph":[31.2,66.1,40],"note":"Footsteps upstairs",
    "tags":["footsteps","roadWorks","voices","machine","music","dog"],"room":"bedroom","effect":"wokeUp"}`,
  "records:1799564400000:b2": `{"schemaVersion":1,"id":"b2","source":"meter","mode":"vibration",
    "startedAt":"2027-01-10T15:59:30.000+09:00","createdAt":"2027-01-10T16:00:00.000+09:00","durationSec":30,
    "freqWeighting":"Z","timeWeighting":"slow","calibrationOffset":0,"baselineDb":117,"overloaded":false,
    "soundLeq":null,"soundMax":null,"soundMin":null,"soundPeak":null,"l10":null,"l50":null,"l90":null,
    "vibRms":0.17,"vibMax":0.25,"vibPeak":0.61,"vibDb":104.6,"backgroundDb":null,"vibBackground":0.012,
    "levelBand":"moderate","graph":[0.012,0.25],"note":"","tags":[]}`,
  "records:1799500500000:c3": `{"schemaVersion":1,"id":"c3","source":"monitor","mode":"both",
    "startedAt":"2027-01-09T08:10:00.000-05:00","createdAt":"2027-01-09T08:15:00.000-05:00","durationSec":300,
    "freqWeighting":"C","timeWeighting":"fast","calibrationOffset":3,"baselineDb":117,"overloaded":true,
    "soundLeq":101.5,"soundMax":114,"soundMin":70.2,"soundPeak":120,"l10":108,"l50":99.1,"l90":80.7,
    "vibRms":0.6,"vibMax":1.2,"vibPeak":3.4,"vibDb":115.6,"backgroundDb":45,"vibBackground":null,
    "levelBand":"dangerous","graph":[99,114],"vibGraph":[0.5,1.2],"note":"工事","tags":["roadWorks"],
    "effect":"couldNotWork"}`,
  "drafts:d4": `{"schemaVersion":1,"id":"d4","source":"monitor","mode":"sound",
    "startedAt":"2027-01-11T03:00:00.000+00:00","createdAt":"2027-01-11T03:00:12.500+00:00","durationSec":12.5,
    "freqWeighting":"A","timeWeighting":"fast","calibrationOffset":0,"baselineDb":117,"overloaded":false,
    "soundLeq":51,"soundMax":58.4,"soundMin":33,"soundPeak":70.2,"l10":56,"l50":48,"l90":35,
    "vibRms":null,"vibMax":null,"vibPeak":null,"vibDb":null,"backgroundDb":29.8,"vibBackground":null,
    "levelBand":"quiet","graph":[58.4,44],"note":"","tags":[]}`,
  monitorRun: `{"schemaVersion":1,"startedAt":"2027-01-10T23:50:00.000+00:00",
    "endedAt":"2027-01-11T05:00:00.000+00:00","sensor":"sound","background":29.8,"hasReachedLimit":false,
    "gaps":[{"startMs":1799629200000,"endMs":1799629260000}],"unmeasuredSec":60}`,
  settings: `{"standard":"OSHA","freqWeighting":"C","timeWeighting":"slow","calibrationOffset":-1.5,
    "vibBias":{"x":0.004,"y":0.005,"z":0.009},"calibrationModel":"Fake phone","theme":"dark","language":"pt-BR",
    "lastMode":"both","nightHours":{"startMinute":1320,"endMinute":360},"monitorMarginDb":15,
    "_persist":{"version":1,"rehydrated":true}}`,
  "dose:2027-01-10": `{"date":"2027-01-10","nioshDose":0.42,"oshaDose":0.1,"vibA8Sum":0.35,"soundDurationSec":8040,
    "vibrationDurationSec":3120,"uncountedSec":600,"updatedAt":"2027-01-10T23:41:05.120+00:00",
    "lastSound":{"at":"2027-01-10T23:41:05.120+00:00","levelDba":48.2},"schemaVersion":1}`,
};

function createStorage(): FakeStorage {
  const storage = new FakeStorage();
  for (const [key, text] of Object.entries(STORED_VALUES)) storage.values.set(key, text);
  return storage;
}

/** Returns the stored fields without the version markers, which a migration may change. */
function parseFields(key: keyof typeof STORED_VALUES): object {
  const entries = Object.entries(JSON.parse(STORED_VALUES[key]) as object);
  return Object.fromEntries(entries.filter(([name]) => name !== "schemaVersion" && name !== "_persist"));
}

it("opens a version 1 record of each mode", async () => {
  expect((await loadAfterRestart(createStorage())).items).toMatchObject([
    parseFields("records:1799624465120:a1"),
    parseFields("records:1799564400000:b2"),
    parseFields("records:1799500500000:c3"),
  ]);
});

it("opens version 1 settings", async () => {
  const { store } = await launchStore(createStorage());

  expect(store.getState().settings).toMatchObject(parseFields("settings"));
});

it("opens a version 1 dose day", async () => {
  expect(await readDoseDay(createStorage(), "2027-01-10")).toMatchObject(parseFields("dose:2027-01-10"));
});

it("opens a version 1 draft and run summary", async () => {
  const { store } = await launchStore(createStorage());

  await store.dispatch(loadDrafts());

  expect(store.getState().drafts).toMatchObject({ items: [parseFields("drafts:d4")], run: parseFields("monitorRun") });
});
