import { changeSettings } from "@/store/settingsSlice";
import { createTone, DIGITAL_SILENCE } from "@dev/fakes/soundSignals";
import { expectWithin } from "@dev/testing/expectWithin";
import { getMeterState, getTodayDose, runTimers } from "@dev/testing/sessionState";
import { startTestSession } from "@dev/testing/startTestSession";

describe("running sensors", () => {
  it.each([
    ["sound", true, false],
    ["vibration", false, true],
    ["both", true, true],
  ] as const)("after a change to %s: microphone %s, accelerometer %s", async (lastMode, ...expected) => {
    const { services, store } = await startTestSession({ settings: { lastMode: "both" } });

    store.dispatch(changeSettings({ lastMode }));
    await runTimers(0);

    expect([services.microphone.isStreaming, services.accelerometer.isRunning]).toEqual(expected);
  });

  it.each([
    ["background", false],
    ["inactive", true],
  ] as const)("while the app is %s, both sensors run: %s", async (state, expected) => {
    const { services } = await startTestSession({ settings: { lastMode: "both" } });

    services.lifecycle.setState(state);
    await runTimers(0);

    expect([services.microphone.isStreaming, services.accelerometer.isRunning]).toEqual([expected, expected]);
  });

  it("stays paused on a return from the background", async () => {
    const { services, session } = await startTestSession();
    session.meter.setPaused(true);

    services.lifecycle.setState("background");
    services.lifecycle.setState("active");
    await runTimers(1);

    expect(services.microphone.isStreaming).toBe(false);
  });

  it.each([
    ["resume", 1],
    ["pause", 0],
  ])("after 20 pauses, some during a start, and a last %s has %i streams", async (lastAction, expectedCount) => {
    const { services, session } = await startTestSession({
      prepare: ({ microphone }) => (microphone.startDelayMs = 150),
    });

    for (let index = 0; index < 20; index++) {
      session.meter.setPaused(true);
      await runTimers((index % 3) * 0.1);
      session.meter.setPaused(false);
      await runTimers(((index + 1) % 4) * 0.1);
    }
    session.meter.setPaused(lastAction === "pause");
    await runTimers(2);

    expect(services.microphone.streams).toHaveLength(expectedCount);
  });
});

describe("wake lock", () => {
  it.each(["sound", "vibration"] as const)("is held while measuring %s", async (lastMode) => {
    const { services } = await startTestSession({ settings: { lastMode } });

    expect(services.wakeLock.heldTags.size).toBe(1);
  });

  it("is released on pause", async () => {
    const { services, session } = await startTestSession({ settings: { lastMode: "both" } });

    session.meter.setPaused(true);

    expect(services.wakeLock.heldTags.size).toBe(0);
  });

  it("is released in the background", async () => {
    const { services } = await startTestSession();

    services.lifecycle.setState("background");

    expect(services.wakeLock.heldTags.size).toBe(0);
  });

  it("is not held with the microphone denied", async () => {
    const { services } = await startTestSession({ prepare: ({ microphone }) => (microphone.permission = "denied") });

    expect(services.wakeLock.heldTags.size).toBe(0);
  });
});

describe.each(["no buffers", "zero buffers"])("a 30 s call with %s, after 10 s at 70 dB", (behavior) => {
  async function runCall() {
    const running = await startTestSession({ levelDb: 70 });
    const { microphone } = running.services;
    await runTimers(10);
    if (behavior === "no buffers") microphone.beginInterruption();
    else microphone.signal = DIGITAL_SILENCE;
    await runTimers(30);
    return running;
  }

  it("shows the microphone as unavailable, without a colour", async () => {
    expect(getMeterState(await runCall())).toMatchObject({ sound: { kind: "unavailable" }, band: null });
  });

  it("adds no measured time to the day", async () => {
    expectWithin(getTodayDose(await runCall()).soundDurationSec, 10, 0.01);
  });

  it("gives 20 s at 70.0 dB after another 10 s of sound", async () => {
    const running = await runCall();
    running.services.microphone.endInterruption();
    running.services.microphone.signal = createTone(70);

    for (let step = 0; step < 50 && getMeterState(running).sound.kind !== "measuring"; step++) await runTimers(0.1);
    await runTimers(9.9);

    const { durationSec, leq, min } = getMeterState(running).soundStatistics ?? {};
    expectWithin(durationSec, 20, 0.11);
    expectWithin(leq, 70, 0.05);
    expectWithin(min, 70, 0.1);
  });
});

describe("stall recovery", () => {
  async function startStalledSession() {
    const running = await startTestSession();
    await runTimers(1);
    running.services.microphone.beginInterruption();
    return { ...running, startSpy: jest.spyOn(running.services.microphone, "start") };
  }

  it("restarts the microphone after 1 s, then at intervals that double up to 4 s", async () => {
    const { startSpy } = await startStalledSession();
    const startCounts: number[] = [];

    for (let second = 1; second <= 11; second++) {
      await runTimers(1);
      startCounts.push(startSpy.mock.calls.length);
    }

    expect(startCounts).toEqual([1, 1, 2, 2, 2, 2, 3, 3, 3, 3, 4]);
  });

  it.each(["inactive", "background"] as const)("does not restart while the app is %s", async (state) => {
    const { services, startSpy } = await startStalledSession();

    services.lifecycle.setState(state);
    await runTimers(20);

    expect(startSpy).not.toHaveBeenCalled();
  });

  it("measures again once the app is active", async () => {
    const running = await startStalledSession();
    running.services.lifecycle.setState("inactive");
    await runTimers(20);

    running.services.microphone.endInterruption();
    running.services.lifecycle.setState("active");
    await runTimers(1.5);

    expect(getMeterState(running).sound.kind).toBe("measuring");
  });

  it("measures after a launch during a call", async () => {
    const running = await startTestSession({ prepare: ({ microphone }) => microphone.beginInterruption() });
    await runTimers(5);

    running.services.microphone.endInterruption();
    await runTimers(4.5);

    expect(getMeterState(running).sound.kind).toBe("measuring");
  });

  it("shows an accelerometer that has stopped as unavailable", async () => {
    const running = await startTestSession({ settings: { lastMode: "vibration" } });
    await runTimers(3);

    running.services.accelerometer.signal = null;
    await runTimers(4);

    expect(getMeterState(running)).toMatchObject({ vibration: { kind: "unavailable" }, band: null });
  });
});
