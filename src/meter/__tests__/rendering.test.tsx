import { screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { Profiler, type ReactNode } from "react";
import { AppProviders } from "@/AppProviders";
import { TAB_ROLE } from "@/shell/TabBar";
import type { Mode } from "@/store/settingsSchema";
import { createMachineMotion } from "@dev/fakes/motionSignals";
import { createStreetSound } from "@dev/fakes/soundSignals";
import { storeSampleRecords } from "@dev/samples/seed";
import { createTestServices, type TestOptions } from "@dev/testing/createTestServices";
import { advanceTime, createUser, getSoundReadout } from "@dev/testing/renderApp";

/** Renders within one step are batched, so it is shorter than the time between the two sensors' deliveries. */
const STEP_SEC = 0.05;
const COUNTING_SEC = 3;

/** Launches the real routes under a profiler. No sensor data has arrived when it resolves. */
async function launchApp(options: TestOptions) {
  const services = createTestServices(options);
  const onCommit = jest.fn();
  const wrapper = ({ children }: { children: ReactNode }) => (
    <Profiler id="app" onRender={onCommit}>
      <AppProviders services={services}>{children}</AppProviders>
    </Profiler>
  );
  renderRouter("./app", { wrapper });
  await advanceTime(0);
  return onCommit;
}

async function launchWithChangingValues(lastMode: Mode) {
  const onCommit = await launchApp({
    settings: { lastMode },
    prepare({ microphone, accelerometer }) {
      microphone.signal = createStreetSound(92);
      microphone.startDelayMs = STEP_SEC * 1000;
      accelerometer.signal = createMachineMotion(0.7);
    },
  });
  await advanceTime(3);
  return {
    user: createUser(),
    async countCommitsPerSec(): Promise<number> {
      await advanceTime(1);
      onCommit.mockClear();
      for (let step = 0; step < COUNTING_SEC / STEP_SEC; step++) await advanceTime(STEP_SEC);
      return onCommit.mock.calls.length / COUNTING_SEC;
    },
  };
}

it.each([
  ["sound", "graph"],
  ["both", "graph"],
  ["both", "spectrum"],
] as const)("commits at most 10 times a second in %s with the %s", async (mode, chart) => {
  const app = await launchWithChangingValues(mode);
  if (chart === "spectrum") await app.user.press(screen.getByRole("button", { name: "Show spectrum" }));

  const commitsPerSec = await app.countCommitsPerSec();

  expect(commitsPerSec).toBeGreaterThan(0);
  expect(commitsPerSec).toBeLessThanOrEqual(10);
});

it("commits nothing while the tabs with live values are hidden", async () => {
  const app = await launchWithChangingValues("both");

  for (const name of ["Exposure", "Settings", "History"]) await app.user.press(screen.getByRole(TAB_ROLE, { name }));

  expect(await app.countCommitsPerSec()).toBe(0);
});

it.each([0, 10_000])("shows the first reading within 3 buffers with %i records stored", async (recordCount) => {
  await launchApp({ levelDb: 62, prepare: (services) => storeSampleRecords(services, recordCount) });

  await advanceTime(0.3);

  expect(getSoundReadout()).toHaveAccessibleName(/^62\.0/);
});
