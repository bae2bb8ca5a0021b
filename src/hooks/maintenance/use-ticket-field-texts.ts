import { useTranslation } from "react-i18next";

import type { MaintenanceCategory, TicketUrgency } from "@/api/generated/api.schemas";
import { useOfflineAssets } from "@/hooks/assets/use-asset-labels";
import type { FieldTexts } from "@/hooks/use-edit-conflict";
import { useDirectory } from "@/providers/directory-provider";

export function useTicketFieldTexts(): FieldTexts {
  const { t } = useTranslation();
  const { getDepartment } = useDirectory();
  const assets = useOfflineAssets();
  const labels: Record<string, string> = {
    asset: t("maintenance.asset"),
    assetId: t("assets.asset"),
    category: t("maintenance.category"),
    departmentId: t("common.department"),
    description: t("common.description"),
    urgency: t("maintenance.urgency"),
  };

  function formatValue(field: string, value: unknown): string {
    if (typeof value !== "string" || value === "") return "—";
    switch (field) {
      case "assetId":
        return assets.find(({ id }) => id === value)?.name ?? t("assets.link.linked");
      case "category":
        return t(`maintenance.categories.${value as MaintenanceCategory}`);
      case "departmentId":
        return getDepartment(value)?.name ?? "—";
      case "urgency":
        return t(`maintenance.urgencies.${value as TicketUrgency}`);
      default:
        return value;
    }
  }

  return { getLabel: (field) => labels[field] ?? "", formatValue };
}
