import { fireEvent, screen } from "@testing-library/react-native";
import { advanceTime, type User } from "./renderApp";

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

/** Lays out `chart` at `width` points and touches it at `locationX`. */
export function touchChart(
  chart: Parameters<typeof fireEvent>[0],
  { width, locationX }: { width: number; locationX: number },
): void {
  fireEvent(chart, "layout", { nativeEvent: { layout: { width, height: 100 } } });
  fireEvent(chart, "responderGrant", { nativeEvent: { locationX } });
}
