import { useIsFocused } from "expo-router";
import { createContext, use, useSyncExternalStore } from "react";
import type { DoseState } from "@/store/doseSlice";
import { useAppStore, useSetting } from "@/store/hooks";
import type { Mode } from "@/store/settingsSchema";
import type { LiveSession } from "./LiveSession";
import type { MeterState } from "./meterState";
import type { ReadableState } from "./Observable";

export const SessionContext = createContext<LiveSession | null>(null);

export function useSession(): LiveSession {
  const session = use(SessionContext);
  if (!session) throw new Error("useSession requires a SessionContext provider.");
  return session;
}

const skipSubscription = () => () => undefined;

/**
 * Follows a fast-changing value while the screen is focused, so that a hidden tab does not render.
 * `select` must return a primitive or a reference that is part of the state.
 */
export function useFocusedValue<State, Value>(source: ReadableState<State>, select: (state: State) => Value): Value {
  const isFocused = useIsFocused();
  return useSyncExternalStore(isFocused ? source.subscribe : skipSubscription, () => select(source.getState()));
}

export function useMeterValue<Value>(select: (state: MeterState) => Value): Value {
  return useFocusedValue(useSession().meter.state, select);
}

export function useDoseState(): DoseState {
  return useFocusedValue(useAppStore(), (state) => state.dose);
}

/** Returns the mode in use, which is `sound` on a phone without an accelerometer. */
export function useMode(): Mode {
  const [lastMode] = useSetting("lastMode");
  return useSession().getMode(lastMode);
}
