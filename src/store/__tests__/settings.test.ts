import { FakeStorage } from "@dev/fakes/FakeStorage";
import { launchStore } from "@dev/testing/launchStore";
import type { AppStore } from "../createStore";
import type { Settings } from "../settingsSchema";
import { changeSettings } from "../settingsSlice";
import { resolveSettingsProblem } from "../settingsStorage";

const CALIBRATION = { calibrationOffset: 3.5, vibBias: { x: 0.01, y: 0.02, z: 0.03 } };
const NO_CALIBRATION = { calibrationOffset: 0, vibBias: { x: 0, y: 0, z: 0 } };

function createStorage(settings: object | string): FakeStorage {
  const storage = new FakeStorage();
  storage.values.set("settings", typeof settings === "string" ? settings : JSON.stringify(settings));
  return storage;
}

async function applySettings(store: AppStore, settings: Partial<Settings>): Promise<void> {
  store.dispatch(changeSettings(settings));
  await jest.runAllTimersAsync();
}

async function resolveProblem(store: AppStore): Promise<void> {
  await store.dispatch(resolveSettingsProblem());
  await jest.runAllTimersAsync();
}

const readAfterRestart = async (storage: FakeStorage, deviceModel?: string) =>
  (await launchStore(storage, deviceModel)).store.getState();

it("starts a fresh install with the defaults and no problem", async () => {
  expect(await readAfterRestart(new FakeStorage())).toMatchObject({
    settings: {
      ...NO_CALIBRATION,
      standard: "NIOSH",
      freqWeighting: "A",
      timeWeighting: "fast",
      theme: "system",
      language: null,
      nightHours: { startMinute: 23 * 60, endMinute: 7 * 60 },
      monitorMarginDb: 10,
    },
    settingsProblem: null,
  });
});

it("keeps a change over a restart", async () => {
  const { store, storage } = await launchStore();

  await applySettings(store, { ...CALIBRATION, standard: "OSHA" });

  expect((await readAfterRestart(storage)).settings).toMatchObject({ ...CALIBRATION, standard: "OSHA" });
});

it.each([
  ["freqWeighting", "B", "A"],
  ["calibrationOffset", 20.1, 0],
  ["calibrationOffset", "3", 0],
  ["vibBias", { x: -1, y: 0, z: 0 }, { x: 0, y: 0, z: 0 }],
  ["language", "tlh", null],
  ["nightHours", { startMinute: 1440, endMinute: 0 }, { startMinute: 1380, endMinute: 420 }],
  ["monitorMarginDb", 0, 10],
])("resets only %s when it is %j", async (field, value, expected) => {
  const stored = { ...CALIBRATION, standard: "OSHA", theme: "dark" };

  const { settings } = await readAfterRestart(createStorage({ ...stored, [field]: value }));

  expect(settings).toMatchObject({ ...stored, [field]: expected });
});

describe("after a failed read", () => {
  async function launchWithFailedRead() {
    const storage = createStorage(CALIBRATION);
    storage.shouldReject = (method) => method === "getItem";
    return launchStore(storage);
  }

  it("uses the defaults and reports the problem", async () => {
    const { store } = await launchWithFailedRead();

    expect(store.getState()).toMatchObject({ settings: NO_CALIBRATION, settingsProblem: "readFailed" });
  });

  it("never overwrites the stored settings, even after a change and a failed retry", async () => {
    const { store, storage } = await launchWithFailedRead();

    await applySettings(store, { theme: "dark" });
    await resolveProblem(store);

    expect(storage.values.get("settings")).toBe(JSON.stringify(CALIBRATION));
  });

  it("restores the stored calibration when a retry succeeds", async () => {
    const { store, storage } = await launchWithFailedRead();
    storage.acceptAllCalls();

    await resolveProblem(store);

    expect(store.getState()).toMatchObject({ settings: CALIBRATION, settingsProblem: null });
    expect((await readAfterRestart(storage)).settings).toMatchObject(CALIBRATION);
  });
});

describe.each(['{"calibrationOffset":3.', "null", "[]"])("with the damaged value %s", (text) => {
  it("uses the defaults and reports the problem", async () => {
    expect(await readAfterRestart(createStorage(text))).toMatchObject({
      settings: NO_CALIBRATION,
      settingsProblem: "damaged",
    });
  });

  it("keeps a copy of the value", async () => {
    const { storage } = await launchStore(createStorage(text));

    expect(storage.values.get("settings:damaged")).toBe(text);
  });
});

describe("after a failed write", () => {
  async function launchWithFailedWrite() {
    const launched = await launchStore();
    launched.storage.rejectWrites();
    await applySettings(launched.store, CALIBRATION);
    return launched;
  }

  it("uses the change and reports the problem", async () => {
    const { store } = await launchWithFailedWrite();

    expect(store.getState()).toMatchObject({ settings: CALIBRATION, settingsProblem: "writeFailed" });
  });

  it("stores the change and clears the problem when a retry succeeds", async () => {
    const { store, storage } = await launchWithFailedWrite();
    storage.acceptAllCalls();

    await resolveProblem(store);

    expect(store.getState().settingsProblem).toBeNull();
    expect((await readAfterRestart(storage)).settings).toMatchObject(CALIBRATION);
  });
});

describe("restored on another phone model", () => {
  async function createBackup(settings: Partial<Settings>): Promise<FakeStorage> {
    const { store, storage } = await launchStore(new FakeStorage(), "Old phone");
    await applySettings(store, settings);
    return storage;
  }

  it("clears only the calibration and says so", async () => {
    const storage = await createBackup({ ...CALIBRATION, theme: "dark" });

    expect(await readAfterRestart(storage, "New phone")).toMatchObject({
      settings: { ...NO_CALIBRATION, theme: "dark" },
      settingsProblem: "calibrationCleared",
    });
  });

  it("says nothing if there was no calibration", async () => {
    const storage = await createBackup({ theme: "dark" });

    expect((await readAfterRestart(storage, "New phone")).settingsProblem).toBeNull();
  });

  it("keeps a calibration that is then made on the new phone", async () => {
    const storage = await createBackup(CALIBRATION);

    await applySettings((await launchStore(storage, "New phone")).store, { calibrationOffset: -2 });

    expect(await readAfterRestart(storage, "New phone")).toMatchObject({
      settings: { calibrationOffset: -2 },
      settingsProblem: null,
    });
  });
});
