import type { Settings } from "@/store/settingsSchema";
import { changeSettings } from "@/store/settingsSlice";
import { createTone } from "@dev/fakes/soundSignals";
import { expectWithin } from "@dev/testing/expectWithin";
import { getMeterState, runTimers } from "@dev/testing/sessionState";
import { startTestSession } from "@dev/testing/startTestSession";

describe("start and reset", () => {
  it("starts without a ramp during a steady 60 dB on Slow", async () => {
    const running = await startTestSession({ levelDb: 60, settings: { timeWeighting: "slow" } });

    running.services.fastForward(2);

    const { min, max, leq } = getMeterState(running).soundStatistics ?? {};
    for (const levelDb of [min, max, leq]) expectWithin(levelDb, 60, 0.1);
  });

  it.each([60, 90])("resets without a ramp from %i dB to a steady 60 dB on Slow", async (levelDb) => {
    const running = await startTestSession({ levelDb, settings: { timeWeighting: "slow" } });
    running.services.fastForward(2);

    running.services.microphone.signal = createTone(60);
    running.session.meter.reset();
    running.services.fastForward(2);

    const { min, max, leq } = getMeterState(running).soundStatistics ?? {};
    for (const resultDb of [min, max, leq]) expectWithin(resultDb, 60, 0.1);
  });

  it("measures only the 50 dB that follow a reset after 80 dB", async () => {
    const running = await startTestSession({ levelDb: 80 });
    await runTimers(5);

    running.session.meter.reset();
    running.services.microphone.signal = createTone(50);
    await runTimers(5);

    expectWithin(getMeterState(running).soundStatistics?.leq, 50, 0.1);
    expectWithin(getMeterState(running).soundStatistics?.durationSec, 5, 0.11);
  });
});

describe("settings", () => {
  it.each<Partial<Settings>>([
    { lastMode: "both" },
    { freqWeighting: "C" },
    { timeWeighting: "slow" },
    { calibrationOffset: 3 },
    { vibBias: { x: 0.01, y: 0.01, z: 0.01 } },
  ])("resets the statistics on a change to %j", async (change) => {
    const running = await startTestSession();
    running.services.fastForward(1);

    running.store.dispatch(changeSettings(change));

    expect(getMeterState(running).soundStatistics).toBeNull();
  });

  it.each<Partial<Settings>>([{ standard: "OSHA" }, { theme: "dark" }])(
    "keeps the statistics on a change to %j",
    async (change) => {
      const running = await startTestSession();
      running.services.fastForward(1);

      running.store.dispatch(changeSettings(change));

      expect(getMeterState(running).soundStatistics).not.toBeNull();
    },
  );

  it.each<[Partial<Settings>, number]>([
    [{ freqWeighting: "A" }, 60.9],
    [{ freqWeighting: "C" }, 79.7],
    [{ freqWeighting: "Z" }, 80],
    [{ calibrationOffset: 3 }, 63.9],
  ])("after a change to %j, reads 80 dB at 100 Hz as %d", async (change, expectedDb) => {
    const running = await startTestSession();
    running.services.microphone.signal = createTone(80, 100);
    running.services.fastForward(1);

    running.store.dispatch(changeSettings(change));
    running.services.fastForward(0.1);

    expectWithin(getMeterState(running).sound.reading?.levelDb, expectedDb, 0.15);
  });

  it("follows a change of the sample rate", async () => {
    const running = await startTestSession({ levelDb: 70 });
    running.services.fastForward(1);

    running.services.microphone.sampleRate = 44100;
    running.services.fastForward(2.1);

    expectWithin(getMeterState(running).soundStatistics?.durationSec, 3.1, 0.01);
  });
});

describe.each(["pause", "background"] as const)("after a break by %s", (cause) => {
  it.each([
    [299, 70],
    [301, 50],
  ])("of %i s between 70 and 50 dB, the maximum is %i dB", async (breakSec, expectedDb) => {
    const running = await startTestSession({ levelDb: 70 });
    const { services, session } = running;
    const setInterrupted = (isInterrupted: boolean) =>
      cause === "pause"
        ? session.meter.setPaused(isInterrupted)
        : services.lifecycle.setState(isInterrupted ? "background" : "active");
    await runTimers(1);

    setInterrupted(true);
    await runTimers(breakSec);
    services.microphone.signal = createTone(50);
    setInterrupted(false);
    await runTimers(1);

    expectWithin(getMeterState(running).soundStatistics?.max, expectedDb, 0.1);
  });
});

describe("band", () => {
  it("rises at once", async () => {
    const running = await startTestSession({ levelDb: 50 });
    running.services.fastForward(1);

    running.services.microphone.signal = createTone(95);
    running.services.fastForward(0.2);

    expect(getMeterState(running).band).toBe("harmful");
  });

  it.each([
    [0.4, "harmful"],
    [1, "loud"],
  ])("%d s after a fall from 86 to 80 dB is %s", async (durationSec, expectedBand) => {
    const running = await startTestSession({ levelDb: 86 });
    running.services.fastForward(1);

    running.services.microphone.signal = createTone(80);
    running.services.fastForward(durationSec);

    expect(getMeterState(running).band).toBe(expectedBand);
  });
});

describe("snapshot", () => {
  it("is marked as overloaded after the input has clipped", async () => {
    const { services, session } = await startTestSession({ levelDb: 125 });
    services.fastForward(1);
    services.microphone.signal = createTone(70);
    services.fastForward(5);

    session.meter.captureSnapshot();

    expect(session.meter.snapshot?.overloaded).toBe(true);
  });

  it("is dated by the measurement, not by the tap", async () => {
    const { session } = await startTestSession({ time: "2027-01-10T14:00:00+00:00" });
    await runTimers(3);
    session.meter.setPaused(true);
    await runTimers(60);

    session.meter.captureSnapshot();

    expect(session.meter.snapshot).toMatchObject({
      startedAt: "2027-01-10T14:00:00.000+00:00",
      createdAt: "2027-01-10T14:00:03.000+00:00",
    });
  });
});
