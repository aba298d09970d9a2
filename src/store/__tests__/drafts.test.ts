import type { FakeStorage } from "@dev/fakes/FakeStorage";
import { launchStore, loadAfterRestart } from "@dev/testing/launchStore";
import { createRecordSeries } from "@dev/testing/recordFixtures";
import { updateDrafts } from "../draftsSlice";
import { checkpointRun, discardDrafts, loadDrafts, saveSelectedDrafts, writeDraft } from "../draftThunks";
import type { Annotation, Measurement } from "../measurementSchema";
import type { MonitorRunSummary } from "../monitorRunSchema";

const DRAFTS = createRecordSeries(3, { source: "monitor", note: "" });
const ANNOTATION: Annotation = { note: "Party", tags: ["music"], room: "bedroom", effect: "wokeUp" };
const RUN: MonitorRunSummary = {
  schemaVersion: 1,
  startedAt: "2027-01-02T11:00:00.000+00:00",
  endedAt: "2027-01-02T13:00:00.000+00:00",
  background: 31,
  sensor: "sound",
  unmeasuredSec: 0,
  gaps: [],
  hasReachedLimit: false,
};

const listIds = ({ items }: { items: readonly Measurement[] }) => items.map(({ id }) => id);

async function launchWithDrafts() {
  const launched = await launchStore();
  for (const draft of DRAFTS) await launched.store.dispatch(writeDraft(draft));
  await launched.store.dispatch(checkpointRun(RUN));
  return launched;
}

async function loadDraftsAfterRestart(storage: FakeStorage) {
  const { store } = await launchStore(storage);
  await store.dispatch(loadDrafts());
  return store.getState().drafts;
}

describe("after a restart", () => {
  it("restores the drafts, oldest first, with their run", async () => {
    const { storage } = await launchWithDrafts();

    expect(await loadDraftsAfterRestart(storage)).toMatchObject({ items: DRAFTS, run: RUN });
  });

  it("lists no draft among the records", async () => {
    const { storage } = await launchWithDrafts();

    expect(await loadAfterRestart(storage)).toMatchObject({ items: [], unreadableCount: 0 });
  });

  it("counts a damaged draft and restores the others", async () => {
    const { storage } = await launchWithDrafts();
    storage.values.set("drafts:record-1", "{");

    expect(await loadDraftsAfterRestart(storage)).toMatchObject({ items: [DRAFTS[0], DRAFTS[2]], unreadableCount: 1 });
  });

  it("restores the drafts when the run's summary is damaged", async () => {
    const { storage } = await launchWithDrafts();
    storage.values.set("monitorRun", "{");

    expect(await loadDraftsAfterRestart(storage)).toMatchObject({ items: DRAFTS, run: null });
  });

  it("restores the drafts when the read of the run's summary is rejected", async () => {
    const { storage } = await launchWithDrafts();
    storage.shouldReject = (_, key) => key === "monitorRun";

    expect(await loadDraftsAfterRestart(storage)).toMatchObject({ items: DRAFTS, run: null });
  });

  it("reports a failed read of the drafts", async () => {
    const { storage } = await launchWithDrafts();
    storage.shouldReject = (method) => method === "multiGet";

    expect((await loadDraftsAfterRestart(storage)).hasReadFailed).toBe(true);
  });

  it.each([
    ["succeeds", false],
    ["still fails", true],
  ])("offers only the unsaved drafts when the removal of a saved one %s", async (_, isStillFailing) => {
    const { store, storage } = await launchWithDrafts();
    storage.shouldReject = (method) => method === "removeItem";
    await expect(store.dispatch(saveSelectedDrafts(ANNOTATION))).rejects.toThrow();
    if (!isStillFailing) storage.acceptAllCalls();

    expect(listIds(await loadDraftsAfterRestart(storage))).toEqual(["record-1", "record-2"]);
  });
});

it("writes a draft whose write failed at the next checkpoint", async () => {
  const { store, storage } = await launchStore();
  storage.rejectWrites();
  for (const draft of DRAFTS) await store.dispatch(writeDraft(draft));
  expect(store.getState().drafts.unwrittenIds).toHaveLength(3);
  storage.acceptAllCalls();

  await store.dispatch(checkpointRun(RUN));

  expect(store.getState().drafts.unwrittenIds).toEqual([]);
  expect((await loadDraftsAfterRestart(storage)).items).toEqual(DRAFTS);
});

describe("saving", () => {
  it("turns each draft into a record with its own times and the annotation", async () => {
    const { store, storage } = await launchWithDrafts();

    await store.dispatch(saveSelectedDrafts(ANNOTATION));

    const expected = DRAFTS.map((draft) => ({ ...draft, ...ANNOTATION })).reverse();
    expect((await loadAfterRestart(storage)).items).toEqual(expected);
  });

  it("leaves a deselected draft as a draft", async () => {
    const { store, storage } = await launchWithDrafts();
    store.dispatch(updateDrafts({ excludedIds: ["record-1"] }));

    await store.dispatch(saveSelectedDrafts(ANNOTATION));

    expect(listIds(await loadAfterRestart(storage))).toEqual(["record-2", "record-0"]);
    expect(listIds(await loadDraftsAfterRestart(storage))).toEqual(["record-1"]);
  });

  // Each draft takes two calls: the write of its record and its own removal.
  describe.each([0, 1, 2, 3, 4, 5])("with storage failing from call %i", (acceptedCallCount) => {
    it.each([false, true])("saves each draft once on a retry (appliesRejectedWrites=%s)", async (isApplied) => {
      const { store, storage } = await launchWithDrafts();
      let callCount = 0;
      storage.appliesRejectedWrites = isApplied;
      storage.shouldReject = () => callCount++ >= acceptedCallCount;
      await expect(store.dispatch(saveSelectedDrafts(ANNOTATION))).rejects.toThrow();
      expect(store.getState().drafts.items).toEqual(DRAFTS.slice(Math.floor(acceptedCallCount / 2)));
      storage.acceptAllCalls();

      await store.dispatch(saveSelectedDrafts(ANNOTATION));

      expect(listIds(store.getState().records)).toEqual(["record-2", "record-1", "record-0"]);
      expect(listIds(await loadAfterRestart(storage))).toEqual(["record-2", "record-1", "record-0"]);
      expect((await loadDraftsAfterRestart(storage)).items).toEqual([]);
    });
  });
});

describe("discarding", () => {
  it("leaves nothing of the run in storage", async () => {
    const { store, storage } = await launchWithDrafts();

    await store.dispatch(discardDrafts());

    expect([...storage.values.keys()]).toEqual(["settings"]);
  });

  it("rejects and keeps the drafts when storage fails", async () => {
    const { store, storage } = await launchWithDrafts();
    storage.rejectWrites();

    await expect(store.dispatch(discardDrafts())).rejects.toThrow();

    expect(store.getState().drafts.items).toEqual(DRAFTS);
  });
});
