import { getVibrationIncrement } from "../doseDay";
import { EU_LIMIT_VALUE, getA8, getSecUntilA8 } from "../vibrationExposure";

const HOUR_SEC = 3600;

function getSumAfter(rms: number, hours: number): number {
  return getVibrationIncrement(rms ** 2, hours * HOUR_SEC).vibA8Sum ?? 0;
}

it.each([
  [0.5, 8, 0.5],
  [2, 2, 1],
])("turns %d m/s² for %i h into an A(8) of %d m/s²", (rms, hours, expected) => {
  expect(getA8(getSumAfter(rms, hours))).toBeCloseTo(expected);
});

it("leaves 2.58 h at 1.0 m/s² after 2 h at 2.0 m/s²", () => {
  expect(getSecUntilA8(EU_LIMIT_VALUE, getSumAfter(2, 2), 1) / HOUR_SEC).toBeCloseTo(2.58);
});

it("leaves no time once the value is exceeded", () => {
  expect(getSecUntilA8(EU_LIMIT_VALUE, getSumAfter(2, 3), 1)).toBe(0);
});
