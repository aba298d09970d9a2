import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { modelName } from "expo-device";
import { Linking } from "react-native";
import type { Services } from "@/services/types";
import { createAccelerometer } from "./accelerometer";
import { createAdSlot } from "./adSlot";
import { createClock } from "./clock";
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
  const clock = createClock();
  return {
    microphone: createMicrophone(reportError),
    accelerometer: createAccelerometer(),
    storage: AsyncStorage,
    fileSharer: createFileSharer(clock),
    viewCapture: createViewCapture(),
    pdfPrinter: createPdfPrinter(),
    haptics: createHaptics(),
    wakeLock: createWakeLock(),
    lifecycle: createLifecycle(),
    adSlot: createAdSlot(),
    clock,
    deviceModel: modelName,
    createId: randomUUID,
    openSystemSettings: () => Linking.openSettings(),
    reportError,
  };
}
