import * as fc from "fast-check";
import { FakeClock } from "@dev/fakes/FakeClock";
import { FakeStorage } from "@dev/fakes/FakeStorage";
import { storeRecords } from "@dev/samples/seed";
import { launchStore, loadAfterRestart, loadAllRecords } from "@dev/testing/launchStore";
import { createPeriod, createRecordSeries, createSoundRecord } from "@dev/testing/recordFixtures";
import { EMPTY_ANNOTATION, type Measurement } from "../measurementSchema";
import { deleteRecord, loadRecords, saveRecord } from "../recordThunks";

const createNote = (note: string) => ({ ...EMPTY_ANNOTATION, note });
const listIds = (records: readonly Measurement[]) => records.map(({ id }) => id);

function createStorage(records: readonly Measurement[]): FakeStorage {
  const storage = new FakeStorage();
  storeRecords({ storage, clock: new FakeClock() }, records);
  return storage;
}

describe("saving", () => {
  it("stores a record under its end time and id", async () => {
    const { store, storage } = await launchStore();

    await store.dispatch(saveRecord(createSoundRecord({ id: "abc" }), EMPTY_ANNOTATION));

    expect(storage.values.has(`records:${Date.UTC(2027, 0, 10, 12, 30)}:abc`)).toBe(true);
  });

  it("keeps 2,500 records over a restart although a value over 2 MB cannot be read", async () => {
    const { store, storage } = await launchStore();
    const records = createRecordSeries(2500, { graph: Array<number>(120).fill(62.5) });
    for (const record of records) await store.dispatch(saveRecord(record, createNote(record.note)));

    const { items } = await loadAfterRestart(storage);

    expect(JSON.stringify(records).length).toBeGreaterThan(2 * 1024 * 1024);
    expect(listIds(items)).toEqual(listIds(records).reverse());
  });

  it("makes the same storage calls with 10 and with 10,000 records stored", async () => {
    const listSaveCalls = async (recordCount: number) => {
      const { store, storage } = await launchStore(createStorage(createRecordSeries(recordCount)));
      await loadAllRecords(store);
      storage.calls.length = 0;
      await store.dispatch(saveRecord(createSoundRecord(), createNote("Footsteps")));
      await jest.runAllTimersAsync();
      return storage.calls;
    };

    const calls = await listSaveCalls(10);

    expect(calls).toMatchObject([{ method: "setItem" }]);
    expect(await listSaveCalls(10_000)).toEqual(calls);
  });

  it("accepts a note of 200 code points that is 400 UTF-16 units long", async () => {
    const { store, storage } = await launchStore();

    await store.dispatch(saveRecord(createSoundRecord(), createNote("🐕".repeat(200))));

    expect((await loadAfterRestart(storage)).items).toMatchObject([{ note: "🐕".repeat(200) }]);
  });

  it("rejects a note of 201 code points", async () => {
    const { store } = await launchStore();

    await expect(store.dispatch(saveRecord(createSoundRecord(), createNote("a".repeat(201))))).rejects.toThrow("201");
  });

  it("removes the room and effect that an edit has cleared", async () => {
    const record = createSoundRecord({ room: "bedroom", effect: "wokeUp" });
    const { store, storage } = await launchStore(createStorage([record]));
    await loadAllRecords(store);

    await store.dispatch(saveRecord(record, EMPTY_ANNOTATION));

    expect((await loadAfterRestart(storage)).items).toEqual([createSoundRecord()]);
  });

  it("lists a record by when it ended, not by when it was saved", async () => {
    const { store } = await launchStore();

    for (const hour of ["10", "08", "12"]) {
      const record = createSoundRecord({ id: hour, ...createPeriod(`2027-01-10T${hour}:00`) });
      await store.dispatch(saveRecord(record, EMPTY_ANNOTATION));
    }

    expect(listIds(store.getState().records.items)).toEqual(["12", "10", "08"]);
  });
});

describe("loading", () => {
  const MIDDLE_KEY = `records:${Date.UTC(2027, 0, 2, 12, 3)}:record-1`;

  describe.each([
    ["truncated JSON", '{"schemaVersion":1,"id":"rec'],
    ["a field of the wrong type", JSON.stringify({ ...createSoundRecord(), soundLeq: "62.5" })],
    ["a graph with a null", JSON.stringify({ ...createSoundRecord(), graph: [60, null] })],
    ["a time without its UTC offset", JSON.stringify(createSoundRecord({ createdAt: "2027-01-10T12:30:00.000Z" }))],
    ["a later schema version", JSON.stringify({ ...createSoundRecord(), schemaVersion: 2 })],
    ["a value whose read is rejected", "x".repeat(3 * 1024 * 1024)],
  ])("with %s among three records", (_, text) => {
    const createDamagedStorage = () => {
      const storage = createStorage(createRecordSeries(3));
      storage.values.set(MIDDLE_KEY, text);
      return storage;
    };

    it("lists the other two and counts one as unreadable", async () => {
      expect(await loadAfterRestart(createDamagedStorage())).toMatchObject({
        status: "loaded",
        items: [{ id: "record-2" }, { id: "record-0" }],
        unreadableCount: 1,
      });
    });

    it("leaves all three stored values unchanged", async () => {
      const storage = createDamagedStorage();
      const before = [...storage.values];

      await loadAfterRestart(storage);

      expect(before.map(([key, value]) => storage.values.get(key) === value)).toEqual([true, true, true]);
    });
  });

  it.each(["getAllKeys", "multiGet"])(
    "fails while %s rejects, and loads everything on a retry",
    async (failingMethod) => {
      const { store, storage } = await launchStore(createStorage(createRecordSeries(3)));
      storage.shouldReject = (method) => method === failingMethod;
      expect((await loadAllRecords(store)).status).toBe("failed");

      storage.acceptAllCalls();

      expect(await loadAllRecords(store)).toMatchObject({ status: "loaded", items: { length: 3 }, unreadableCount: 0 });
    },
  );

  describe("while the first page is shown", () => {
    async function startSlowLoad() {
      const records = createRecordSeries(300);
      const { store, storage } = await launchStore(createStorage(records));
      storage.multiGetDelayMs = 100;
      void store.dispatch(loadRecords());
      await jest.advanceTimersByTimeAsync(150);
      return { store, newest: records[299] as Measurement };
    }

    it("does not bring back a record that is deleted", async () => {
      const { store, newest } = await startSlowLoad();

      await store.dispatch(deleteRecord(newest));

      expect(listIds((await loadAllRecords(store)).items)).toEqual(listIds(createRecordSeries(299)).reverse());
    });

    it("keeps an edit", async () => {
      const { store, newest } = await startSlowLoad();

      await store.dispatch(saveRecord(newest, createNote("Edited")));

      expect((await loadAllRecords(store)).items[0]?.note).toBe("Edited");
    });

    it("lists a new record once", async () => {
      const { store } = await startSlowLoad();

      await store.dispatch(saveRecord(createSoundRecord(), EMPTY_ANNOTATION));

      expect((await loadAllRecords(store)).items).toHaveLength(301);
    });
  });
});

describe.each([
  ["a rejected write has no effect", false],
  ["a rejected write still takes effect, as on iOS", true],
])("when %s", (_, appliesRejectedWrites) => {
  const operationArbitrary = fc.record({
    kind: fc.constantFrom("save", "edit", "delete", "restart"),
    targetIndex: fc.nat(),
    note: fc.string({ unit: "binary", maxLength: 20 }),
    /** Whether each of the operation's storage calls rejects. */
    rejections: fc.array(fc.boolean(), { maxLength: 2 }),
  });

  it("shows exactly the confirmed saves, edits and deletes, before and after a restart", async () => {
    const listNotes = (records: readonly Measurement[]) => new Map(records.map(({ id, note }) => [id, note]));
    const operationsArbitrary = fc.array(operationArbitrary, { maxLength: 25, size: "max" });

    await fc.assert(
      fc.asyncProperty(operationsArbitrary, async (operations) => {
        const storage = new FakeStorage();
        storage.appliesRejectedWrites = appliesRejectedWrites;
        let { store } = await launchStore(storage);
        const confirmedNotes = new Map<string, string>();

        for (const [index, { kind, targetIndex, note, rejections }] of operations.entries()) {
          if (kind === "restart") {
            ({ store } = await launchStore(storage));
            await loadAllRecords(store);
            continue;
          }
          const { items } = store.getState().records;
          const record = kind === "save" ? createSoundRecord({ id: `id-${index}` }) : items[targetIndex % items.length];
          if (!record) continue;
          const remainingRejections = [...rejections];
          storage.shouldReject = () => remainingRejections.shift() ?? false;
          const action = kind === "delete" ? deleteRecord(record) : saveRecord(record, createNote(note));
          const [{ status }] = await Promise.allSettled([store.dispatch(action)]);
          storage.acceptAllCalls();

          expect(status).toBe(rejections[0] ? "rejected" : "fulfilled");
          if (status === "rejected") continue;
          if (kind === "delete") confirmedNotes.delete(record.id);
          else confirmedNotes.set(record.id, note);
        }

        expect(listNotes(store.getState().records.items)).toEqual(confirmedNotes);
        expect(listNotes((await loadAfterRestart(storage)).items)).toEqual(confirmedNotes);
      }),
    );
  });
});
