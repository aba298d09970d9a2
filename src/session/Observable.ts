import type { Unsubscribe } from "@/services/types";

/** A value that React can read with `useSyncExternalStore`. A Redux store has the same shape. */
export interface ReadableState<State> {
  getState: () => State;
  subscribe: (listener: () => void) => Unsubscribe;
}

export class Observable<State> implements ReadableState<State> {
  private readonly listeners = new Set<() => void>();

  constructor(private state: State) {}

  getState = (): State => this.state;

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setState(state: State): void {
    if (state === this.state) return;
    this.state = state;
    for (const listener of [...this.listeners]) listener();
  }
}
