import { createHandheldMotion, createSineMotion, type MotionSignal } from "@dev/fakes/motionSignals";
import { storeDoseDay } from "@dev/samples/seed";
import type { TestOptions } from "@dev/testing/createTestServices";
import { expectWithin } from "@dev/testing/expectWithin";
import { getMeterState, getTodayDose } from "@dev/testing/sessionState";
import { startTestSession } from "@dev/testing/startTestSession";

async function measureMotion(signal: MotionSignal, options: TestOptions = {}) {
  const running = await startTestSession({ settings: { lastMode: "vibration" }, ...options });
  running.services.accelerometer.signal = signal;
  running.services.fastForward(5);
  return running;
}

it.each([0.5, 3])("adds a²·t of %d m/s² to the day", async (rms) => {
  const running = await measureMotion(createSineMotion(rms, 20));
  const sumBefore = getTodayDose(running).vibA8Sum;

  running.services.fastForward(36);

  expectWithin(getTodayDose(running).vibA8Sum - sumBefore, rms ** 2 / 100, rms ** 2 / 10_000);
});

it.each([-3600, 3600])("adds no exposure for the gap when the timestamps jump by %i s", async (shiftSec) => {
  const running = await measureMotion(createSineMotion(1, 20));
  const sumBefore = getTodayDose(running).vibA8Sum;

  running.services.accelerometer.timestampSec += shiftSec;
  running.services.fastForward(10);

  expectWithin((getTodayDose(running).vibA8Sum - sumBefore) * 3600, 9.5, 0.6);
});

it("counts nothing while the phone is handheld", async () => {
  const running = await measureMotion(createHandheldMotion());

  expect(getMeterState(running).vibrationStatistics).toBeNull();
  expect(getTodayDose(running).vibA8Sum).toBe(0);
});

it.each([
  ["handheld", createHandheldMotion()],
  ["above 2 m/s²", createSineMotion(3, 20)],
])("has no colour while %s", async (_name, signal) => {
  expect(getMeterState(await measureMotion(signal)).band).toBeNull();
});

it.each([
  [40, 0.8, "harmful"],
  [105, 0.1, "dangerous"],
])("colours %i dB with %d m/s² in Both as %s", async (levelDb, rms, expectedBand) => {
  const running = await measureMotion(createSineMotion(rms), { levelDb, settings: { lastMode: "both" } });

  expect(getMeterState(running).band).toBe(expectedBand);
});

it("measures vibration in Both with the microphone denied", async () => {
  const running = await measureMotion(createSineMotion(0.2), {
    settings: { lastMode: "both" },
    prepare: ({ microphone }) => (microphone.permission = "denied"),
  });

  expectWithin(getMeterState(running).vibration.reading?.rms, 0.2, 0.005);
});

it("keeps the shaking of a haptic pulse out of the statistics", async () => {
  const running = await measureMotion(createSineMotion(0.1));
  const { services, session } = running;

  session.playHaptic("playWarning");
  services.accelerometer.signal = createSineMotion(2, 30);
  services.fastForward(0.4);
  services.accelerometer.signal = createSineMotion(0.1);
  services.fastForward(5);

  expectWithin(getMeterState(running).vibrationStatistics?.max, 0.1, 0.005);
});

it("plays one pulse when A(8) reaches the EU limit", async () => {
  const { services } = await measureMotion(createSineMotion(1.8, 20), {
    prepare: (fakes) => storeDoseDay(fakes, 0, { vibA8Sum: 8 * 1.15 ** 2 - 0.003 }),
  });

  services.fastForward(10);

  expect(services.haptics.pulses).toEqual(["warning"]);
});
