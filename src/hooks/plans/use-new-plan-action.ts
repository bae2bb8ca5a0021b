import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { IconName } from "@/constants/icons";
import { canCreateAssets } from "@/lib/assets/asset-rules";
import { useDirectory } from "@/providers/directory-provider";

export type NewPlanParams = { departmentId?: string; nextDue?: string; assetId?: string };

/** The props of a button that opens the plan form; undefined if the user cannot create plans. */
export function useNewPlanAction(
  params: NewPlanParams,
): { label: string; icon: IconName; onPress: () => void } | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!canCreateAssets(useDirectory())) return undefined;
  return {
    label: t("plans.new"),
    icon: "add",
    onPress: () => navigation.navigate("NewPlan", params),
  };
}
