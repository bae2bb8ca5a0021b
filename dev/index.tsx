import { App } from "@/app";
import type { DeviceAdapters } from "@/device/adapters";
import { runBackgroundSync } from "@/offline/background-sync";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import type { ReactElement } from "react";
import { Platform } from "react-native";

import { DemoLogins } from "./demo-logins";

const isBrowser = Platform.OS === "web";
const apiHost = isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(":")[0];
// End-to-end tests store the address of their own server, or "ask" for the address screen.
const apiUrl = (isBrowser && sessionStorage.getItem("dev-api-url")) || `http://${apiHost}:8000`;
const asksForServer = apiUrl === "ask";

/* eslint-disable @typescript-eslint/no-require-imports -- Each set loads only on its platform. */
const adapters: DeviceAdapters = isBrowser
  ? require("./browser/browser-adapters").browserAdapters
  : require("@/device/phone-adapters").phoneAdapters;
/* eslint-enable @typescript-eslint/no-require-imports */

function DevApp(): ReactElement {
  return (
    <App
      apiUrl={asksForServer ? undefined : apiUrl}
      adapters={adapters}
      signInAccessory={<DemoLogins />}
    />
  );
}

adapters.registerBackgroundTask(() => runBackgroundSync(apiUrl, adapters));
registerRootComponent(DevApp);
