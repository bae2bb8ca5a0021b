import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActionMenu, type MenuAction } from "@/components/ui/action-menu";
import { useShareRegister } from "@/hooks/assets/use-asset-import";
import { useHasAssets } from "@/hooks/assets/use-asset-labels";
import { type AssetFilter, canCreateAssets } from "@/lib/assets/asset-rules";
import { canSetTargets } from "@/lib/maintenance/ticket-rules";
import { useDirectory } from "@/providers/directory-provider";

/** The menu of the Maintenance tab. `filter` is that of the list on screen. */
export function MaintenanceMenu({ filter }: { filter: AssetFilter }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const directory = useDirectory();
  const hasAssets = useHasAssets();
  const shareRegister = useShareRegister();
  const departmentId = filter.departmentId ?? undefined;

  const candidates: (MenuAction | false)[] = [
    directory.isManagerOrAdmin && {
      title: t("maintenanceReport.title"),
      icon: "reports",
      onPress: () => navigation.navigate("MaintenanceReport"),
    },
    canSetTargets(directory) && {
      title: t("maintenanceReport.targets.title"),
      icon: "clock",
      onPress: () => navigation.navigate("TicketTargets"),
    },
    hasAssets && {
      title: t("assets.calibration.dueTitle"),
      icon: "approval",
      onPress: () => navigation.navigate("DueCalibrations", { departmentId }),
    },
    hasAssets && {
      title: t("assets.labels.title"),
      icon: "qrCode",
      onPress: () => navigation.navigate("AssetLabels", { departmentId }),
    },
    {
      title: t("assets.new"),
      description: hasAssets ? undefined : t("assets.emptyMessage"),
      icon: "add",
      tone: "lime",
      onPress: () => navigation.navigate("NewAsset", { departmentId }),
    },
    {
      title: t("assetImport.title"),
      icon: "upload",
      onPress: () => navigation.navigate("AssetImport"),
    },
    hasAssets && {
      title: t("assetImport.export"),
      icon: "download",
      onPress: () => shareRegister.runAction(filter),
    },
  ];

  if (!canCreateAssets(directory)) return null;
  return (
    <ActionMenu
      title={t("common.tabs.Maintenance")}
      actions={candidates.filter((action) => action !== false)}
    />
  );
}
