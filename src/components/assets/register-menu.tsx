import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActionMenu, type MenuAction } from "@/components/ui/action-menu";
import { useShareRegister } from "@/hooks/assets/use-asset-import";
import type { AssetFilter } from "@/lib/assets/asset-rules";
import { useDirectory } from "@/providers/directory-provider";

/** What an editor does with the register. `filter` is the list's. */
export function RegisterMenu({ filter }: { filter: AssetFilter }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isManagerOrAdmin } = useDirectory();
  const shareRegister = useShareRegister();
  const departmentId = filter.departmentId ?? undefined;
  const actions: MenuAction[] = [
    {
      title: t("assets.new"),
      icon: "add",
      tone: "lime",
      onPress: () => navigation.navigate("NewAsset", { departmentId }),
    },
    {
      title: t("assets.labels.title"),
      icon: "qrCode",
      onPress: () => navigation.navigate("AssetLabels", { departmentId }),
    },
    {
      title: t("assets.calibration.dueTitle"),
      icon: "approval",
      onPress: () => navigation.navigate("DueCalibrations", { departmentId }),
    },
    {
      title: t("assetImport.title"),
      icon: "upload",
      onPress: () => navigation.navigate("AssetImport"),
    },
    {
      title: t("assetImport.export"),
      icon: "download",
      onPress: () => shareRegister.runAction(filter),
    },
  ];
  const reportAction: MenuAction = {
    title: t("maintenanceReport.title"),
    icon: "reports",
    onPress: () => navigation.navigate("MaintenanceReport"),
  };

  return (
    <ActionMenu
      title={t("assets.title")}
      actions={isManagerOrAdmin ? [...actions, reportAction] : actions}
    />
  );
}
