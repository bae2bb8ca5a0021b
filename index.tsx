import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement } from "react";

import { App } from "@/app";
import { phoneAdapters } from "@/device/phone-adapters";
import { parseApiUrl } from "@/lib/api-url";
import { runBackgroundSync } from "@/offline/background-sync";

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL);

function ProductionApp(): ReactElement {
  return <App apiUrl={apiUrl} adapters={phoneAdapters} />;
}

// This must precede the first render, and only the entry is evaluated before it.
void preventAutoHideAsync();
phoneAdapters.registerBackgroundTask(() => runBackgroundSync(apiUrl, phoneAdapters));
registerRootComponent(ProductionApp);
