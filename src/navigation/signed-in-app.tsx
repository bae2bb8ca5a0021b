import type { ReactElement } from "react";

import { AppNavigation } from "@/navigation/app-navigation";
import { DirectoryProvider } from "@/providers/directory-provider";
import { DeviceTypeScreen } from "@/screens/auth/device-type-screen";
import { useSettingsStore } from "@/stores/settings-store";

/** The questions of a first sign-in, then the app. */
export function SignedInApp(): ReactElement {
  const hasDeviceType = useSettingsStore((state) => state.deviceType !== null);
  if (!hasDeviceType) return <DeviceTypeScreen />;
  return (
    <DirectoryProvider>
      <AppNavigation />
    </DirectoryProvider>
  );
}
