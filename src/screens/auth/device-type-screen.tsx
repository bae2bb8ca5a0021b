import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { AuthLayout } from "@/components/auth/auth-layout";
import { Button } from "@/components/ui/button";
import { OptionList } from "@/components/ui/option-sheet";
import { useDeviceTypeOptions } from "@/hooks/auth/use-device-unlock";
import { type DeviceType, updateSettings } from "@/stores/settings-store";

export function DeviceTypeScreen(): ReactElement {
  const { t } = useTranslation();
  const options = useDeviceTypeOptions();
  const [deviceType, setDeviceType] = useState<DeviceType | null>(null);

  return (
    <AuthLayout
      title={t("auth.device.title")}
      message={t("auth.device.message")}
      footer={
        <Button
          label={t("common.continue")}
          isDisabled={!deviceType}
          onPress={() => updateSettings({ deviceType })}
        />
      }
    >
      <OptionList
        role="radio"
        options={options}
        selectedValues={[deviceType]}
        onSelect={setDeviceType}
      />
    </AuthLayout>
  );
}
