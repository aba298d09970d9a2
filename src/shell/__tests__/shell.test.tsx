import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo, BackHandler, Modal } from "react-native";
import { COLORS } from "@/ui/tokens";
import { breakRendering } from "@dev/fakes/breakRendering";
import { createTone } from "@dev/fakes/soundSignals";
import { storeDoseDay, storeSampleRecords } from "@dev/samples/seed";
import { advanceTime, getSoundReadout, renderApp } from "@dev/testing/renderApp";

afterEach(() => jest.restoreAllMocks());

describe("the error boundary", () => {
  async function renderBrokenApp() {
    // React logs the error that the boundary catches.
    jest.spyOn(console, "error").mockImplementation();
    let repairRendering = (): void => undefined;
    const app = await renderApp({ prepare: (services) => void (repairRendering = breakRendering(services)) });
    return { ...app, repairRendering };
  }

  it("shows and logs a rendering error", async () => {
    const { services } = await renderBrokenApp();

    expect(screen.getByRole("heading", { name: "Something went wrong" })).toBeOnTheScreen();
    expect(services.reportedErrors).toEqual([new Error("Simulated rendering error.")]);
  });

  it("returns to the Meter on Try again", async () => {
    const { user, repairRendering } = await renderBrokenApp();
    repairRendering();

    await user.press(screen.getByRole("button", { name: "Try again" }));

    expect(getSoundReadout()).toHaveTextContent(/^60\.0/);
  });
});

it.each(["/unknown", "/save", "/card"])("opens the Meter for a link to %s, which has nothing to show", async (url) => {
  await renderApp({ url });

  expect(getSoundReadout()).toBeOnTheScreen();
});

it("gives the navigator the dark background in the dark theme", async () => {
  await renderApp({ settings: { theme: "dark" } });

  expect(screen.UNSAFE_queryAllByProps({ nativeContainerBackgroundColor: COLORS.dark.background })).not.toEqual([]);
});

describe("a screen reader", () => {
  async function collectAnnouncements(durationSec: number): Promise<string[]> {
    const announce = jest.mocked(AccessibilityInfo).announceForAccessibility;
    announce.mockClear();
    for (let step = 0; step < durationSec * 5; step++) await advanceTime(0.2);
    return announce.mock.calls.map(([message]) => message);
  }

  it("hears a change of band once, and no numbers", async () => {
    const { services } = await renderApp({ levelDb: 60 });
    await advanceTime(2);
    services.microphone.signal = createTone(75);

    expect(await collectAnnouncements(4)).toEqual(["Loud"]);
  });

  it("hears Limit reached once", async () => {
    await renderApp({ levelDb: 100, prepare: (services) => storeDoseDay(services, 0, { nioshDose: 0.995 }) });
    await advanceTime(2);

    expect(await collectAnnouncements(4)).toEqual(["Limit reached"]);
  });
});

describe("the system's back action", () => {
  it("closes a confirmation", async () => {
    const { user } = await renderApp({ url: "/exposure" });
    await user.press(screen.getByRole("button", { name: "Reset today" }));
    expect(screen.getByText("Reset today’s exposure?")).toBeOnTheScreen();

    const modal = screen.UNSAFE_getAllByType(Modal).find(({ props }) => props.visible === true);
    act(modal?.props.onRequestClose as () => void);

    expect(screen.queryByText("Reset today’s exposure?")).not.toBeOnTheScreen();
  });

  it("closes a sheet", async () => {
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    const { user } = await renderApp({ url: "/history", prepare: (services) => storeSampleRecords(services, 1) });
    await user.press(screen.getByRole("button", { name: "Export" }));
    expect(screen.getByRole("button", { name: "Share diary" })).toBeOnTheScreen();

    act(
      () =>
        void addListener.mock.calls.some(([, handleBack]) => handleBack({ type: "hardwareBackPress", timeStamp: 0 })),
    );

    expect(screen.queryByRole("button", { name: "Share diary" })).not.toBeOnTheScreen();
  });
});
