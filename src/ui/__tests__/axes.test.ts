import { assert, array, double, property } from "fast-check";
import { createAccelerationAxis, createLevelAxis } from "../charts/axes";

it("keeps every displayable level strictly inside the level axis", () => {
  assert(
    property(array(double({ min: 20, max: 130, noNaN: true }), { minLength: 1 }), (levelsDb) => {
      const axis = createLevelAxis(levelsDb);

      expect(axis.min).toBeLessThan(Math.min(...levelsDb));
      expect(axis.max).toBeGreaterThan(Math.max(...levelsDb));
    }),
  );
});

it("puts the level ticks on the band limits", () => {
  expect(createLevelAxis([48, 97]).ticks).toEqual([55, 70, 85, 100]);
});

it.each([
  [0, [0.025, 0.05]],
  [0.26, [0.25, 0.5]],
  [0.51, [0.5, 1]],
  [250, [125, 250]],
])("gives a highest acceleration of %d m/s² the ticks %j", (acceleration, expected) => {
  expect(createAccelerationAxis([acceleration]).ticks).toEqual(expected);
});
