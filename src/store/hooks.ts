import { useCallback } from "react";
import { useDispatch, useSelector, useStore } from "react-redux";
import type { AppDispatch, AppStore } from "./createStore";
import type { Settings } from "./settingsSchema";
import { changeSettings } from "./settingsSlice";
import type { RootState } from "./thunk";

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** Returns one setting and its setter. */
export function useSetting<Key extends keyof Settings>(key: Key): [Settings[Key], (value: Settings[Key]) => void] {
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => state.settings[key]);
  const setValue = useCallback(
    (next: Settings[Key]) => void dispatch(changeSettings({ [key]: next })),
    [dispatch, key],
  );
  return [value, setValue];
}
