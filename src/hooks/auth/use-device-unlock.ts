import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import type { SelectOption } from "@/components/ui/option-sheet";
import { useDevice } from "@/providers/device-provider";
import { type DeviceType, useSettingsStore } from "@/stores/settings-store";

/** True on a personal phone that has biometrics or a passcode. */
export function useCanUnlockWithDevice(): boolean {
  const { deviceUnlock } = useDevice();
  const isPersonal = useSettingsStore(
    (state) => state.deviceType === "personal" && !state.isDeviceTypeUnconfirmed,
  );
  const [isAvailable, setIsAvailable] = useState(false);
  useEffect(() => {
    void deviceUnlock.isAvailable().then(setIsAvailable);
  }, [deviceUnlock]);
  return isPersonal && isAvailable;
}

export function useDeviceTypeOptions(): SelectOption<DeviceType | null>[] {
  const { t } = useTranslation();
  return [
    {
      value: "personal",
      label: t("auth.device.personal"),
      description: t("auth.device.personalDescription"),
      icon: "fingerprint",
      tone: "lime",
    },
    {
      value: "shared",
      label: t("auth.device.shared"),
      description: t("auth.device.sharedDescription"),
      icon: "people",
      tone: "info",
    },
  ];
}
