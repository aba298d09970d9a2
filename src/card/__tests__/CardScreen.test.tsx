import { act, screen, within } from "@testing-library/react-native";
import type { Measurement } from "@/store/measurementSchema";
import type { TestOptions } from "@dev/testing/createTestServices";
import { playTone } from "@dev/testing/playTone";
import { renderWithRecords, shareCard } from "@dev/testing/recordActions";
import { createBothRecord, createPeriod, createSoundRecord, createVibrationRecord } from "@dev/testing/recordFixtures";
import { advanceTime, getSoundReadout } from "@dev/testing/renderApp";
import { pressButton } from "@dev/testing/userActions";

const DISCLAIMER = "Indicative reading, not an official measurement";

const getCard = () => within(screen.getByTestId("evidence-card"));

function openCard(record: Measurement, options: TestOptions = {}) {
  return renderWithRecords([record], { url: `/card?id=${record.id}`, ...options });
}

it("acceptance 6: Share card hands a PNG with the value, time, graph and disclaimer to the share sheet", async () => {
  const { services, user } = await renderWithRecords([createSoundRecord(createPeriod("2027-01-09T23:39"))]);

  await pressButton(user, /62\.5 dB\(A\)/);
  await pressButton(user, "Share card");
  await shareCard(user);

  expect(getCard().getByText("62.5")).toBeOnTheScreen();
  expect(getCard().getByText("23:39:00 – 23:41:00 UTC+00:00")).toBeOnTheScreen();
  expect(getCard().getByRole("img", { name: /^Graph of/ })).toBeOnTheScreen();
  expect(getCard().getByText(DISCLAIMER)).toBeOnTheScreen();
  expect(services.viewCapture.captures).toMatchObject([{ widthPx: 1080, heightPx: 1620 }]);
  expect(services.fileSharer.sharedFiles).toEqual([
    { fileName: "thrum-2027-01-09-2341.png", content: "file:///capture-1.png" },
  ]);
});

describe("the contents", () => {
  const annotation = { note: "Upstairs again", tags: ["footsteps" as const] };
  const soundTexts = [
    "62.5",
    "Moderate · like a conversation",
    "Loudest 74.2 dB(A) · like a vacuum cleaner",
    "33.0 dB above the background of 41.2 dB(A)",
    "dB(A) · Fast",
    ...["38.1", "88.3", "66.4", "55.6"],
  ];
  const vibrationTexts = ["0.20", "Clearly felt", "0.40", "0.90", "106.0"];

  it.each([
    ["sound", createSoundRecord(annotation), soundTexts, 1],
    [
      "vibration",
      createVibrationRecord(annotation),
      [...vibrationTexts, "Strongest 0.40 m/s² · Strong", "0.30 m/s² above the background of 0.10 m/s²"],
      1,
    ],
    ["both", createBothRecord(annotation), [...soundTexts, ...vibrationTexts], 2],
  ])("in mode %s are complete and cite no EU value", async (_, record, modeTexts, graphCount) => {
    await openCard(record);

    const card = screen.getByTestId("evidence-card");
    const commonTexts = ["10 Jan 2027", "12:28:00 – 12:30:00 UTC+00:00", "Upstairs again", "Footsteps", "2 min"];
    for (const text of [...modeTexts, ...commonTexts, "not calibrated", DISCLAIMER]) {
      expect(card).toHaveTextContent(text, { exact: false });
    }
    expect(getCard().getAllByRole("img", { name: /^Graph of/ })).toHaveLength(graphCount);
    expect(card).not.toHaveTextContent(/EU/);
  });

  it("warn of an overloaded microphone", async () => {
    await openCard(createSoundRecord({ overloaded: true }));

    expect(getCard().getByText(/microphone was overloaded/)).toBeOnTheScreen();
  });

  it.each([
    [22, 1],
    [23, 0],
  ])("with night from %i:00 mark a reading at 22:30 as at night %i times", async (startHour, expectedCount) => {
    const nightHours = { startMinute: startHour * 60, endMinute: 7 * 60 };

    await openCard(createSoundRecord(createPeriod("2027-01-09T22:30")), { settings: { nightHours } });

    expect(getCard().queryAllByText("At night")).toHaveLength(expectedCount);
  });
});

it("shows an error and shares nothing when the capture fails", async () => {
  const { services, user } = await openCard(createSoundRecord());
  services.viewCapture.isFailing = true;

  await shareCard(user);

  expect(screen.getByText("Could not create the picture. Nothing was shared.")).toBeOnTheScreen();
  expect(services.fileSharer.sharedFiles).toEqual([]);
});

describe("from the Meter", () => {
  async function openMeterCard() {
    const app = await renderWithRecords([], { url: "/", levelDb: 80 });
    await pressButton(app.user, "Share card");
    return app;
  }

  it("keeps the values from the moment of the tap", async () => {
    const { services } = await openMeterCard();

    act(() => playTone(services, 100, 5));

    expect(getCard().getByText(/^Loudest 80\.\d dB\(A\)/)).toBeOnTheScreen();
  });

  it("resumes the Meter with its statistics after the share sheet", async () => {
    const { services, user } = await openMeterCard();
    await shareCard(user);

    // Android reports the share sheet as the background.
    act(() => services.lifecycle.setState("background"));
    playTone(services, 50, 20);
    act(() => services.lifecycle.setState("active"));
    await pressButton(user, "Close");
    await advanceTime(2);

    expect(getSoundReadout()).toHaveAccessibleName(/^50\.0/);
    expect(screen.getByLabelText(/^Max 80\.\d$/)).toBeOnTheScreen();
  });
});
