import { Stack } from "expo-router";
import { NavigationThemeProvider } from "@/shell/NavigationThemeProvider";

export { ErrorScreen as ErrorBoundary } from "@/shell/ErrorScreen";

/** Keeps the tabs under any screen that a link opens. */
export const unstable_settings = { anchor: "(tabs)" };

const SHEET_ROUTES = ["save", "export", "edit-record", "language", "calibrate", "review-save"];
const SHEET_OPTIONS = {
  presentation: "transparentModal",
  animation: "fade",
  contentStyle: { backgroundColor: "transparent" },
} as const;
const SLIDE_UP_ROUTES = ["card", "monitor", "review"];
const SLIDE_UP_OPTIONS = { animation: "slide_from_bottom", gestureEnabled: false } as const;

export default function RootLayout() {
  return (
    <NavigationThemeProvider>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        {/* A swipe back from anywhere would take over the finger on the graph. */}
        <Stack.Screen name="record/[id]" options={{ fullScreenGestureEnabled: false }} />
        {SLIDE_UP_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} options={SLIDE_UP_OPTIONS} />
        ))}
        {SHEET_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} options={SHEET_OPTIONS} />
        ))}
      </Stack>
    </NavigationThemeProvider>
  );
}
