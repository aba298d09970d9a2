import { type AppStore, createStore } from "@/store/createStore";
import { loadRecords } from "@/store/recordThunks";
import { FakeStorage } from "../fakes/FakeStorage";

/** Creates the store without sensors, and waits for its first write of the settings. Turns on Jest's fake timers. */
export async function launchStore(storage = new FakeStorage(), deviceModel = "Fake phone") {
  jest.useFakeTimers();
  const reportedErrors: unknown[] = [];
  const store = await createStore({ storage, deviceModel, reportError: (error) => void reportedErrors.push(error) });
  await jest.runAllTimersAsync();
  return { store, storage, reportedErrors };
}

export async function loadAllRecords(store: AppStore) {
  await Promise.all([store.dispatch(loadRecords()), jest.runAllTimersAsync()]);
  return store.getState().records;
}

/** Returns the records that a new launch on `storage` finds. */
export async function loadAfterRestart(storage: FakeStorage) {
  return loadAllRecords((await launchStore(storage)).store);
}
