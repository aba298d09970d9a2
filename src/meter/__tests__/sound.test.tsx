import { screen } from "@testing-library/react-native";
import { TAB_ROLE } from "@/shell/TabBar";
import { createTone, DIGITAL_SILENCE } from "@dev/fakes/soundSignals";
import { advanceTime, getSoundReadout, renderApp } from "@dev/testing/renderApp";

describe("limits of the microphone", () => {
  it("qualifies the level and the safe time of a clipped tone", async () => {
    await renderApp({ levelDb: 120 });

    expect(getSoundReadout()).toHaveAccessibleName(/^at least · 11\d\.\d/);
    expect(screen.getByText(/^Safe for at most /)).toBeOnTheScreen();
  });

  it.each([
    [15, "20.0"],
    [135, "130.0"],
  ])("keeps %i dB on the graph as %s, and flags it", async (levelDb, expected) => {
    await renderApp({ levelDb, prepare: ({ microphone }) => (microphone.baselineDb = 140) });
    await advanceTime(1.1);

    const name = `Graph of 2 s, between ${expected} and ${expected} dB(A)`;
    expect(screen.getByRole("img", { name })).toBeOnTheScreen();
    expect(screen.getByText("Outside reliable range")).toBeOnTheScreen();
  });

  it("shows zero buffers as an unavailable microphone, not as 20 dB", async () => {
    await renderApp({ prepare: ({ microphone }) => (microphone.signal = DIGITAL_SILENCE) });

    expect(screen.getByRole("heading", { name: "Microphone unavailable" })).toBeOnTheScreen();
    expect(screen.queryByLabelText(/20\.0/)).toBeNull();
  });
});

describe("controls", () => {
  it("enables Save and Share only with the first reading", async () => {
    await renderApp({ prepare: ({ microphone }) => (microphone.startDelayMs = 1500) });
    const getButtons = () => ["Save", "Share card"].map((name) => screen.getByRole("button", { name }));
    for (const button of getButtons()) expect(button).toBeDisabled();

    await advanceTime(1);

    for (const button of getButtons()) expect(button).toBeEnabled();
  });

  it("holds the reading from Pause until Resume", async () => {
    const { services, user } = await renderApp({ levelDb: 60 });

    await user.press(screen.getByRole("button", { name: "Pause" }));
    services.microphone.signal = createTone(75);
    await advanceTime(1);
    expect(getSoundReadout()).toHaveAccessibleName(/^60\.0/);

    await user.press(screen.getByRole("button", { name: "Resume" }));
    await advanceTime(1);
    expect(getSoundReadout()).toHaveAccessibleName(/^75\.0/);
  });

  it("clears the maximum on Reset", async () => {
    const { services, user } = await renderApp({ levelDb: 80 });
    services.microphone.signal = createTone(50);

    await user.press(screen.getByRole("button", { name: "Reset statistics" }));
    await advanceTime(1);

    expect(screen.getByLabelText("Max 50.0")).toBeOnTheScreen();
  });

  it("keeps measuring on another tab", async () => {
    const { services, user } = await renderApp({ levelDb: 50 });
    await user.press(screen.getByRole(TAB_ROLE, { name: "History" }));

    services.microphone.signal = createTone(75);
    await advanceTime(2);
    services.microphone.signal = createTone(50);
    await advanceTime(1);
    await user.press(screen.getByRole(TAB_ROLE, { name: "Meter" }));

    expect(screen.getByLabelText("Max 75.0")).toBeOnTheScreen();
  });
});

describe("ad slot", () => {
  it("shows its banner", async () => {
    await renderApp({ prepare: ({ adSlot }) => (adSlot.behavior = "banner") });

    expect(screen.getByTestId("ad-banner")).toBeOnTheScreen();
  });

  it.each(["empty", "slow", "offline"] as const)("shows and reports nothing when it is %s", async (behavior) => {
    const { services } = await renderApp({ prepare: ({ adSlot }) => (adSlot.behavior = behavior) });

    expect(screen.queryByTestId("ad-banner")).toBeNull();
    expect(services.reportedErrors).toEqual([]);
    expect(getSoundReadout()).toHaveAccessibleName(/^60\.0/);
  });
});
