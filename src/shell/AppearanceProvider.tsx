import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useMemo } from "react";
import { useColorScheme } from "react-native";
import { LocaleProvider } from "@/i18n/LocaleProvider";
import { useSetting } from "@/store/hooks";
import { ThemeContext, THEMES } from "@/ui/theme";

/** Applies the theme and language settings. */
export function AppearanceProvider({ children }: { children: ReactNode }) {
  const [preference] = useSetting("theme");
  const [language] = useSetting("language");
  const systemScheme = useColorScheme();
  const isDark = (preference === "system" ? systemScheme : preference) === "dark";
  const theme = isDark ? THEMES.dark : THEMES.light;
  const navigationTheme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: theme.colors.background } };
  }, [isDark, theme]);

  return (
    <LocaleProvider language={language}>
      <ThemeContext value={theme}>
        <StatusBar style={isDark ? "light" : "dark"} />
        <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
      </ThemeContext>
    </LocaleProvider>
  );
}
