import type { Mode } from "@/store/settingsSchema";
import type { FakeServices } from "@dev/fakes/createFakeServices";
import { createHandheldMotion, createSineMotion, type MotionSignal } from "@dev/fakes/motionSignals";
import { createTone } from "@dev/fakes/soundSignals";
import { storeDoseDay } from "@dev/samples/seed";
import { expectWithin } from "@dev/testing/expectWithin";
import { getMeterState, getStatusContext, getStatusTexts, runTimers } from "@dev/testing/sessionState";
import { startTestSession } from "@dev/testing/startTestSession";
import { describeActionValue } from "../statusMessages";

describe("safe time", () => {
  it.each([
    ["NIOSH", 0, 79, "No time limit at this level"],
    ["NIOSH", 0.5, 85, "Safe for 3 h 59 min today"],
    ["NIOSH", 0.99, 94, "Safe for less than 1 min today"],
    ["NIOSH", 1, 50, "Limit reached"],
    ["OSHA", 0, 84, "No time limit at this level"],
    ["OSHA", 0, 87, "Below the OSHA threshold"],
    ["OSHA", 1, 87, "Limit reached"],
  ] as const)("under %s with a dose of %d at %i dB(A) reads: %s", async (standard, dose, levelDb, expected) => {
    const running = await startTestSession({
      levelDb,
      settings: { standard },
      prepare: (fakes) => storeDoseDay(fakes, 0, { [standard === "NIOSH" ? "nioshDose" : "oshaDose"]: dose }),
    });

    running.services.fastForward(2);

    expect(getStatusTexts(running)).toEqual([expected]);
  });

  it("follows the A-weighted level while Z is displayed", async () => {
    const running = await startTestSession({ settings: { freqWeighting: "Z" } });
    running.services.microphone.signal = createTone(95, 63);

    running.services.fastForward(2);

    expect(getStatusTexts(running)).toEqual(["No time limit at this level"]);
  });

  it.each([
    [50, /^Safe for /],
    [61, /^No time limit/],
  ])("%i s into the quiet after 100 dB matches %s", async (quietSec, expected) => {
    const running = await startTestSession({ levelDb: 100 });
    running.services.fastForward(5);

    running.services.microphone.signal = createTone(50);
    running.services.fastForward(quietSec);

    expect(getStatusTexts(running)[0]).toMatch(expected);
  });

  it("is 15 min at once at 100 dB, after 60 s at 70 dB and 10 min in the background", async () => {
    const running = await startTestSession({ levelDb: 70 });
    const { services } = running;
    services.fastForward(60);
    services.lifecycle.setState("background");
    await runTimers(600);

    services.microphone.signal = createTone(100);
    services.lifecycle.setState("active");
    await runTimers(0.1);

    expect(getStatusTexts(running)).toEqual(["Safe for 15 min today"]);
    expectWithin(getMeterState(running).soundStatistics?.leq, 100, 0.05);
  });

  it("excludes the level before a short pause", async () => {
    const running = await startTestSession({ levelDb: 70 });
    await runTimers(10);
    running.session.meter.setPaused(true);

    running.services.microphone.signal = createTone(100);
    running.session.meter.setPaused(false);
    await runTimers(0.1);

    expect(getStatusTexts(running)).toEqual(["Safe for 15 min today"]);
  });

  it("does not call a clipped sound safe, even if it reads under the threshold", async () => {
    // A-weighting takes 50.5 dB off at 20 Hz.
    const prepare = ({ microphone }: FakeServices) => void (microphone.signal = createTone(114, 20));
    const running = await startTestSession({ prepare });

    running.services.fastForward(2);

    expect(getStatusTexts(running)).toEqual(["Too loud for this microphone"]);
  });

  it("is an upper bound while the last 60 s hold a clipped sound", async () => {
    const running = await startTestSession({ levelDb: 120 });
    running.services.fastForward(1);

    running.services.microphone.signal = createTone(90);
    running.services.fastForward(10);

    expect(getStatusTexts(running)).toEqual([expect.stringMatching(/^Safe for at most /)]);
  });
});

describe("caveats", () => {
  it.each([
    [94, 12, ["12 min not counted"]],
    [94, 4, []],
    [70, 12, []],
  ])("after %i dB(A) and %i min in the background are %j", async (levelDb, minutes, expected) => {
    const running = await startTestSession({ levelDb });
    await runTimers(2);
    running.services.lifecycle.setState("background");
    await runTimers(minutes * 60);

    running.services.lifecycle.setState("active");
    await runTimers(3);

    expect(getStatusTexts(running).slice(1)).toEqual(expected);
  });

  it.each([
    ["00:30", ["Limit reached before midnight"]],
    ["08:00", []],
  ])("at %s, after the limit was reached until 23:50, are %j", async (time, expected) => {
    const running = await startTestSession({
      time: `2027-01-10T${time}:00+00:00`,
      prepare: (fakes) => storeDoseDay(fakes, 1, { nioshDose: 1.4, updatedAt: "2027-01-09T23:50:00.000+00:00" }),
    });

    running.services.fastForward(2);

    expect(getStatusTexts(running).slice(1)).toEqual(expected);
  });

  it("say that today's earlier dose could not be read", async () => {
    const running = await startTestSession({ prepare: ({ storage }) => storage.values.set("dose:2027-01-10", "{") });

    running.services.fastForward(1);

    expect(getStatusTexts(running)).toContain("Earlier exposure could not be read");
  });

  it("name an accelerometer that stays under 20 Hz", async () => {
    const running = await startTestSession({ settings: { lastMode: "vibration" } });
    running.services.accelerometer.sampleRateHz = 5;

    running.services.fastForward(5);

    expect(getStatusTexts(running)).toContain("This sensor is slow, so fast vibration reads low");
  });
});

describe("vibration", () => {
  async function measureMotion(signal: MotionSignal, vibA8Sum = 0, lastMode: Mode = "vibration") {
    const running = await startTestSession({
      settings: { lastMode },
      prepare: (fakes) => storeDoseDay(fakes, 0, { vibA8Sum }),
    });
    running.services.accelerometer.signal = signal;
    running.services.fastForward(5);
    return running;
  }

  it("leaves 2 h 34 min at 1.0 m/s² after 2 h at 2.0 m/s²", async () => {
    const running = await measureMotion(createSineMotion(1, 20), 2 ** 2 * 2);

    expect(getStatusTexts(running)).toEqual(["EU limit in 2 h 34 min"]);
  });

  it.each([
    [0.49, 0, "Lay phone flat and let go"],
    [0.1, 11, "EU limit reached"],
  ])("at %d m/s² with Σa²t of %d reads: %s", async (rms, vibA8Sum, expected) => {
    expect(getStatusTexts(await measureMotion(createSineMotion(rms, 20), vibA8Sum))).toEqual([expected]);
  });

  it.each([
    [0.49, 0, "Below the EU action value"],
    [1, 0.49, "EU action value in 1 h 30 min"],
    [0.1, 2, "EU action value reached"],
  ])("at %d m/s² with Σa²t of %d describes the action value as: %s", async (rms, vibA8Sum, expected) => {
    const running = await measureMotion(createSineMotion(rms, 20), vibA8Sum);

    expect(describeActionValue(getStatusContext(running))?.text).toBe(expected);
  });

  it("asks to hold still in Both while the phone is handheld", async () => {
    const running = await measureMotion(createHandheldMotion(), 0, "both");

    expect(getStatusTexts(running)).toEqual(["No time limit at this level", "Hold still"]);
  });

  it("shows a reached EU limit in Both during vibration above 2 m/s²", async () => {
    const running = await measureMotion(createSineMotion(3, 20), 11, "both");

    expect(getStatusTexts(running)).toContain("EU limit reached");
  });
});
