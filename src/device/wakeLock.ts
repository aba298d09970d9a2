import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import type { WakeLock } from "@/services/types";

export function createWakeLock(): WakeLock {
  return { acquire: activateKeepAwakeAsync, release: deactivateKeepAwake };
}
