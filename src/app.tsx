import "@/global.css";

import type { ReactElement, ReactNode } from "react";

import { SessionGate } from "@/navigation/session-gate";
import { AppProviders, type AppProvidersProps } from "@/providers/app-providers";

interface AppProps extends Omit<AppProvidersProps, "children"> {
  /** Rendered under the e-mail field of the sign-in screen. */
  signInAccessory?: ReactNode;
}

export function App({ signInAccessory, ...providerProps }: AppProps): ReactElement {
  return (
    <AppProviders {...providerProps}>
      <SessionGate signInAccessory={signInAccessory} />
    </AppProviders>
  );
}
