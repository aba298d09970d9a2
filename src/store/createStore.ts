import { configureStore, type Reducer, type ThunkDispatch, type UnknownAction } from "@reduxjs/toolkit";
import { type PersistedState, persistReducer, persistStore } from "redux-persist";
import { doseSlice } from "./doseSlice";
import { draftsSlice } from "./draftsSlice";
import { recordsSlice } from "./recordsSlice";
import type { Settings } from "./settingsSchema";
import { settingsProblemSlice, settingsSlice } from "./settingsSlice";
import { loadSettings, SETTINGS_KEY, writeSettings } from "./settingsStorage";
import type { RootState, StoreServices } from "./thunk";

const SETTINGS_VERSION = 1;

export type AppDispatch = ThunkDispatch<RootState, StoreServices, UnknownAction>;
export type AppStore = Awaited<ReturnType<typeof createStore>>;

/** Resolves once the stored settings have been applied. */
export async function createStore(services: StoreServices) {
  // redux-persist decides when to write. Reading and writing are ours, because its own overwrite the stored value
  // after a failed read and hide a failed write.
  const settingsReducer = persistReducer(
    {
      key: SETTINGS_KEY,
      version: SETTINGS_VERSION,
      timeout: 0,
      serialize: false,
      getStoredState: async () => (await dispatch(loadSettings())) as Settings & PersistedState,
      storage: {
        getItem: (key) => services.storage.getItem(key),
        removeItem: (key) => services.storage.removeItem(key),
        setItem: (_key, settings: Settings) => dispatch(writeSettings(settings)),
      },
    },
    settingsSlice.reducer,
  ) as unknown as Reducer<Settings>;

  const store = configureStore({
    reducer: {
      settings: settingsReducer,
      settingsProblem: settingsProblemSlice.reducer,
      dose: doseSlice.reducer,
      records: recordsSlice.reducer,
      drafts: draftsSlice.reducer,
    },
    // Both development checks walk the whole state on every action, which takes seconds with thousands of records.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: false }),
  });
  const dispatch: AppDispatch = store.dispatch;

  await new Promise<void>((resolve) => persistStore(store, null, resolve));
  return store;
}
