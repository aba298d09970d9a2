import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";
import { ServicesContext } from "./services/ServicesContext";
import type { Services } from "./services/types";
import { SessionContext } from "./session/hooks";
import { AppearanceProvider } from "./shell/AppearanceProvider";
import { JoltDetector } from "./shell/JoltDetector";
import { useAppFonts } from "./shell/useAppFonts";
import { useRunningSession } from "./shell/useRunningSession";
import { layout } from "./ui/layout";
import { ToastProvider } from "./ui/Toast";

export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  const areFontsSettled = useAppFonts(services.reportError);
  const running = useRunningSession(services);
  const isReady = areFontsSettled && running !== null;
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <StoreProvider store={running.store}>
        <SessionContext value={running.session}>
          <GestureHandlerRootView style={layout.fill}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                <AppearanceProvider>
                  <JoltDetector>
                    <ToastProvider>{children}</ToastProvider>
                  </JoltDetector>
                </AppearanceProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </SessionContext>
      </StoreProvider>
    </ServicesContext>
  );
}
