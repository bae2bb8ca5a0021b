import type { ReactElement, ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { ErrorBoundary } from "@/components/ui/error-boundary";
import { ToastHost } from "@/components/ui/toast";
import type { DeviceAdapters } from "@/device/adapters";
import { i18n } from "@/locales/i18n";
import { DeviceContext } from "@/providers/device-provider";
import { SessionProvider } from "@/providers/session-provider";
import { ThemeProvider } from "@/providers/theme-provider";

export interface AppProvidersProps {
  /** Without it, the app asks for the address of the hospital's server. */
  apiUrl?: string;
  adapters: DeviceAdapters;
  children: ReactNode;
}

export function AppProviders({ apiUrl, adapters, children }: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <DeviceContext value={adapters}>
            <ThemeProvider>
              <ErrorBoundary>
                <I18nextProvider i18n={i18n}>
                  <SessionProvider apiUrl={apiUrl}>{children}</SessionProvider>
                </I18nextProvider>
              </ErrorBoundary>
              <ToastHost />
            </ThemeProvider>
          </DeviceContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
