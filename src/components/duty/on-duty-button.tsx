import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/icon-button";
import { useCanSeeDuty } from "@/hooks/duty/use-duty-board";

export function OnDutyButton(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useCanSeeDuty()) return null;
  return (
    <IconButton
      icon="people"
      label={t("duty.title")}
      onPress={() => navigation.navigate("OnDuty")}
    />
  );
}
