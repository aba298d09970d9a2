import { NavigationBar } from "expo-navigation-bar";
import { StatusBar } from "expo-status-bar";

/** Colours the icons of the status bar and of Android's navigation bar. The instance mounted last wins. */
export function SystemBars({ isOnDark }: { isOnDark: boolean }) {
  const iconStyle = isOnDark ? "light" : "dark";
  return (
    <>
      <StatusBar style={iconStyle} />
      <NavigationBar style={iconStyle} />
    </>
  );
}
