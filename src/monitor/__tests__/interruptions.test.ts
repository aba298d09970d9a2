import type { FakeServices } from "@dev/fakes/createFakeServices";
import { createTone, DIGITAL_SILENCE } from "@dev/fakes/soundSignals";
import { BACKGROUND_DB, startMonitorRun } from "@dev/testing/monitorRun";
import { playTone } from "@dev/testing/playTone";
import { runTimers } from "@dev/testing/sessionState";

const getRunSec = (timestamp = "") => (Date.parse(timestamp) - Date.parse("2027-01-10T14:00:00Z")) / 1000;

interface Interruption {
  name: string;
  begin: (services: FakeServices) => void;
  end: (services: FakeServices) => void;
}

const INTERRUPTIONS: Interruption[] = [
  {
    name: "a call on iOS",
    begin: ({ microphone }) => microphone.beginInterruption(),
    end: ({ microphone }) => microphone.endInterruption(),
  },
  {
    name: "a call on Android",
    begin: ({ microphone }) => (microphone.signal = DIGITAL_SILENCE),
    end: ({ microphone }) => (microphone.signal = createTone(60)),
  },
  {
    name: "a visit to another app",
    begin: ({ lifecycle }) => lifecycle.setState("background"),
    end: ({ lifecycle }) => lifecycle.setState("active"),
  },
];

describe.each(INTERRUPTIONS)("with $name from 45 s to 65 s of a noise from 35 s to 85 s", ({ begin, end }) => {
  async function runInterrupted() {
    const { services, stopRun } = await startMonitorRun();
    playTone(services, BACKGROUND_DB, 35);
    services.microphone.signal = createTone(60);
    await runTimers(10);
    begin(services);
    await runTimers(20);
    end(services);
    await runTimers(20);
    return stopRun();
  }

  it("ends the incident at the gap and starts another when measuring resumes", async () => {
    const { items } = await runInterrupted();

    expect(items).toHaveLength(2);
    expect(getRunSec(items[0]?.startedAt)).toBeCloseTo(35, 0);
    expect(getRunSec(items[0]?.createdAt)).toBeCloseTo(45, 0);
    expect(getRunSec(items[1]?.startedAt)).toBeGreaterThanOrEqual(65);
    expect(getRunSec(items[1]?.createdAt)).toBeCloseTo(85, 0);
  });

  it("counts the time between the two incidents as not measured", async () => {
    const { items, run } = await runInterrupted();

    expect(run?.unmeasuredSec).toBeCloseTo(getRunSec(items[1]?.startedAt) - getRunSec(items[0]?.createdAt), 0);
  });
});

it.each([
  ["begins", "2027-03-28T00:59:15+00:00", "2027-03-28T00:59:55.000+00:00", "2027-03-28T02:00:05.000+01:00"],
  ["ends", "2027-10-31T01:59:15+01:00", "2027-10-31T01:59:55.000+01:00", "2027-10-31T01:00:05.000+00:00"],
])("keeps one incident of 10 s when daylight saving %s during it", async (_, time, startedAt, createdAt) => {
  const { services, stopRun } = await startMonitorRun({ time });
  playTone(services, BACKGROUND_DB, 40);
  playTone(services, 60, 10);

  expect(stopRun()).toMatchObject({ items: [{ startedAt, createdAt, durationSec: 10 }], run: { unmeasuredSec: 0 } });
});

it.each([1.5, 2.9, 3600])("measures a 0.3 s tone just after the clock was set back by %d s", async (setBackSec) => {
  const { services, stopRun } = await startMonitorRun();
  playTone(services, BACKGROUND_DB, 40);

  services.clock.skipTime(-setBackSec);
  playTone(services, 50, 0.3);
  playTone(services, BACKGROUND_DB, 33);

  // The Fast detector comes within 0.4 dB of a tone in 0.3 s.
  expect(stopRun().items).toMatchObject([{ soundMax: expect.closeTo(49.6, 0) as number }]);
});
