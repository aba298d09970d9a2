import { screen } from "@testing-library/react-native";
import { createFootstepsSound, createTone, DIGITAL_SILENCE } from "@dev/fakes/soundSignals";
import type { TestOptions } from "@dev/testing/createTestServices";
import { advanceTime, renderApp } from "@dev/testing/renderApp";
import { computeOffset } from "../calibration";

/** 1 s for the click of the tap to die away, and 10 s of averaging. */
const LISTENING_SEC = 11.2;

async function listenToSound(options: TestOptions) {
  const app = await renderApp({ url: "/settings", ...options });
  await app.user.press(screen.getByRole("button", { name: "Match a reference meter" }));
  await app.user.press(screen.getByRole("button", { name: "Start" }));
  await advanceTime(LISTENING_SEC);
  return app;
}

async function calibrateTo(referenceText: string, options: TestOptions) {
  const app = await listenToSound(options);
  await app.user.paste(screen.getByLabelText("Your meter’s reading in dB(A)"), referenceText);
  await app.user.press(screen.getByRole("button", { name: "Set offset" }));
  return app;
}

const getOffsetField = () => screen.getByLabelText("Sound offset in dB", { includeHiddenElements: true });

it("sets +5.7 when Thrum reads 52.3 dB(A) and the reference 58.0", async () => {
  await calibrateTo("58.0", { levelDb: 52.3 });

  expect(getOffsetField()).toHaveDisplayValue("+5.7");
});

it("compares in dB(A) while C is displayed", async () => {
  // A-weighting takes 19.1 dB off at 100 Hz, and C-weighting only 0.3 dB.
  const prepare: TestOptions["prepare"] = ({ microphone }) => void (microphone.signal = createTone(52.3 + 19.15, 100));

  await calibrateTo("58.0", { settings: { freqWeighting: "C" }, prepare });

  expect(getOffsetField()).toHaveDisplayValue("+5.7");
});

it("sets +7.7 when Thrum reads 52.3 dB(A) with an offset of +2.0", async () => {
  await calibrateTo("58.0", { levelDb: 50.3, settings: { calibrationOffset: 2 } });

  expect(getOffsetField()).toHaveDisplayValue("+7.7");
});

it("names the cause and keeps the offset when the reference is refused", async () => {
  await calibrateTo("45", { levelDb: 52.3, settings: { calibrationOffset: 2 } });

  expect(screen.getByRole("alert")).toHaveTextContent(/^Below 50 dB\(A\)/);
  expect(getOffsetField()).toHaveDisplayValue("+2.0");
});

it.each([
  ["a clipped sound", createTone(120), /too loud/],
  ["an unsteady sound", createFootstepsSound(55), /not steady/],
  ["no signal", DIGITAL_SILENCE, /no signal/],
])("names the cause after %s", async (_description, signal, cause) => {
  await listenToSound({ prepare: ({ microphone }) => void (microphone.signal = signal) });

  expect(screen.getByRole("alert")).toHaveTextContent(cause);
});

it("says so when the microphone is off", async () => {
  await listenToSound({ prepare: ({ microphone }) => void (microphone.permission = "denied") });

  expect(screen.getByRole("alert")).toHaveTextContent("Microphone off – enable in system settings");
});

it("asks for the microphone in Vibration mode, and releases it after listening", async () => {
  const { services } = await listenToSound({
    levelDb: 52.3,
    settings: { lastMode: "vibration" },
    prepare: ({ microphone }) => void (microphone.permission = "undetermined"),
  });

  expect(screen.getByText("52.3 dB(A)")).toBeOnTheScreen();
  expect(services.microphone.isStreaming).toBe(false);
});

it("listens again on Measure again", async () => {
  const { user } = await listenToSound({});

  await user.press(screen.getByRole("button", { name: "Measure again" }));

  expect(screen.getByRole("progressbar", { name: "Listening. Keep the sound steady." })).toBeOnTheScreen();
});

describe("computeOffset", () => {
  const computeFirstOffset = (referenceText: string, measuredDba = 52.3) =>
    computeOffset({ measuredDba, currentOffsetDb: 0, referenceText });

  it.each(["58,5", "58.5", " 58.5 "])("reads %j as 58.5", (text) => {
    expect(computeFirstOffset(text)).toEqual({ offsetDb: 6.2 });
  });

  it.each([
    ["50", 52.3, { offsetDb: -2.3 }],
    ["49.9", 52.3, { error: "tooQuiet" }],
    ["72.3", 52.3, { offsetDb: 20 }],
    ["72.4", 52.3, { error: "outOfRange" }],
    ["60", 80, { offsetDb: -20 }],
    ["59.9", 80, { error: "outOfRange" }],
    ["", 52.3, { error: "invalidNumber" }],
  ])("gives, for the reference %j and a reading of %d, %j", (text, measuredDba, expected) => {
    expect(computeFirstOffset(text, measuredDba)).toEqual(expected);
  });
});
