import type { LevelBand } from "@/series/levelBand";

export type ColorScheme = "light" | "dark";

const LIGHT_COLORS = {
  background: "#F7F2E9",
  surface: "#FFFDF7",
  surfaceVariant: "#EFE9DC",
  text: "#3F382F",
  textSecondary: "#6E6355",
  accent: "#9F4B29",
  onAccent: "#FFFDF7",
  accentContainer: "#F6E5DA",
  danger: "#A8352A",
  dangerContainer: "#F9E3DD",
  positive: "#3D7549",
  /** Selected chips and segments, and the toast. */
  inverse: "#3F382F",
  onInverse: "#FFFDF7",
  chartMuted: "#D9B99B",
  border: "rgba(120,100,75,0.14)",
  outline: "rgba(120,100,75,0.32)",
  scrim: "rgba(40,32,24,0.5)",
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const COLORS: Record<ColorScheme, Colors> = {
  light: LIGHT_COLORS,
  dark: {
    background: "#1B1815",
    surface: "#28231E",
    surfaceVariant: "#373029",
    text: "#F7F0E4",
    textSecondary: "#BDB1A0",
    accent: "#EBA07C",
    onAccent: "#2A1810",
    accentContainer: "#453024",
    danger: "#F2978A",
    dangerContainer: "#432521",
    positive: "#8CC79A",
    inverse: "#F7F0E4",
    onInverse: "#28231E",
    chartMuted: "#8A7260",
    border: "rgba(247,240,228,0.12)",
    outline: "rgba(247,240,228,0.26)",
    scrim: "rgba(0,0,0,0.62)",
  },
};

/** The running Monitor, which must not light up a bedroom. */
export const NIGHT_COLORS: Colors = {
  ...COLORS.dark,
  background: "#080706",
  text: "#B3A794",
  textSecondary: "#8F8474",
  accent: "#B47D61",
  surfaceVariant: "#201C18",
};

/** `none` stands for no reading, paused and handheld. */
export type BandName = LevelBand | "none";

export interface BandColors {
  gradientTop: string;
  gradientBottom: string;
  graphFill: string;
  text: string;
  /** A translucent layer over the gradient. It darkens, so that it raises the contrast of light text. */
  pill: string;
  hasLightText: boolean;
}

function createPaleBand(gradientTop: string, gradientBottom: string, graphFill: string, text: string): BandColors {
  return { gradientTop, gradientBottom, graphFill, text, pill: "rgba(60,45,20,0.1)", hasLightText: false };
}

function createDeepBand(gradientTop: string, gradientBottom: string, graphFill: string, text = "#F7F0E4"): BandColors {
  return { gradientTop, gradientBottom, graphFill, text, pill: "rgba(0,0,0,0.26)", hasLightText: true };
}

export const BAND_COLORS: Record<ColorScheme, Record<BandName, BandColors>> = {
  light: {
    quiet: createPaleBand("#DCEDD5", "#A3D0A0", "#5E9B6B", "#22331F"),
    moderate: createPaleBand("#EDF2C8", "#C8DB80", "#90AC47", "#2F3514"),
    loud: createPaleBand("#FCF1BF", "#F5D662", "#D3A82E", "#3D3110"),
    harmful: createPaleBand("#FCD6A8", "#F4A052", "#D2722C", "#3F2210"),
    dangerous: createDeepBand("#C9382C", "#B02A24", "#7E1A19", "#FFF8EE"),
    none: createPaleBand("#EFEAE0", "#D8D1C4", "#AFA696", "#3F382F"),
  },
  dark: {
    quiet: createDeepBand("#14261A", "#26573A", "#4E9466"),
    moderate: createDeepBand("#202711", "#4A5D1E", "#839E3E"),
    loud: createDeepBand("#2B240C", "#6B580F", "#BE9A26"),
    harmful: createDeepBand("#341B0A", "#8E4412", "#D2722C"),
    dangerous: createDeepBand("#3D0F0E", "#9A1F1B", "#D2453A"),
    none: createDeepBand("#1F1C19", "#3A352F", "#6B645A"),
  },
};

/** Dots, bars and small graphs on a card, in both schemes. */
export const BAND_MARK_COLORS: Record<LevelBand, string> = {
  quiet: "#5E9B6B",
  moderate: "#90AC47",
  loud: "#D3A82E",
  harmful: "#D2722C",
  dangerous: "#CE3D31",
};

/** The sky of the illustrations, from top to bottom: morning and dusk. */
export const SKY_COLORS: Record<ColorScheme, readonly [string, string, string]> = {
  light: ["#DCEDD5", "#FCF1BF", "#FCD6A8"],
  dark: ["#3B3448", "#8A5A4C", "#E8A15F"],
};

/** The opacity of a reading that is not being counted. */
export const DIMMED_OPACITY = 0.62;
export const DISABLED_OPACITY = 0.45;

export const FONT_FAMILIES = {
  extraLight: "Nunito_200ExtraLight",
  regular: "Nunito_400Regular",
  bold: "Nunito_700Bold",
  extraBold: "Nunito_800ExtraBold",
} as const;

export const TYPOGRAPHY = {
  screenTitle: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 26, lineHeight: 34 },
  sheetTitle: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 21, lineHeight: 28 },
  comparison: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 20, lineHeight: 27 },
  statistic: { fontFamily: FONT_FAMILIES.regular, fontSize: 24, lineHeight: 31 },
  smallStatistic: { fontFamily: FONT_FAMILIES.regular, fontSize: 17, lineHeight: 24 },
  button: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 23 },
  rowTitle: { fontFamily: FONT_FAMILIES.bold, fontSize: 15, lineHeight: 21 },
  control: { fontFamily: FONT_FAMILIES.bold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: FONT_FAMILIES.bold, fontSize: 13, lineHeight: 18 },
  axis: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 11, lineHeight: 15 },
  sectionLabel: {
    fontFamily: FONT_FAMILIES.extraBold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1.1,
    textTransform: "uppercase",
  },
} as const;

/** Text in a row of fixed columns, such as tabs and chart axes, grows only this far with the system text size. */
export const COMPACT_FONT_SCALE = 1.3;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADII = { bar: 5, field: 20, card: 24, sheet: 30, pill: 999 } as const;
export const SIZES = { touchTarget: 44, button: 52, tabBar: 62, icon: 20, smallIcon: 16 } as const;

export const SHADOWS = {
  card: "0 1px 2px rgba(60,45,30,0.05), 0 14px 30px rgba(60,45,30,0.09)",
  floating: "0 6px 22px rgba(40,28,18,0.18)",
  thumb: "0 2px 6px rgba(40,28,18,0.16)",
} as const;

export const MOTION = { pressScale: 0.97, pressMs: 110, controlMs: 220, sheetMs: 380, bandMs: 600 } as const;
