import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { type ReactNode, useMemo } from "react";
import { useTheme } from "@/ui/theme";

/** Colours the navigators' own backgrounds. It must be inside the router, whose container sets a theme of its own. */
export function NavigationThemeProvider({ children }: { children: ReactNode }) {
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const base = scheme === "dark" ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.background } };
  }, [scheme, colors]);
  return <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>;
}
