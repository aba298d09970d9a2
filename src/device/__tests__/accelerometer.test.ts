import type { AccelerometerMeasurement } from "expo-sensors";
import { createAccelerometer } from "../accelerometer";

type MeasurementListener = (measurement: AccelerometerMeasurement) => void;

const mockListeners = new Set<MeasurementListener>();
const mockSensor = { isAvailable: true, updateIntervalMs: 100 };

jest.mock("expo-sensors", () => ({
  Accelerometer: {
    isAvailableAsync: () => Promise.resolve(mockSensor.isAvailable),
    setUpdateInterval: (intervalMs: number) => (mockSensor.updateIntervalMs = intervalMs),
    addListener(listener: MeasurementListener) {
      mockListeners.add(listener);
      return { remove: () => mockListeners.delete(listener) };
    },
  },
}));

beforeEach(() => mockListeners.clear());

it.each([true, false])("reports the sensor's availability (%s)", async (isAvailable) => {
  mockSensor.isAvailable = isAvailable;

  expect(await createAccelerometer().isAvailable()).toBe(isAvailable);
});

it("converts g to m/s² and keeps the sensor time", () => {
  const onSample = jest.fn();
  createAccelerometer().subscribe(onSample);

  mockListeners.forEach((listener) => listener({ x: 0.5, y: 2, z: -1, timestamp: 8123.45 }));

  expect(onSample).toHaveBeenCalledWith({ x: 4.903325, y: 19.6133, z: -9.80665, timestampSec: 8123.45 });
});

it.each([50, 100, 200, 400])("keeps at least 50 Hz of a %d Hz sensor after Android's throttling", (sensorRateHz) => {
  createAccelerometer().subscribe(jest.fn());

  const sensorPeriodMs = 1000 / sensorRateHz;
  const droppedEventCount = Math.floor(mockSensor.updateIntervalMs / sensorPeriodMs);

  expect(sensorRateHz / (droppedEventCount + 1)).toBeGreaterThanOrEqual(50);
});

it("removes its listener on unsubscribe", () => {
  const unsubscribe = createAccelerometer().subscribe(jest.fn());

  unsubscribe();

  expect(mockListeners.size).toBe(0);
});
