import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { Platform } from "react-native";
import { createDeviceServices } from "@/device/createDeviceServices";
import { createViewCapture } from "@/device/viewCapture";
import type { Services } from "@/services/types";
import { browserFileSharer, browserPdfPrinter } from "./fakes/browserFiles";
import { createFakeServices } from "./fakes/createFakeServices";
import { FakeAdSlot } from "./fakes/FakeAdSlot";
import { applyScenarios } from "./scenarios";

/**
 * Without a scenario, a phone gets its real sensors and storage, and a browser gets fake sensors and its own storage.
 * A scenario always runs on fake sensors and on storage in memory, so it cannot touch real records.
 */
export function createDevServices(scenarioNames: readonly string[]): Services {
  const isBrowser = Platform.OS === "web";
  const hasScenario = scenarioNames.length > 0;
  if (!isBrowser && !hasScenario) return { ...createDeviceServices(), adSlot: new FakeAdSlot("banner") };

  const fakes = createFakeServices();
  const { fileSharer, pdfPrinter } = isBrowser
    ? { fileSharer: browserFileSharer, pdfPrinter: browserPdfPrinter }
    : createDeviceServices();
  const services: Services = {
    ...fakes,
    storage: hasScenario ? fakes.storage : AsyncStorage,
    fileSharer,
    pdfPrinter,
    viewCapture: createViewCapture(),
    createId: randomUUID,
    reportError: console.error,
  };
  applyScenarios(scenarioNames, fakes, services);
  return services;
}
