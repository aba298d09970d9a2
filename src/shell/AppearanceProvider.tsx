import type { ReactNode } from "react";
import { useColorScheme, View } from "react-native";
import { LocaleProvider } from "@/i18n/LocaleProvider";
import { useSetting } from "@/store/hooks";
import { layout } from "@/ui/layout";
import { SystemBars } from "@/ui/SystemBars";
import { ThemeContext, THEMES } from "@/ui/theme";

/** Applies the theme and language settings. */
export function AppearanceProvider({ children }: { children: ReactNode }) {
  const [preference] = useSetting("theme");
  const [language] = useSetting("language");
  const systemScheme = useColorScheme();
  const isDark = (preference === "system" ? systemScheme : preference) === "dark";
  const theme = isDark ? THEMES.dark : THEMES.light;

  return (
    <LocaleProvider language={language}>
      <ThemeContext value={theme}>
        <SystemBars isOnDark={isDark} />
        {/* Android's screen transitions uncover this view. The window behind it follows only the system's theme. */}
        <View style={[layout.fill, { backgroundColor: theme.colors.background }]}>{children}</View>
      </ThemeContext>
    </LocaleProvider>
  );
}
