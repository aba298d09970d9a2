import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { DEFAULT_SETTINGS, type Settings } from "./settingsSchema";

export const settingsSlice = createSlice({
  name: "settings",
  initialState: DEFAULT_SETTINGS,
  reducers: {
    changeSettings: (state, action: PayloadAction<Partial<Settings>>) => ({ ...state, ...action.payload }),
  },
});

export const { changeSettings } = settingsSlice.actions;

/** What the user must be told about the stored settings. */
export type SettingsProblem = "readFailed" | "writeFailed" | "damaged" | "calibrationCleared";

export const settingsProblemSlice = createSlice({
  name: "settingsProblem",
  initialState: null as SettingsProblem | null,
  reducers: {
    setSettingsProblem: (_state, action: PayloadAction<SettingsProblem | null>) => action.payload,
  },
});

export const { setSettingsProblem } = settingsProblemSlice.actions;
