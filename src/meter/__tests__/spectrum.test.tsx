import { screen } from "@testing-library/react-native";
import FFT from "fft.js";
import { TAB_ROLE } from "@/shell/TabBar";
import { createTone, mixSounds } from "@dev/fakes/soundSignals";
import { advanceTime, renderApp } from "@dev/testing/renderApp";
import { touchChart } from "@dev/testing/userActions";

async function openSpectrum(calibrationOffset = 0) {
  const app = await renderApp({
    settings: { calibrationOffset },
    prepare: ({ microphone }) => (microphone.signal = mixSounds(createTone(70, 63), createTone(50, 1000))),
  });
  await app.user.press(screen.getByRole("button", { name: "Show spectrum" }));
  await advanceTime(1);
  return app;
}

afterEach(() => jest.restoreAllMocks());

it("names a 63 Hz hum with its level", async () => {
  await openSpectrum();

  expect(screen.getByText("Strongest at 63 Hz · deep hum")).toBeOnTheScreen();
  expect(screen.getByText("70 dB(Z)")).toBeOnTheScreen();
});

it("follows the calibration offset", async () => {
  await openSpectrum(6);

  expect(screen.getByText("76 dB(Z)")).toBeOnTheScreen();
});

it("shows the value of the band under the finger", async () => {
  await openSpectrum();
  const chart = screen.getByRole("img", { name: "Spectrum from 25 Hz to 10 kHz" });

  // 1 kHz is the 17th of 27 bands.
  touchChart(chart, { width: 270, locationX: 165 });

  expect(screen.getByText("1 kHz · range of voices")).toBeOnTheScreen();
  expect(screen.getByText("50 dB(Z)")).toBeOnTheScreen();
});

it.each([
  ["button", "Show graph"],
  [TAB_ROLE, "History"],
])("runs no FFT once the %s %s has hidden it", async (role, name) => {
  const transformSpy = jest.spyOn(FFT.prototype, "realTransform");
  const { user } = await openSpectrum();
  expect(transformSpy).toHaveBeenCalled();

  await user.press(screen.getByRole(role, { name }));
  transformSpy.mockClear();
  await advanceTime(2);

  expect(transformSpy).not.toHaveBeenCalled();
});
