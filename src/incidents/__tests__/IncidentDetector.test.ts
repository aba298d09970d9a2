import { DetectorFeed } from "@dev/testing/DetectorFeed";

const QUIET = { levelDba: 30 };
const LOUD = { levelDba: 60 };

/** Returns a feed that has had 60 s at 30 dB. */
const startQuietFeed = (marginDb?: number) => new DetectorFeed(marginDb).addLevels(60, QUIET);

describe("the background", () => {
  it("gives a threshold only after 30 s", () => {
    const feed = new DetectorFeed().addLevels(29.9, QUIET);
    expect(feed.detector.getThreshold("A")).toBeNull();

    expect(feed.addLevels(0.1, QUIET).detector.getThreshold("A")).toBe(40);
  });

  it("is the L90, which a noise during learning does not raise", () => {
    const feed = new DetectorFeed().addLevels(10, QUIET).addLevels(15, LOUD).addLevels(5, QUIET);

    expect(feed.detector.getBackgrounds().A).toBe(30);
  });

  it("excludes levels that are over 5 min old", () => {
    const feed = new DetectorFeed().addLevels(600, QUIET).addLevels(305, { levelDba: 36 });

    expect(feed.detector.getBackgrounds().A).toBe(36);
  });

  it("excludes an incident that lasts longer than 5 min", () => {
    expect(startQuietFeed().addLevels(600, LOUD).detector.getThreshold("A")).toBe(40);
  });
});

describe("a sound incident", () => {
  it.each([
    [10, 39.9, 0],
    [10, 40.1, 1],
    [5, 35.1, 1],
    [20, 49.9, 0],
  ])("with a margin of %i dB over 30 dB, %d dB gives %i", (marginDb, levelDba, expectedCount) => {
    expect(startQuietFeed(marginDb).addLevels(5, { levelDba }).stop()).toHaveLength(expectedCount);
  });

  it("runs from the first reading above the threshold to the last", () => {
    const { incidents } = startQuietFeed().addLevels(12, LOUD).addLevels(30, QUIET);

    expect(incidents).toMatchObject([{ startMs: 60_000, endMs: 72_000 }]);
  });

  it.each([
    [29.9, 1],
    [30, 2],
  ])("with a pause of %d s counts as %i", (pauseSec, expectedCount) => {
    const feed = startQuietFeed().addLevels(5, LOUD).addLevels(pauseSec, QUIET).addLevels(5, LOUD);

    expect(feed.stop()).toHaveLength(expectedCount);
  });

  it("has statistics that include its pauses but not the trailing 30 s", () => {
    const feed = startQuietFeed().addLevels(5, LOUD).addLevels(10, QUIET).addLevels(5, LOUD).addLevels(40, QUIET);

    expect(feed.incidents[0]?.sound?.statistics).toMatchObject({
      durationSec: expect.closeTo(20, 5) as number,
      leq: expect.closeTo(10 * Math.log10((1e6 + 1e3) / 2), 5) as number,
      max: 60,
      min: 30,
    });
  });

  it("carries the background from before it", () => {
    expect(startQuietFeed().addLevels(100, LOUD).stop()[0]?.sound?.background).toBe(30);
  });

  it("has the graph of its loudest 60 s", () => {
    const feed = startQuietFeed().addLevels(90, LOUD).addLevels(60, { levelDba: 75 }).addLevels(90, LOUD);

    expect(feed.stop()[0]?.sound?.graph).toEqual(Array<number>(120).fill(75));
  });

  it.each([
    ["only C", { levelDba: 35, levelDbc: 62 }, "C", 62, 45],
    ["A and C", { levelDba: 50, levelDbc: 62 }, "A", 50, 30],
    ["only A", { levelDba: 50, levelDbc: 52 }, "A", 50, 30],
  ])("that %s detected has the levels of one weighting", (_, levels, freqWeighting, max, background) => {
    const feed = new DetectorFeed().addLevels(60, { levelDba: 30, levelDbc: 45 }).addLevels(5, levels);

    expect(feed.stop()).toMatchObject([{ freqWeighting, sound: { statistics: { max }, background } }]);
  });
});

describe("a vibration incident", () => {
  it.each([
    [0.005, 0.049, 0],
    [0.005, 0.051, 1],
    [0.04, 0.119, 0],
    [0.04, 0.121, 1],
  ])("over a background of %d m/s², %d m/s² gives %i", (backgroundRms, rms, expectedCount) => {
    const feed = new DetectorFeed().addLevels(60, { rms: backgroundRms }).addLevels(1, { rms });

    expect(feed.stop()).toHaveLength(expectedCount);
  });
});

describe("with both sensors", () => {
  const startFeed = () => new DetectorFeed().addLevels(60, { ...QUIET, rms: 0.01 });

  it("records the sound during an incident that only vibration detected", () => {
    expect(startFeed().addLevels(5, { levelDba: 33, rms: 0.3 }).stop()).toMatchObject([
      { freqWeighting: "A", sound: { statistics: { max: 33 } }, vibration: { statistics: { max: 0.3 } } },
    ]);
  });

  it("joins a sound and a later vibration into one incident", () => {
    const feed = startFeed()
      .addLevels(5, { ...LOUD, rms: 0.01 })
      .addLevels(20, { ...QUIET, rms: 0.01 })
      .addLevels(5, { ...QUIET, rms: 0.3 });

    expect(feed.stop()).toMatchObject([{ startMs: 60_000, endMs: 90_000 }]);
  });
});
