import { AppState, type AppStateStatus } from "react-native";
import type { AppLifecycle, LifecycleState } from "@/services/types";

/** iOS can also report `unknown`, during launch. */
function toLifecycleState(status: AppStateStatus): LifecycleState {
  return status === "active" || status === "background" ? status : "inactive";
}

export function createLifecycle(): AppLifecycle {
  return {
    getState: () => toLifecycleState(AppState.currentState),

    subscribe(onChange) {
      const subscription = AppState.addEventListener("change", (status) => onChange(toLifecycleState(status)));
      return () => subscription.remove();
    },
  };
}
