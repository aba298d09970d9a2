import { fireEvent, screen } from "@testing-library/react-native";
import { TAB_ROLE } from "@/shell/TabBar";
import { createHandheldMotion, createSineMotion } from "@dev/fakes/motionSignals";
import { advanceTime, getSoundReadout, renderApp, restartApp } from "@dev/testing/renderApp";

it("asks to lay a handheld phone flat and to hold still", async () => {
  await renderApp({
    settings: { lastMode: "vibration" },
    prepare: ({ accelerometer }) => (accelerometer.signal = createHandheldMotion()),
  });
  await advanceTime(2);

  expect(screen.getByText("Hold still")).toBeOnTheScreen();
  expect(screen.getByText("Lay phone flat and let go")).toBeOnTheScreen();
});

it("keeps the jolt of a tap on the screen out of the maximum and the average", async () => {
  const steadyMotion = createSineMotion(0.2, 20);
  const { services } = await renderApp({
    settings: { lastMode: "vibration" },
    prepare: ({ accelerometer }) => (accelerometer.signal = steadyMotion),
  });
  await advanceTime(4);

  services.accelerometer.signal = createSineMotion(3, 20);
  await advanceTime(0.1);
  fireEvent(screen.getByText("Lay phone flat and let go"), "touchStart");
  await advanceTime(0.2);
  services.accelerometer.signal = steadyMotion;
  await advanceTime(5);

  expect(screen.getByLabelText(/^Max 0\.20*$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Avg RMS 0\.20*$/)).toBeOnTheScreen();
});

it("keeps a long scroll, which sends no touch events, out of the vibration statistics", async () => {
  const { services, user } = await renderApp({ url: "/exposure", settings: { lastMode: "vibration" } });

  services.accelerometer.signal = createSineMotion(1);
  for (let step = 0; step < 15; step++) {
    fireEvent.scroll(screen.getByText("Noise today"));
    await advanceTime(0.2);
  }
  services.accelerometer.signal = createSineMotion(0.2);
  await user.press(screen.getByRole(TAB_ROLE, { name: "Meter" }));
  await advanceTime(4);

  expect(screen.getByLabelText(/^Max 0\.20$/)).toBeOnTheScreen();
});

it("shows the time until the EU action value in Both", async () => {
  // 8 h · 0.5² / 1² = 2 h, less what has just been measured.
  await renderApp({
    settings: { lastMode: "both" },
    prepare: ({ accelerometer }) => (accelerometer.signal = createSineMotion(1)),
  });

  await advanceTime(4);

  expect(screen.getByText(/^EU action value in (1 h 59 min|2 h)/)).toBeOnTheScreen();
});

it.each([
  ["vibration", 1],
  ["both", 0],
] as const)(
  "in mode %s says %i times that a weak vibration is below the EU action value",
  async (lastMode, expectedCount) => {
    await renderApp({
      settings: { lastMode },
      prepare: ({ accelerometer }) => (accelerometer.signal = createSineMotion(0.2)),
    });

    await advanceTime(4);

    expect(screen.queryAllByText("Below the EU action value")).toHaveLength(expectedCount);
  },
);

it("opens in the last mode", async () => {
  const { services, user } = await renderApp();
  await user.press(screen.getByRole("radio", { name: "Both" }));

  await restartApp(services);

  expect(screen.getByRole("radio", { name: "Both" })).toBeChecked();
});

it("measures sound and hides the modes without an accelerometer, although vibration was stored", async () => {
  await renderApp({
    settings: { lastMode: "vibration" },
    prepare: ({ accelerometer }) => (accelerometer.isPresent = false),
  });

  expect(getSoundReadout()).toHaveAccessibleName(/^60\.0/);
  expect(screen.queryByRole("radio")).toBeNull();
});
