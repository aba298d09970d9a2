import { fireEvent, screen, type userEvent } from "@testing-library/react-native";
import { parse } from "papaparse";
import type { Measurement } from "@/store/measurementSchema";
import type { FakeServices } from "../fakes/createFakeServices";
import { storeRecords } from "../samples/seed";
import { LOW_SAMPLE_RATE } from "./monitorRun";
import { advanceTime, renderApp } from "./renderApp";

type User = ReturnType<typeof userEvent.setup>;

/** Launches the app on stored `records`. Default route: History. */
export function renderWithRecords(records: readonly Measurement[], options: Parameters<typeof renderApp>[0] = {}) {
  const prepare = (services: FakeServices) => {
    services.microphone.sampleRate = LOW_SAMPLE_RATE;
    storeRecords(services, records);
    options.prepare?.(services);
  };
  return renderApp({ url: "/history", ...options, prepare });
}

/** Presses a control, and lets the storage calls and the navigation that it starts finish. */
export async function pressControl(user: User, role: "button" | "tab" | "radio" | "checkbox", name: string | RegExp) {
  await user.press(screen.getByRole(role, { name }));
  await advanceTime(0.05);
}

export function pressButton(user: User, name: string | RegExp): Promise<void> {
  return pressControl(user, "button", name);
}

/** Presses the button of a confirmation sheet, which follows a button of the same name on the screen under it. */
export async function pressConfirmation(user: User, name: string): Promise<void> {
  const button = screen.getAllByRole("button", { name }).at(-1);
  if (!button) throw new Error(`No button has name=${name}.`);
  await user.press(button);
  await advanceTime(0.05);
}

export function enterNote(note: string): void {
  fireEvent.changeText(screen.getByLabelText("Note"), note);
}

/** Lays out the open card at 360 × 540 points and presses Share. */
export function shareCard(user: User): Promise<void> {
  fireEvent(screen.getByTestId("evidence-card"), "layout", { nativeEvent: { layout: { width: 360, height: 540 } } });
  return pressButton(user, "Share");
}

/** Exports the CSV from History and returns its text. */
export async function exportCsv({ user, services }: { user: User; services: FakeServices }): Promise<string> {
  await pressButton(user, "Export");
  await pressControl(user, "radio", "Export CSV");
  await pressButton(user, "Share CSV");
  return services.fileSharer.sharedFiles.at(-1)?.content ?? "";
}

/** Returns the data rows of `csv`, keyed by column name. */
export function parseCsvRows(csv: string): Record<string, string>[] {
  return parse<Record<string, string>>(csv, { header: true, delimiter: ",", newline: "\r\n" }).data;
}

export function listStoredKeys({ storage }: Pick<FakeServices, "storage">, collection: "records" | "drafts"): string[] {
  return [...storage.values.keys()].filter((key) => key.startsWith(`${collection}:`));
}
