import type { FrequencyWeighting } from "@/acoustics/types";
import { roundAcceleration } from "@/vibration/vibrationScale";

export const ACCELERATION_UNIT = "m/s²";
export const NO_VALUE = "–";
const MINUS_SIGN = "−";

export function getLevelUnit(weighting: FrequencyWeighting): string {
  return `dB(${weighting})`;
}

/** Joins the parts of a caption with a middle dot and leaves out the absent ones. */
export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** Intl writes U+202F in French numbers and English times, and Nunito has no glyph for it. */
export function replaceNarrowSpaces(text: string): string {
  return text.replace(/\u202f/g, "\u00a0");
}

export function createNumberFormatters(locale: string) {
  const createFormatter = (options: Intl.NumberFormatOptions) => {
    // Creating a formatter is slow on Android, so each is created once, when first used.
    let formatter: Intl.NumberFormat | undefined;
    return (value: number) => replaceNarrowSpaces((formatter ??= new Intl.NumberFormat(locale, options)).format(value));
  };
  const createFixedFormatter = (digitCount: number) =>
    createFormatter({ minimumFractionDigits: digitCount, maximumFractionDigits: digitCount });

  const formatNumber = createFormatter({ maximumFractionDigits: 3 });
  const formatLevel = createFixedFormatter(1);
  const formatHundredths = createFixedFormatter(2);
  const formatThousandths = createFixedFormatter(3);
  const formatWholePercent = createFormatter({ style: "percent", maximumFractionDigits: 0 });

  return {
    formatNumber,
    formatLevel,
    /** Small values get a third decimal, since a still table and a faint hum differ only there. */
    formatAcceleration: (acceleration: number): string => {
      const rounded = roundAcceleration(acceleration);
      return rounded < 0.1 ? formatThousandths(rounded) : formatHundredths(rounded);
    },
    formatOffset: (offsetDb: number): string => {
      const sign = offsetDb < 0 ? MINUS_SIGN : "+";
      return offsetDb === 0 ? formatLevel(0) : `${sign}${formatLevel(Math.abs(offsetDb))}`;
    },
    /** Never rounds up to 100 %, which must mean that the limit is reached. */
    formatPercent: (fraction: number) => formatWholePercent(fraction < 1 ? Math.min(fraction, 0.99) : fraction),
    formatFrequency: (frequencyHz: number) =>
      frequencyHz < 1000 ? `${formatNumber(frequencyHz)} Hz` : `${formatNumber(frequencyHz / 1000)} kHz`,
  };
}
