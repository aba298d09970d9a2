import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { modelName } from "expo-device";
import { Linking } from "react-native";
import type { Services } from "@/services/types";
import { systemClock } from "@/time/clock";
import { createAccelerometer } from "./accelerometer";
import { createAdSlot } from "./adSlot";
import { createFileSharer } from "./fileSharer";
import { createHaptics } from "./haptics";
import { createLifecycle } from "./lifecycle";
import { createMicrophone } from "./microphone";
import { createPdfPrinter } from "./pdfPrinter";
import { createViewCapture } from "./viewCapture";
import { createWakeLock } from "./wakeLock";

function reportError(error: unknown): void {
  console.error(error);
}

export function createDeviceServices(): Services {
  return {
    microphone: createMicrophone(reportError),
    accelerometer: createAccelerometer(),
    storage: AsyncStorage,
    fileSharer: createFileSharer(systemClock),
    viewCapture: createViewCapture(),
    pdfPrinter: createPdfPrinter(),
    haptics: createHaptics(),
    wakeLock: createWakeLock(),
    lifecycle: createLifecycle(),
    adSlot: createAdSlot(),
    clock: systemClock,
    deviceModel: modelName,
    createId: randomUUID,
    openSystemSettings: () => Linking.openSettings(),
    reportError,
  };
}
