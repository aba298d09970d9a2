import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from "expo-router";
import { type ReactNode, useMemo } from "react";
import { useColorScheme } from "react-native";
import { LocaleProvider } from "@/i18n/LocaleProvider";
import { useSetting } from "@/store/hooks";
import { SystemBars } from "@/ui/SystemBars";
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
        <SystemBars isOnDark={isDark} />
        <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
      </ThemeContext>
    </LocaleProvider>
  );
}
