import { screen } from "@testing-library/react-native";
import { TAB_ROLE } from "@/shell/TabBar";
import { createHandheldMotion, createRestMotion, createSineMotion, type MotionSignal } from "@dev/fakes/motionSignals";
import { advanceTime, renderApp } from "@dev/testing/renderApp";
import { runTimers } from "@dev/testing/sessionState";
import { startTestSession } from "@dev/testing/startTestSession";
import { measureZero, type ZeroState } from "../zeroMeasurement";

const NOISE_RMS = 0.02;

function renderSettings(signal: MotionSignal, lastMode: "sound" | "vibration" = "vibration") {
  return renderApp({
    url: "/settings",
    settings: { lastMode },
    prepare: ({ accelerometer }) => void (accelerometer.signal = signal),
  });
}

function getShownVibration(): number {
  return Number.parseFloat(screen.getByLabelText(/· m\/s² · /).props["aria-label"] as string);
}

async function startZero(signal: MotionSignal | null) {
  const { services, session } = await startTestSession();
  services.accelerometer.signal = signal;
  const states: ZeroState[] = [];
  measureZero(session.vibrationInput, (state) => states.push(state));
  return { services, session, getState: () => states.at(-1) };
}

it("acceptance 10: after Measure zero, a phone flat on a table reads under 0.02 m/s²", async () => {
  const { user } = await renderSettings(createRestMotion(NOISE_RMS));

  await user.press(screen.getByRole("button", { name: "Measure zero" }));
  await advanceTime(6.5);
  await user.press(screen.getByRole(TAB_ROLE, { name: "Meter" }));
  await advanceTime(4);

  expect(getShownVibration()).toBeLessThan(0.02);
});

it("reads the sensor's noise again after Clear", async () => {
  const { user } = await renderSettings(createRestMotion(NOISE_RMS));
  await user.press(screen.getByRole("button", { name: "Measure zero" }));
  await advanceTime(6.5);

  await user.press(screen.getByRole("button", { name: "Clear" }));
  await user.press(screen.getByRole(TAB_ROLE, { name: "Meter" }));
  await advanceTime(4);

  expect(getShownVibration()).toBeCloseTo(NOISE_RMS * Math.sqrt(3), 2);
});

it.each([
  ["a handheld phone", createHandheldMotion(), /held or moved/],
  ["a vibrating surface", createSineMotion(0.06), /surface is vibrating/],
])("refuses the zero on %s, with the reason", async (_description, signal, reason) => {
  const { user } = await renderSettings(signal);

  await user.press(screen.getByRole("button", { name: "Measure zero" }));
  await advanceTime(6.5);

  expect(screen.getByRole("alert")).toHaveTextContent(reason);
  expect(screen.getByRole("button", { name: "Clear" })).toBeDisabled();
});

it.each([
  ["button", "Cancel"],
  [TAB_ROLE, "History"],
])("stops the accelerometer of a zero in Sound mode on the %s %s", async (role, name) => {
  const { user, services } = await renderSettings(createRestMotion(NOISE_RMS), "sound");
  await user.press(screen.getByRole("button", { name: "Measure zero" }));
  expect(services.accelerometer.isRunning).toBe(true);

  await user.press(screen.getByRole(role, { name }));

  expect(services.accelerometer.isRunning).toBe(false);
});

describe("measureZero", () => {
  it.each([
    [0.9, 0],
    [3.55, 0.5],
  ])("has made, %d s after the tap, a progress of %d", async (elapsedSec, progress) => {
    const { services, getState } = await startZero(createRestMotion(NOISE_RMS));

    services.fastForward(elapsedSec);

    expect(getState()).toEqual({ kind: "measuring", progress: expect.closeTo(progress, 1) as number });
  });

  it("accepts 0.045 m/s² on an axis", async () => {
    const { services, getState } = await startZero(createSineMotion(0.045));

    services.fastForward(6.2);

    expect(getState()).toEqual({ kind: "done", selfNoise: { x: 0, y: 0, z: expect.closeTo(0.045, 3) as number } });
  });

  it("leaves the jolt of a tap out of the zero", async () => {
    const { services, session, getState } = await startZero(createRestMotion());
    services.fastForward(3);
    services.accelerometer.signal = createSineMotion(2);
    services.fastForward(0.2);
    session.vibrationInput.discardJolt();
    services.accelerometer.signal = createRestMotion();

    services.fastForward(6.2);

    expect(getState()).toEqual({ kind: "done", selfNoise: { x: 0, y: 0, z: 0 } });
  });

  it("fails when the app goes to the background", async () => {
    const { services, getState } = await startZero(createRestMotion());

    services.lifecycle.setState("background");

    expect(getState()).toEqual({ kind: "failed", error: "interrupted" });
  });

  it("fails when the sensor delivers nothing", async () => {
    const { getState } = await startZero(null);

    await runTimers(2);

    expect(getState()).toEqual({ kind: "failed", error: "interrupted" });
  });
});
