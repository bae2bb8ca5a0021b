import type { ReactElement } from "react";

import { PrivacyNoticeGate } from "@/components/privacy/privacy-notice-gate";
import { AppNavigation } from "@/navigation/app-navigation";
import { DirectoryProvider } from "@/providers/directory-provider";
import { DeviceTypeScreen } from "@/screens/auth/device-type-screen";
import { useSettingsStore } from "@/stores/settings-store";

/** The question and the notice of a first sign-in, then the app. */
export function SignedInApp(): ReactElement {
  const hasDeviceType = useSettingsStore((state) => state.deviceType !== null);
  if (!hasDeviceType) return <DeviceTypeScreen />;
  return (
    <DirectoryProvider>
      <PrivacyNoticeGate>
        <AppNavigation />
      </PrivacyNoticeGate>
    </DirectoryProvider>
  );
}
