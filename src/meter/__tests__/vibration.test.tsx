import { fireEvent, screen } from "@testing-library/react-native";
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
