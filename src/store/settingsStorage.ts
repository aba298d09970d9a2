import { parseJson } from "./parseJson";
import { DEFAULT_SETTINGS, hasVibrationZero, type Settings, settingsSchema } from "./settingsSchema";
import { changeSettings, type SettingsProblem, setSettingsProblem } from "./settingsSlice";
import type { AppThunk, StoreServices } from "./thunk";

export const SETTINGS_KEY = "settings";
const DAMAGED_SETTINGS_KEY = "settings:damaged";

interface SettingsReadResult {
  settings: Settings;
  problem: SettingsProblem | null;
}

/** A backup restored on another phone model carries a calibration that would make its readings wrong. */
function bindCalibration(stored: Settings, deviceModel: string | null): SettingsReadResult {
  const settings = { ...stored, calibrationModel: deviceModel };
  const isCalibrated = stored.calibrationOffset !== 0 || hasVibrationZero(stored);
  const isOtherModel = stored.calibrationModel !== null && stored.calibrationModel !== deviceModel;
  if (!isCalibrated || !isOtherModel) return { settings, problem: null };

  const { calibrationOffset, vibBias } = DEFAULT_SETTINGS;
  return { settings: { ...settings, calibrationOffset, vibBias }, problem: "calibrationCleared" };
}

async function readSettings({ storage, deviceModel, reportError }: StoreServices): Promise<SettingsReadResult> {
  const defaults = { ...DEFAULT_SETTINGS, calibrationModel: deviceModel };
  try {
    const text = (await storage.getItem(SETTINGS_KEY)) ?? "{}";
    const result = parseJson(settingsSchema, text);
    if (result.success) return bindCalibration(result.data, deviceModel);

    reportError(result.error);
    await storage.setItem(DAMAGED_SETTINGS_KEY, text);
    return { settings: defaults, problem: "damaged" };
  } catch (error) {
    reportError(error);
    return { settings: defaults, problem: "readFailed" };
  }
}

/** Returns the stored settings, or the defaults if they cannot be read. */
export const loadSettings = (): AppThunk<Promise<Settings>> => async (dispatch, _getState, services) => {
  const { settings, problem } = await readSettings(services);
  dispatch(setSettingsProblem(problem));
  return settings;
};

/** Writes nothing after a failed read, because the defaults would replace the stored calibration. */
export const writeSettings =
  (settings: Settings): AppThunk<Promise<void>> =>
  async (dispatch, getState, { storage, reportError }) => {
    if (getState().settingsProblem === "readFailed") return;
    try {
      await storage.setItem(SETTINGS_KEY, JSON.stringify(settings));
      if (getState().settingsProblem === "writeFailed") dispatch(setSettingsProblem(null));
    } catch (error) {
      reportError(error);
      dispatch(setSettingsProblem("writeFailed"));
    }
  };

/** Repeats the failed read or write, or dismisses a problem that has no remedy. */
export const resolveSettingsProblem = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const { settings, settingsProblem } = getState();
  if (settingsProblem === "readFailed") {
    const stored = await dispatch(loadSettings());
    if (getState().settingsProblem !== "readFailed") dispatch(changeSettings(stored));
  } else if (settingsProblem === "writeFailed") {
    await dispatch(writeSettings(settings));
  } else {
    dispatch(setSettingsProblem(null));
  }
};
