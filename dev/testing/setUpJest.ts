import "react-native-gesture-handler/jestSetup";
import { configureGlobal } from "fast-check";
import type * as Reanimated from "react-native-reanimated";
import { resetPhoneLocale } from "./phoneLocale";

configureGlobal({ seed: 20270110, numRuns: 50 });

// expo-router's testing library replaces Reanimated with a mock that lacks most of its API; restore the real one.
jest.requireActual("expo-router/testing-library");
jest.dontMock("react-native-reanimated");
jest.requireActual<typeof Reanimated>("react-native-reanimated").setUpTests();

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual<object>("react-native-keyboard-controller/jest"),
);

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual<{ default: object }>("react-native-safe-area-context/jest/mock").default,
);

// The published build has not been through the worklets plugin.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () =>
  jest.requireActual<object>("react-native-gesture-handler/src/components/ReanimatedSwipeable"),
);

// Nothing is laid out under Jest, and FlashList renders no row into a viewport without a size.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual<object>("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 66 }),
}));

jest.mock("expo-localization", () => jest.requireActual<object>("./phoneLocale"));

beforeEach(resetPhoneLocale);
afterEach(() => jest.clearAllTimers());
