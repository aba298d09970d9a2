import { GRAPH_POINT_COUNT, GraphBuffer } from "@/series/GraphBuffer";

/** Keeps the 60 s of a series whose graph points have the highest total power. */
export class LoudestGraph {
  private readonly buffer = new GraphBuffer();
  private loudest = { points: [] as readonly number[], power: -Infinity };

  constructor(private readonly getPower: (value: number) => number) {}

  add(value: number, durationSec: number): void {
    const previousGraph = this.buffer.graph;
    this.buffer.add(value, durationSec);
    const { graph } = this.buffer;
    if (graph !== previousGraph && graph.totalCount >= GRAPH_POINT_COUNT)
      this.loudest = this.selectLouderGraph(graph.points);
  }

  getPoints(): readonly number[] {
    return this.selectLouderGraph(this.buffer.getAllPoints()).points;
  }

  private selectLouderGraph(points: readonly number[]) {
    const power = points.reduce((sum, point) => sum + this.getPower(point), 0);
    return power > this.loudest.power ? { points, power } : this.loudest;
  }
}
