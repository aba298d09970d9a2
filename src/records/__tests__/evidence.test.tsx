import { act, screen, within } from "@testing-library/react-native";
import { TAB_ROLE } from "@/shell/TabBar";
import { playTone } from "@dev/testing/playTone";
import { exportCsv, parseCsvRows, renderWithRecords, shareCard } from "@dev/testing/recordActions";
import { advanceTime, getSoundReadout, restartApp } from "@dev/testing/renderApp";
import { pressButton, pressControl } from "@dev/testing/userActions";

it("acceptance 12: measuring, saving and exporting work offline, with no error in place of the ad", async () => {
  const app = await renderWithRecords([], { url: "/", prepare: ({ adSlot }) => (adSlot.behavior = "offline") });
  const { services, user } = app;
  expect(getSoundReadout()).toHaveAccessibleName(/^60\.0/);
  expect(screen.queryByRole("alert")).not.toBeOnTheScreen();

  await pressButton(user, "Share card");
  await shareCard(user);
  await pressButton(user, "Close");
  await pressButton(user, "Save");
  await pressButton(user, "Save");
  await pressControl(user, TAB_ROLE, "History");
  const csv = await exportCsv(app);

  expect(parseCsvRows(csv)).toMatchObject([{ soundLeq: "60" }]);
  expect(services.fileSharer.sharedFiles).toHaveLength(2);
  expect(services.reportedErrors).toEqual([]);
});

it("gives the same Leq, L10, L50 and L90 on the Meter, the record, the card and the CSV", async () => {
  const app = await renderWithRecords([], { url: "/", levelDb: 80 });
  const { services, user } = app;
  // With the first second, this is 20 s at 80 dB and 80 s at 40 dB: Leq = 10·log10(0.2·10⁸ + 0.8·10⁴) = 73.0 dB.
  act(() => {
    playTone(services, 80, 19);
    playTone(services, 40, 80);
  });
  const percentiles = ["L10 80.0", "L50 40.0", "L90 40.0"];
  const expectStatistics = (view: Pick<typeof screen, "getByText" | "getByLabelText">) => {
    expect(view.getByText("73.0")).toBeOnTheScreen();
    for (const label of percentiles) expect(view.getByLabelText(label)).toBeOnTheScreen();
  };

  expect(screen.getByLabelText("Avg Leq 73.0")).toBeOnTheScreen();
  for (const text of percentiles) expect(screen.getByText(text)).toBeOnTheScreen();
  await pressButton(user, "Save");
  await pressButton(user, "Save");
  await pressControl(user, TAB_ROLE, "History");
  await pressButton(user, /73\.0 dB\(A\)/);
  expectStatistics(screen);
  await pressButton(user, "Share card");
  expectStatistics(within(screen.getByTestId("evidence-card")));
  await pressButton(user, "Close");
  await pressButton(user, "Back");
  expect(parseCsvRows(await exportCsv(app))).toMatchObject([{ soundLeq: "73", l10: "80", l50: "40", l90: "40" }]);
});

it("still shows 23:30 on 1 July for a London record after the phone moves to Tokyo", async () => {
  const london = await renderWithRecords([], { url: "/", time: "2027-07-01T23:30:00+01:00" });
  await pressButton(london.user, "Save");
  await pressButton(london.user, "Save");

  const tokyo = await restartApp(london.services, { url: "/history", timeZone: "Asia/Tokyo" });
  await advanceTime(0.1);

  expect(screen.getByText(/Thu,? 1 Jul$/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Reading · 23:30/ })).toBeOnTheScreen();
  expect(await exportCsv(tokyo)).toMatch(/\n2027-07-01T23:30:01\.\d{3}\+01:00,/);
});
