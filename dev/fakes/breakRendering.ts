import type { Services } from "@/services/types";

/** Makes the Meter throw while it renders, until the returned function is called. */
export function breakRendering(services: Services): () => void {
  const { openSystemSettings } = services;
  const defineMember = (descriptor: PropertyDescriptor) =>
    void Object.defineProperty(services, "openSystemSettings", { configurable: true, ...descriptor });
  defineMember({
    get() {
      throw new Error("Simulated rendering error.");
    },
  });
  return () => defineMember({ value: openSystemSettings });
}
