import { hasReached } from "./duration";

export const GRAPH_POINT_SEC = 0.5;
export const GRAPH_POINT_COUNT = 120;
export const GRAPH_DURATION_SEC = GRAPH_POINT_COUNT * GRAPH_POINT_SEC;

export interface Graph {
  /** Oldest first; each is the highest value of its 0.5 s. */
  points: readonly number[];
  /** The number of points completed so far, including those that have left `points`. */
  totalCount: number;
}

export const EMPTY_GRAPH: Graph = { points: [], totalCount: 0 };

/** Keeps the last 60 s of a series. */
export class GraphBuffer {
  /** Replaced, never mutated, whenever a point completes. */
  graph = EMPTY_GRAPH;
  private openPoint: number | null = null;
  private openDurationSec = 0;

  add(value: number, durationSec: number): void {
    this.openPoint = Math.max(this.openPoint ?? value, value);
    this.openDurationSec += durationSec;
    if (!hasReached(this.openDurationSec, GRAPH_POINT_SEC)) return;

    this.graph = { points: this.getAllPoints(), totalCount: this.graph.totalCount + 1 };
    this.openPoint = null;
    this.openDurationSec -= GRAPH_POINT_SEC;
  }

  /** Returns the last 60 s including the incomplete newest point. */
  getAllPoints(): readonly number[] {
    const { points } = this.graph;
    return this.openPoint === null ? points : points.slice(1 - GRAPH_POINT_COUNT).concat(this.openPoint);
  }
}
