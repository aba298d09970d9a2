import { act, screen } from "@testing-library/react-native";
import type { MicrophonePermission } from "@/services/types";
import { advanceTime, getSoundReadout, renderApp } from "@dev/testing/renderApp";

function renderWithPermission(permission: MicrophonePermission) {
  return renderApp({ prepare: ({ microphone }) => (microphone.permission = permission) });
}

it("gives the reason before it asks, and measures after Allow", async () => {
  const { user } = await renderWithPermission("undetermined");
  expect(screen.getByText("Thrum needs the microphone to measure the sound level.")).toBeOnTheScreen();

  await user.press(screen.getByRole("button", { name: "Allow" }));
  await advanceTime(1);

  expect(getSoundReadout()).toHaveAccessibleName(/^60\.0/);
});

it("offers the system settings after a refusal", async () => {
  const { services, user } = await renderWithPermission("undetermined");
  services.microphone.requestResult = "denied";

  await user.press(screen.getByRole("button", { name: "Allow" }));
  await user.press(screen.getByRole("button", { name: "Open settings" }));

  expect(services.systemSettings.openCount).toBe(1);
});

it("measures without opening the settings when the system asks again and the user allows", async () => {
  const { services, user } = await renderWithPermission("denied");
  services.microphone.requestResult = "granted";

  await user.press(screen.getByRole("button", { name: "Open settings" }));
  await advanceTime(1);

  expect(getSoundReadout()).toHaveAccessibleName(/^60\.0/);
  expect(services.systemSettings.openCount).toBe(0);
});

it("measures vibration without asking for the microphone", async () => {
  const { services, user } = await renderWithPermission("undetermined");

  await user.press(screen.getByRole("button", { name: "Measure vibration instead" }));
  await advanceTime(3);

  expect(screen.getByText("Barely felt")).toBeOnTheScreen();
  expect(services.microphone.permission).toBe("undetermined");
});

it("measures by itself on a return from the system settings", async () => {
  const { services } = await renderWithPermission("denied");

  act(() => services.lifecycle.setState("background"));
  services.microphone.permission = "granted";
  act(() => services.lifecycle.setState("active"));
  await advanceTime(1);

  expect(getSoundReadout()).toHaveAccessibleName(/^60\.0/);
});
