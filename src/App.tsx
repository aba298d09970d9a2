import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { AppProviders } from "./AppProviders";
import type { Services } from "./services/types";

void preventAutoHideAsync();

const routes = require.context("../app");

export function App({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
