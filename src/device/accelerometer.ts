import { Accelerometer as ExpoAccelerometer } from "expo-sensors";
import type { Accelerometer } from "@/services/types";

/** m/s² per g. */
const STANDARD_GRAVITY = 9.80665;

/**
 * Android drops every event that arrives within this interval of the last one, so 20 ms yields less than 50 Hz.
 * 9 ms yields up to 100 Hz, which is also about the limit of iOS.
 */
const UPDATE_INTERVAL_MS = 9;

export function createAccelerometer(): Accelerometer {
  return {
    isAvailable: () => ExpoAccelerometer.isAvailableAsync(),

    subscribe(onSample) {
      ExpoAccelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
      const subscription = ExpoAccelerometer.addListener(({ x, y, z, timestamp }) =>
        onSample({
          x: x * STANDARD_GRAVITY,
          y: y * STANDARD_GRAVITY,
          z: z * STANDARD_GRAVITY,
          timestampSec: timestamp,
        }),
      );
      return () => subscription.remove();
    },
  };
}
