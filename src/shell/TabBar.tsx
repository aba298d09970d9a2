import type { BottomTabBarProps } from "expo-router/js-tabs";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { useMeterValue } from "@/session/hooks";
import { FittedText } from "@/ui/FittedText";
import { Icon } from "@/ui/Icon";
import { layout, useBottomInset } from "@/ui/layout";
import { createThemedStyles } from "@/ui/theme";
import { RADII, SHADOWS, SIZES, SPACING } from "@/ui/tokens";
import { Touchable } from "@/ui/Touchable";

/** iOS has no trait for a tab. VoiceOver reads the buttons in a tab bar as tabs. */
export const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";
const TAB_BAR_ROLE = Platform.OS === "ios" ? "tabbar" : "tablist";

export const TABS = [
  { routeName: "index", key: "meter" },
  { routeName: "history", key: "history" },
  { routeName: "exposure", key: "exposure" },
  { routeName: "settings", key: "settings" },
] as const;

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const activeRouteName = state.routes[state.index]?.name;
  const isAskingPermission = useMeterValue(({ sound }) => sound.kind === "permissionRequired");
  if (isAskingPermission && activeRouteName === "index") return null;

  return (
    <View accessibilityRole={TAB_BAR_ROLE} style={[styles.bar, { bottom: bottomInset }]}>
      {TABS.map(({ routeName, key }) => {
        const isActive = routeName === activeRouteName;
        const tone = isActive ? "accent" : "textSecondary";
        return (
          <Touchable
            key={key}
            role={TAB_ROLE}
            aria-selected={isActive}
            onPress={() => navigation.navigate(routeName)}
            style={[layout.centered, styles.tab, isActive && styles.activeTab]}
          >
            <Icon name={key} tone={tone} />
            <FittedText variant="axis" tone={tone}>
              {t(`tabs.${key}`)}
            </FittedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: "absolute",
    left: SPACING.xl,
    right: SPACING.xl,
    height: SIZES.tabBar,
    flexDirection: "row",
    padding: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  tab: { flex: 1, gap: 2, borderRadius: RADII.pill },
  activeTab: { backgroundColor: colors.accentContainer },
}));
