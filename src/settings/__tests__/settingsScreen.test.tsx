import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { TAB_ROLE } from "@/shell/TabBar";
import { COLORS } from "@/ui/tokens";
import { createTone } from "@dev/fakes/soundSignals";
import { advanceTime, getSoundReadout, renderApp, restartApp } from "@dev/testing/renderApp";

const getOffsetField = () => screen.getByLabelText("Sound offset in dB");

function typeOffset(text: string): void {
  fireEvent.changeText(getOffsetField(), text);
  fireEvent(getOffsetField(), "blur");
}

it("acceptance 9: with an offset of +3.0 the same source reads 3.0 dB higher", async () => {
  const { user } = await renderApp({ levelDb: 62 });
  expect(getSoundReadout()).toHaveTextContent(/^62\.0/);

  await user.press(screen.getByRole(TAB_ROLE, { name: "Settings" }));
  typeOffset("+3.0");
  await user.press(screen.getByRole(TAB_ROLE, { name: "Meter" }));
  await advanceTime(1);

  expect(getSoundReadout()).toHaveTextContent(/^65\.0/);
});

describe("the offset", () => {
  it.each([
    ["Increase offset", "+0.1"],
    ["Decrease offset", "−0.1"],
  ])("moves by one step on %s", async (name, expected) => {
    const { user } = await renderApp({ url: "/settings" });

    await user.press(screen.getByRole("button", { name }));

    expect(getOffsetField()).toHaveDisplayValue(expected);
  });

  it("cannot be stepped beyond +20 dB", async () => {
    await renderApp({ url: "/settings", settings: { calibrationOffset: 20 } });

    expect(screen.getByRole("button", { name: "Increase offset" })).toBeDisabled();
  });

  it("follows the slider, and the live reading beside it follows at once", async () => {
    await renderApp({ url: "/settings", levelDb: 62 });

    fireEvent(screen.getByLabelText("Sound offset"), "valueChange", 15.5);
    await advanceTime(0.3);

    expect(screen.getByText("Reads 57.5 dB(A) now")).toBeOnTheScreen();
  });

  it.each(["20.1", "loud"])("is unchanged, with a message, after typing %j", async (text) => {
    await renderApp({ url: "/settings", levelDb: 62 });

    typeOffset(text);
    await advanceTime(0.3);

    expect(screen.getByRole("alert")).toHaveTextContent("Enter a number from −20 to +20.");
    expect(screen.getByText("Reads 62.0 dB(A) now")).toBeOnTheScreen();
  });

  it("steps from a typed value", async () => {
    const { user } = await renderApp({ url: "/settings" });
    fireEvent.changeText(getOffsetField(), "3");

    await user.press(screen.getByRole("button", { name: "Increase offset" }));

    expect(getOffsetField()).toHaveDisplayValue("+3.1");
  });

  it("takes a typed value when the keyboard is hidden without a blur", async () => {
    await renderApp({ url: "/settings", levelDb: 62 });
    fireEvent.changeText(getOffsetField(), "3");

    act(() => DeviceEventEmitter.emit("keyboardDidHide"));
    await advanceTime(0.3);

    expect(screen.getByText("Reads 65.0 dB(A) now")).toBeOnTheScreen();
  });

  it("survives a restart", async () => {
    const { services } = await renderApp({ url: "/settings" });
    typeOffset("-4,5");

    await restartApp(services, { url: "/settings" });

    expect(getOffsetField()).toHaveDisplayValue("−4.5");
  });
});

it("applies a frequency weighting at once", async () => {
  const { user, services } = await renderApp({ url: "/settings" });
  services.microphone.signal = createTone(80, 100);

  await user.press(screen.getByRole("radio", { name: "C" }));
  await advanceTime(2);

  expect(screen.getByText("Reads 79.7 dB(C) now")).toBeOnTheScreen();
});

it("names the chosen time weighting on the Meter", async () => {
  const { user } = await renderApp({ url: "/settings" });

  await user.press(screen.getByRole("radio", { name: "Slow" }));
  await user.press(screen.getByRole(TAB_ROLE, { name: "Meter" }));

  expect(screen.getByText("dB(A) · Slow · approximate")).toBeOnTheScreen();
});

it("applies the dark theme at once", async () => {
  const { user } = await renderApp({ url: "/settings" });

  await user.press(screen.getByRole("radio", { name: "Dark" }));

  expect(screen.getByRole("heading", { name: "Settings" })).toHaveStyle({ color: COLORS.dark.text });
});

it("moves the night hours by half an hour", async () => {
  const { user } = await renderApp({ url: "/settings" });

  await user.press(screen.getByRole("button", { name: "Night starts earlier" }));
  await user.press(screen.getByRole("button", { name: "Night ends later" }));

  expect(screen.getByText("22:30")).toBeOnTheScreen();
  expect(screen.getByText("07:30")).toBeOnTheScreen();
});

it("disables the steps that would make the night 0 min long", async () => {
  await renderApp({ url: "/settings", settings: { nightHours: { startMinute: 1410, endMinute: 0 } } });

  expect(screen.getByRole("button", { name: "Night starts later" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Night ends earlier" })).toBeDisabled();
});

it("says in the privacy note that records are in the system backup", async () => {
  await renderApp({ url: "/settings" });

  expect(screen.getByText(/never recorded, stored or sent.*system backup/)).toBeOnTheScreen();
});

it("hides the vibration zero on a phone without an accelerometer", async () => {
  await renderApp({ url: "/settings", prepare: ({ accelerometer }) => void (accelerometer.isPresent = false) });

  expect(screen.queryByRole("button", { name: "Measure zero" })).not.toBeOnTheScreen();
});

it("restores the stored calibration when a failed read is retried", async () => {
  const { user, services } = await renderApp({
    url: "/settings",
    settings: { calibrationOffset: 3 },
    prepare: ({ storage }) => void (storage.shouldReject = (method, key) => method === "getItem" && key === "settings"),
  });
  services.storage.acceptAllCalls();

  await user.press(screen.getByRole("button", { name: "Try again" }));

  expect(getOffsetField()).toHaveDisplayValue("+3.0");
});

it("tells the user on the Meter that another phone's calibration was cleared, until dismissed", async () => {
  const { user } = await renderApp({ settings: { calibrationOffset: 3, calibrationModel: "Another model" } });
  expect(screen.getByRole("alert")).toHaveTextContent(/another phone model/);

  await user.press(screen.getByRole("button", { name: "OK" }));

  expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
});
