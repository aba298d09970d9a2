/** A timer that calls `onTimeout` unless it is restarted or cancelled first. */
export class Timeout {
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly onTimeout: () => void) {}

  restart(delayMs: number): void {
    this.cancel();
    this.timer = setTimeout(this.onTimeout, delayMs);
  }

  cancel(): void {
    clearTimeout(this.timer);
  }
}
