import { registerRootComponent } from "expo";
import { getLinkingURL, parse } from "expo-linking";
import { App } from "@/App";
import { createDevServices } from "./createDevServices";

const launchUrl = getLinkingURL();
const scenarioParameter = launchUrl ? parse(launchUrl).queryParams?.scenario : undefined;
const services = createDevServices(scenarioParameter ? String(scenarioParameter).split(",") : []);

registerRootComponent(() => <App services={services} />);
