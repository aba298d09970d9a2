import { act, screen, userEvent } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import type { ReactNode } from "react";
import { AppProviders } from "@/AppProviders";
import type { FakeServices } from "../fakes/createFakeServices";
import { createTestServices, type TestOptions } from "./createTestServices";

/** Lets `durationSec` pass with every timer and sensor running. Renders are batched until the end. */
export async function advanceTime(durationSec: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationSec * 1000));
}

/** Returns the Meter's large sound value, which a screen reader hears with its unit, such as "62.0 · dB(A) · …". */
export function getSoundReadout() {
  return screen.getByLabelText(/· approximate$/);
}

export type User = ReturnType<typeof userEvent.setup>;

export function createUser(): User {
  return userEvent.setup({ advanceTimers: (delayMs) => jest.advanceTimersByTime(delayMs) });
}

/** Returns the `wrapper` option of `renderRouter`. */
export function createWrapper(services: FakeServices) {
  return function Wrapper({ children }: { children: ReactNode }) {
    return <AppProviders services={services}>{children}</AppProviders>;
  };
}

interface RenderOptions extends TestOptions {
  /** The route to open. Default: the Meter. */
  url?: string;
}

/** Launches the real routes on fake services, and waits one second for the first readings. */
export async function renderApp({ url = "/", ...options }: RenderOptions = {}) {
  const services = createTestServices(options);
  renderRouter("./app", { wrapper: createWrapper(services), initialUrl: url });
  await advanceTime(0);
  await advanceTime(1);
  return { services, user: createUser() };
}

/** Closes the app as a user does, through the background, and launches it again on the same storage. */
export async function restartApp(previous: FakeServices, options: RenderOptions = {}) {
  await advanceTime(1);
  act(() => previous.lifecycle.setState("background"));
  await advanceTime(0);
  screen.unmount();
  await advanceTime(0);
  return renderApp({
    time: new Date(previous.clock.getEpochMs()).toISOString(),
    storage: previous.storage,
    ...options,
  });
}
