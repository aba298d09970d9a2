import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import { Profiler } from "react";
import type { FakeServices } from "@dev/fakes/createFakeServices";
import { createHandheldMotion } from "@dev/fakes/motionSignals";
import { createTestServices } from "@dev/testing/createTestServices";
import { BACKGROUND_DB } from "@dev/testing/monitorRun";
import { playTone } from "@dev/testing/playTone";
import { exportCsv, parseCsvRows, renderWithRecords } from "@dev/testing/recordActions";
import { advanceTime, createUser, createWrapper, restartApp } from "@dev/testing/renderApp";
import { pressButton, pressConfirmation } from "@dev/testing/userActions";
import { MonitorScreen } from "../MonitorScreen";

async function openMonitor(time?: string) {
  const app = await renderWithRecords([], { url: "/", levelDb: BACKGROUND_DB, time });
  await pressButton(app.user, "Monitor");
  return app;
}

async function startMonitoring(time?: string) {
  const app = await openMonitor(time);
  await pressButton(app.user, "Start monitoring");
  return app;
}

/** Plays 35 s of background, an incident of `durationSec`, and enough background to finish it. */
async function playIncident(services: FakeServices, durationSec: number): Promise<void> {
  act(() => {
    playTone(services, BACKGROUND_DB, 35);
    playTone(services, 60, durationSec);
    playTone(services, BACKGROUND_DB, 33);
  });
  await advanceTime(1);
}

it("says in Both that vibration is not measured while the phone is not flat", async () => {
  const { services, user } = await renderWithRecords([], { url: "/monitor", settings: { lastMode: "both" } });
  services.accelerometer.signal = createHandheldMotion();
  await pressButton(user, "Start monitoring");

  await advanceTime(6);

  expect(screen.getByText("Vibration · Not measuring. Lay the phone flat and let go.")).toBeOnTheScreen();
});

it("counts from the margin that the user has set", async () => {
  const { services, user } = await openMonitor();
  await pressButton(user, "Increase margin");
  await pressButton(user, "Start monitoring");

  act(() => services.fastForward(31));
  await advanceTime(1);

  expect(screen.getByText("Now 30.0 dB(A) · counts above 41.0")).toBeOnTheScreen();
});

it("keeps the screen awake when it was opened from a paused Meter", async () => {
  const { services, user } = await renderWithRecords([], { url: "/" });
  await pressButton(user, "Pause");
  await pressButton(user, "Monitor");

  await pressButton(user, "Start monitoring");

  expect(services.wakeLock.heldTags.size).toBe(1);
});

it("shows a call as no signal and as time not measured", async () => {
  const { services } = await startMonitoring();
  await advanceTime(3);

  services.microphone.beginInterruption();
  await advanceTime(20);

  expect(screen.getByText("No signal from the microphone. Monitoring resumes by itself.")).toBeOnTheScreen();
  expect(screen.getByText(/^(19|20) s not measured$/)).toBeOnTheScreen();
});

it("asks before going back stops a run", async () => {
  const { user } = await startMonitoring();

  act(() => router.back());
  expect(screen.getByText("Stop monitoring?")).toBeOnTheScreen();
  await pressButton(user, "Keep monitoring");

  expect(screen.getByText("Monitoring since 14:00")).toBeOnTheScreen();
});

it("explains an empty review after a run that was too short", async () => {
  const { user } = await startMonitoring();

  await pressButton(user, "Stop and review");

  expect(screen.getByText(/needs 30 seconds of signal/)).toBeOnTheScreen();
});

it("offers the finished incidents for review after a restart in mid-run", async () => {
  const { services } = await startMonitoring();
  await playIncident(services, 5);

  const { user } = await restartApp(services);
  expect(screen.getByText("Monitor noted 1 incident")).toBeOnTheScreen();
  await pressConfirmation(user, "Review incidents");

  expect(screen.getByRole("checkbox", { name: /^14:00 .* 60\.0 max dB\(A\)/ })).toBeChecked();
});

it("gives an incident across a daylight-saving change its own times in History, the diary and the CSV", async () => {
  const app = await startMonitoring("2027-03-28T00:59:10+00:00");
  const { services, user } = app;
  await playIncident(services, 20);
  await pressButton(user, "Stop and review");
  services.clock.skipTime(6 * 3600);
  await pressButton(user, "Save 1 reading");
  await pressButton(user, "Save");
  expect(screen.getByRole("button", { name: /^Incident · 00:59–02:00/ })).toBeOnTheScreen();

  const csvRows = parseCsvRows(await exportCsv(app));
  await user.press(screen.getByRole("radio", { name: "Noise diary (PDF)" }));
  await pressButton(user, "Share diary");

  expect(csvRows.map(({ createdAt }) => createdAt)).toEqual([expect.stringMatching(/^2027-03-28T02:00:0.*\+01:00$/)]);
  expect(services.pdfPrinter.documents[0]?.html).toMatch(/<td[^>]*>00:59.*?<\/td><td[^>]*>02:00/s);
});

it("redraws at most once a second", async () => {
  const services = createTestServices();
  const handleCommit = jest.fn();
  const ProfiledMonitor = () => (
    <Profiler id="monitor" onRender={handleCommit}>
      <MonitorScreen />
    </Profiler>
  );
  renderRouter({ index: ProfiledMonitor }, { wrapper: createWrapper(services) });
  await advanceTime(0);
  await advanceTime(1);
  await pressButton(createUser(), "Start monitoring");
  handleCommit.mockClear();

  for (let step = 0; step < 50; step++) await advanceTime(0.1);

  expect(handleCommit).toHaveBeenCalledTimes(5);
});

it("shows its progress while it measures the background", async () => {
  await startMonitoring();

  await advanceTime(15);

  expect(screen.getByRole("progressbar", { name: "Measuring the background" })).toHaveAccessibilityValue({ now: 50 });
});
