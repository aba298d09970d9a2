import { screen } from "@testing-library/react-native";
import { LinearGradient } from "expo-linear-gradient";
import { TAB_ROLE } from "@/shell/TabBar";
import { createSineMotion } from "@dev/fakes/motionSignals";
import { advanceTime, getSoundReadout, renderApp } from "@dev/testing/renderApp";

/** Returns the hue in degrees of a `#RRGGBB` colour whose strongest channel is red. */
function getWarmHue(color: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
  return (60 * (green - blue)) / (red - Math.min(green, blue));
}

it("acceptance 1: a fresh install shows a live level within 1 s", async () => {
  await renderApp({ levelDb: 62 });

  expect(getSoundReadout()).toHaveAccessibleName("62.0 · dB(A) · Fast · approximate");
});

it("acceptance 2: a steady 90 dB tone shows an orange screen and the lawnmower", async () => {
  await renderApp({ levelDb: 90 });
  await advanceTime(2);

  const { colors } = screen.UNSAFE_getByType(LinearGradient).props as { colors: string[] };
  expect(Math.min(...colors.map(getWarmHue))).toBeGreaterThan(15);
  expect(Math.max(...colors.map(getWarmHue))).toBeLessThan(40);
  expect(screen.getByText("Harmful · like a lawnmower")).toBeOnTheScreen();
});

it("acceptance 3: NIOSH leaves about 1 h at 94 dB(A) on a fresh day", async () => {
  await renderApp({ levelDb: 94 });

  expect(screen.getByText("Safe for 59 min today")).toBeOnTheScreen();
});

it("acceptance 4: switching to OSHA leaves 4 h 35 min at the same level", async () => {
  const { user } = await renderApp({ levelDb: 94 });

  await user.press(screen.getByRole(TAB_ROLE, { name: "Settings" }));
  await user.press(screen.getByRole("radio", { name: "OSHA" }));
  await user.press(screen.getByRole(TAB_ROLE, { name: "Meter" }));

  expect(screen.getByText("Safe for 4 h 35 min today")).toBeOnTheScreen();
});

it("acceptance 11: a denied microphone shows its message, and vibration still measures", async () => {
  const { user } = await renderApp({
    prepare({ microphone, accelerometer }) {
      microphone.permission = "denied";
      accelerometer.signal = createSineMotion(0.2, 20);
    },
  });
  expect(screen.getByText("Microphone off – enable in system settings")).toBeOnTheScreen();

  await user.press(screen.getByRole("radio", { name: "Vibration" }));
  await advanceTime(3);

  expect(screen.getByLabelText(/^0\.20* · m\/s² · 106\.0 dB$/)).toBeOnTheScreen();
});
