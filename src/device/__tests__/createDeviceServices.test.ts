import { impactAsync, notificationAsync } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { createDeviceServices } from "../createDeviceServices";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual<object>("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-audio", () => ({}));
jest.mock("expo-device", () => ({ modelName: "Pixel 8" }));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual<object>("expo-haptics"),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));
jest.mock("expo-keep-awake", () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock("expo-sensors", () => ({}));

it("reads back a stored value", async () => {
  const { storage } = createDeviceServices();

  await storage.setItem("settings", "{}");

  expect(await storage.multiGet(await storage.getAllKeys())).toEqual([["settings", "{}"]]);
});

it("plays a light impact for a tap", async () => {
  await createDeviceServices().haptics.playTap();

  expect(impactAsync).toHaveBeenCalledWith("light");
});

it("plays the system's warning pattern for a warning", async () => {
  await createDeviceServices().haptics.playWarning();

  expect(notificationAsync).toHaveBeenCalledWith("warning");
});

it.each([
  ["acquire", activateKeepAwakeAsync],
  ["release", deactivateKeepAwake],
] as const)("passes the wake lock's tag on %s", async (method, libraryFunction) => {
  await createDeviceServices().wakeLock[method]("monitor");

  expect(libraryFunction).toHaveBeenCalledWith("monitor");
});

it("has no ad to show", async () => {
  expect(await createDeviceServices().adSlot.show()).toBeNull();
});

it("names the phone model", () => {
  expect(createDeviceServices().deviceModel).toBe("Pixel 8");
});
