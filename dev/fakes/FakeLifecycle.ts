import type { AppLifecycle, LifecycleState, Unsubscribe } from "@/services/types";

export class FakeLifecycle implements AppLifecycle {
  private state: LifecycleState = "active";
  private readonly listeners = new Set<(state: LifecycleState) => void>();

  getState(): LifecycleState {
    return this.state;
  }

  subscribe(onChange: (state: LifecycleState) => void): Unsubscribe {
    this.listeners.add(onChange);
    return () => this.listeners.delete(onChange);
  }

  setState(state: LifecycleState): void {
    this.state = state;
    for (const listener of [...this.listeners]) listener(state);
  }
}
