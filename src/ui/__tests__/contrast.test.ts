import { BAND_COLORS, type ColorName, COLORS, NIGHT_COLORS } from "../tokens";

/** WCAG 2.2, success criterion 1.4.3. */
const MIN_CONTRAST = 4.5;

type Rgb = readonly number[];

function parseHex(color: string): Rgb {
  return [1, 3, 5].map((index) => Number.parseInt(color.slice(index, index + 2), 16));
}

/** Returns the colour of the translucent `rgba(…)` layer over `backdrop`. */
function blendLayer(layer: string, backdrop: Rgb): Rgb {
  const components = (layer.match(/[\d.]+/g) ?? []).map(Number);
  const alpha = components[3] ?? NaN;
  return backdrop.map((value, index) => alpha * (components[index] ?? NaN) + (1 - alpha) * value);
}

function getLuminance(rgb: Rgb): number {
  const [red = NaN, green = NaN, blue = NaN] = rgb.map((value) =>
    value / 255 <= 0.04045 ? value / 255 / 12.92 : ((value / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first: Rgb, second: Rgb): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const NEUTRAL_BACKGROUNDS: ColorName[] = ["background", "surface", "surfaceVariant"];
const TEXT_PAIRS: [text: ColorName, background: ColorName][] = [
  ...(["text", "textSecondary", "accent", "danger"] as const).flatMap((text) =>
    NEUTRAL_BACKGROUNDS.map((background): [ColorName, ColorName] => [text, background]),
  ),
  ["accent", "accentContainer"],
  ["accent", "dangerContainer"],
  ["danger", "dangerContainer"],
  ["onAccent", "accent"],
  ["onAccent", "danger"],
  ["onInverse", "inverse"],
];

it("computes 21:1 for black on white", () => {
  expect(getContrast(parseHex("#000000"), parseHex("#FFFFFF"))).toBeCloseTo(21);
});

describe.each(["light", "dark"] as const)("the %s theme", (scheme) => {
  it.each(TEXT_PAIRS)("keeps %s readable on %s", (text, background) => {
    const colors = COLORS[scheme];

    expect(getContrast(parseHex(colors[text]), parseHex(colors[background]))).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  describe.each(Object.entries(BAND_COLORS[scheme]))("on the band %s", (_name, band) => {
    const text = parseHex(band.text);

    it.each(["gradientTop", "gradientBottom"] as const)("keeps text readable on %s", (stop) => {
      expect(getContrast(text, parseHex(band[stop]))).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });

    it.each(["gradientTop", "gradientBottom"] as const)("keeps text readable in a pill on %s", (stop) => {
      expect(getContrast(text, blendLayer(band.pill, parseHex(band[stop])))).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });
  });
});

it.each<[ColorName, ColorName]>([
  ["text", "background"],
  ["textSecondary", "background"],
  ["onAccent", "accent"],
])("keeps %s readable on %s in the running Monitor", (text, background) => {
  expect(getContrast(parseHex(NIGHT_COLORS[text]), parseHex(NIGHT_COLORS[background]))).toBeGreaterThanOrEqual(
    MIN_CONTRAST,
  );
});
