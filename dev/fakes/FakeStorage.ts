import type { KeyValueStorage } from "@/services/types";

type StorageMethod = keyof KeyValueStorage;

/** The size of Android's cursor window: a larger value is written, but cannot be read. */
const MAX_READABLE_LENGTH = 2 * 1024 * 1024;

/** AsyncStorage as a map in memory, with its failures. */
export class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  readonly calls: { method: StorageMethod; key: string; valueLength: number }[] = [];
  /** Decides for each call whether it rejects. `key` is empty for `getAllKeys` and `multiGet`. */
  shouldReject: (method: StorageMethod, key: string) => boolean = () => false;
  /** As on iOS, a rejected write or removal still takes effect. */
  appliesRejectedWrites = false;
  multiGetDelayMs = 0;

  rejectWrites(): void {
    this.shouldReject = (method) => method === "setItem" || method === "removeItem";
  }

  acceptAllCalls(): void {
    this.shouldReject = () => false;
  }

  getItem(key: string): Promise<string | null> {
    return this.runCall("getItem", key, () => this.readValue(key));
  }

  setItem(key: string, value: string): Promise<void> {
    return this.runCall("setItem", key, () => void this.values.set(key, value), value.length);
  }

  removeItem(key: string): Promise<void> {
    return this.runCall("removeItem", key, () => void this.values.delete(key));
  }

  getAllKeys(): Promise<readonly string[]> {
    return this.runCall("getAllKeys", "", () => [...this.values.keys()]);
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    if (this.multiGetDelayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.multiGetDelayMs));
    return this.runCall("multiGet", "", () => keys.map((key): [string, string | null] => [key, this.readValue(key)]));
  }

  private readValue(key: string): string | null {
    const value = this.values.get(key) ?? null;
    if (value !== null && value.length > MAX_READABLE_LENGTH) throw new Error("Row too big to fit into CursorWindow");
    return value;
  }

  private runCall<Result>(method: StorageMethod, key: string, run: () => Result, valueLength = 0): Promise<Result> {
    this.calls.push({ method, key, valueLength });
    return new Promise((resolve) => {
      if (this.shouldReject(method, key)) {
        if (this.appliesRejectedWrites) run();
        throw new Error(`Storage rejected method=${method} key=${key}.`);
      }
      resolve(run());
    });
  }
}
