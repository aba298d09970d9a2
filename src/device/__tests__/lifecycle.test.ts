import { AppState } from "react-native";
import { createLifecycle } from "../lifecycle";

const STATE_CASES = [
  ["active", "active"],
  ["inactive", "inactive"],
  ["background", "background"],
  ["unknown", "inactive"],
] as const;

it.each(STATE_CASES)("reads the app state %s as %s", (status, expectedState) => {
  AppState.currentState = status;

  expect(createLifecycle().getState()).toBe(expectedState);
});

it.each(STATE_CASES)("reports a change to %s as %s", (status, expectedState) => {
  const addEventListener = jest.spyOn(AppState, "addEventListener");
  const onChange = jest.fn();
  createLifecycle().subscribe(onChange);

  addEventListener.mock.lastCall?.[1](status);

  expect(onChange).toHaveBeenCalledWith(expectedState);
});

it("removes its listener on unsubscribe", () => {
  const remove = jest.fn();
  jest.spyOn(AppState, "addEventListener").mockReturnValueOnce({ remove });
  const unsubscribe = createLifecycle().subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
