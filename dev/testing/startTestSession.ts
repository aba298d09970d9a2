import { startSession } from "@/session/startSession";
import { createTestServices, type TestOptions } from "./createTestServices";

/** Starts the store and the session without any screen. No sensor data has arrived when it resolves. */
export async function startTestSession(options: TestOptions = {}) {
  const services = createTestServices(options);
  const running = await startSession(services);
  await jest.advanceTimersByTimeAsync(0);
  return { services, ...running };
}
