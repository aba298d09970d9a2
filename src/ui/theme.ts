import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import {
  BAND_COLORS,
  type BandColors,
  type BandName,
  COLORS,
  type Colors,
  NIGHT_COLORS,
  type ColorScheme,
} from "./tokens";

interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  bands: Record<BandName, BandColors>;
  allowFontScaling: boolean;
}

function createTheme(scheme: ColorScheme): Theme {
  return { scheme, colors: COLORS[scheme], bands: BAND_COLORS[scheme], allowFontScaling: true };
}

export const THEMES = {
  light: createTheme("light"),
  dark: createTheme("dark"),
  night: { ...createTheme("dark"), colors: NIGHT_COLORS },
  /** A shared picture looks the same whatever the phone's theme and text size. */
  picture: { ...createTheme("light"), allowFontScaling: false },
} satisfies Record<string, Theme>;

export const ThemeContext = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for a style sheet that depends on the colours. Each theme's sheet is created once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (colors: Colors) => Styles,
): () => Styles {
  const cache = new Map<Colors, Styles>();
  return function useStyles() {
    const { colors } = useTheme();
    const styles = cache.get(colors) ?? StyleSheet.create(getStyles(colors));
    cache.set(colors, styles);
    return styles;
  };
}
