import { act, screen } from "@testing-library/react-native";
import { TAB_ROLE } from "@/shell/TabBar";
import { setPhoneLocale } from "@dev/testing/phoneLocale";
import { advanceTime, renderApp } from "@dev/testing/renderApp";

it("follows a regional variant of the phone's language, with its decimal comma", async () => {
  setPhoneLocale(["de-AT"]);

  await renderApp({ levelDb: 62.5 });

  expect(screen.getByLabelText(/^62,5 · dB\(A\) · Schnell/)).toBeOnTheScreen();
});

it("follows a change of the phone's language while it runs", async () => {
  await renderApp();

  act(() => setPhoneLocale(["de-DE"]));

  expect(screen.getByRole(TAB_ROLE, { name: "Verlauf" })).toBeOnTheScreen();
});

it("switches by hand without a break in measuring", async () => {
  const { user, services } = await renderApp({ url: "/settings" });
  await advanceTime(10);
  const [stream] = services.microphone.streams;

  await user.press(screen.getByRole("button", { name: "Language" }));
  await user.press(screen.getByRole("radio", { name: "Deutsch" }));
  await user.press(screen.getByRole("button", { name: "Fertig" }));
  await user.press(screen.getByRole(TAB_ROLE, { name: "Messen" }));

  expect(screen.getByText(/0:1\d$/)).toBeOnTheScreen();
  expect(services.microphone.streams[0]).toBe(stream);
});

it("returns to the phone's language on System", async () => {
  const { user } = await renderApp({ url: "/language", settings: { language: "de" } });

  await user.press(screen.getByRole("radio", { name: "System" }));

  expect(screen.getByRole("heading", { name: "Language" })).toBeOnTheScreen();
});
