import { mapBatches } from "../batches";
import { GraphBuffer } from "../GraphBuffer";
import { LevelHistogram } from "../LevelHistogram";
import { roundTo } from "../numbers";
import { RollingMean } from "../RollingMean";

describe("GraphBuffer", () => {
  function createBuffer(values: number[]): GraphBuffer {
    const buffer = new GraphBuffer();
    for (const value of values) buffer.add(value, 0.1);
    return buffer;
  }

  it("keeps the highest value of each 0.5 s", () => {
    expect(createBuffer([1, 9, 2, 3, 4, 5, 4, 3, 2, 1, 7]).graph.points).toEqual([9, 5]);
  });

  it("includes the incomplete point on request", () => {
    expect(createBuffer([1, 9, 2, 3, 4, 7]).getAllPoints()).toEqual([9, 7]);
  });

  it("keeps the last 120 points", () => {
    const { points } = createBuffer(Array.from({ length: 1000 }, (_, index) => index)).graph;

    expect([points.length, points[0], points.at(-1)]).toEqual([120, 404, 999]);
  });
});

describe("LevelHistogram", () => {
  function createHistogram(levelsDb: number[]): LevelHistogram {
    const histogram = new LevelHistogram();
    for (const levelDb of levelsDb) histogram.add(levelDb);
    return histogram;
  }

  it.each([
    [10, 91],
    [50, 51],
    [90, 11],
  ])("finds that %i percent of the levels from 1 to 100 dB reach %i dB", (percent, expectedDb) => {
    const histogram = createHistogram(Array.from({ length: 100 }, (_, index) => index + 1));

    expect(histogram.getExceededLevel(percent)).toBe(expectedDb);
  });

  it("excludes a removed level", () => {
    const histogram = createHistogram([40, 90]);

    histogram.remove(90);

    expect(histogram.getExceededLevel(10)).toBe(40);
  });
});

describe("RollingMean", () => {
  it("has no mean while empty", () => {
    expect(new RollingMean(60).getMean()).toBeNull();
  });

  it("weights values by their duration", () => {
    const mean = new RollingMean(60);

    mean.add(10, 3);
    mean.add(50, 1);

    expect(mean.getMean()).toBe(20);
  });

  it("is unaffected by a power 110 dB higher that has left the window", () => {
    const mean = new RollingMean(60);

    for (let index = 0; index < 1200; index++) mean.add(index < 600 ? 1.2345e13 : 100, 0.1);

    expect(mean.getMean()).toBeCloseTo(100, 0);
  });
});

describe("mapBatches", () => {
  it("maps the items a batch at a time", async () => {
    expect(await mapBatches([1, 2, 3, 4, 5], (batch) => batch, { batchSize: 2 })).toEqual([[1, 2], [3, 4], [5]]);
  });

  it("reports progress up to 1", async () => {
    const onProgress = jest.fn();

    await mapBatches([1, 2, 3, 4, 5], (batch) => batch, { batchSize: 2, onProgress });

    expect(onProgress.mock.calls).toEqual([[0.4], [0.8], [1]]);
  });
});

it("rounds a small negative number to 0, not −0", () => {
  expect(roundTo(-0.04, 1)).toBe(0);
});
