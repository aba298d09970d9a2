import type { ThunkAction, UnknownAction } from "@reduxjs/toolkit";
import type { Services } from "@/services/types";
import type { DoseState } from "./doseSlice";
import type { DraftsState } from "./draftsSlice";
import type { RecordsState } from "./recordsSlice";
import type { Settings } from "./settingsSchema";
import type { SettingsProblem } from "./settingsSlice";

export interface RootState {
  settings: Settings;
  settingsProblem: SettingsProblem | null;
  dose: DoseState;
  records: RecordsState;
  drafts: DraftsState;
}

export type StoreServices = Pick<Services, "storage" | "deviceModel" | "reportError">;

export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreServices, UnknownAction>;
