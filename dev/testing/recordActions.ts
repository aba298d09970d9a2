import { fireEvent, screen } from "@testing-library/react-native";
import { parse } from "papaparse";
import type { Measurement } from "@/store/measurementSchema";
import type { FakeServices } from "../fakes/createFakeServices";
import { storeRecords } from "../samples/seed";
import { LOW_SAMPLE_RATE } from "./playTone";
import { renderApp, type User } from "./renderApp";
import { pressButton, pressControl } from "./userActions";

/** Launches the app on stored `records`. Default route: History. */
export function renderWithRecords(records: readonly Measurement[], options: Parameters<typeof renderApp>[0] = {}) {
  const prepare = (services: FakeServices) => {
    services.microphone.sampleRate = LOW_SAMPLE_RATE;
    storeRecords(services, records);
    options.prepare?.(services);
  };
  return renderApp({ url: "/history", ...options, prepare });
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
