import { useTranslation } from "react-i18next";

import { MaintenanceCategory } from "@/api/generated/api.schemas";
import type { SelectOption } from "@/components/ui/option-sheet";
import { CATEGORY_STYLES } from "@/constants/maintenance";

export function useCategoryOptions(): SelectOption<string>[] {
  const { t } = useTranslation();
  return Object.values(MaintenanceCategory).map((category) => ({
    value: category,
    label: t(`maintenance.categories.${category}`),
    ...CATEGORY_STYLES[category],
  }));
}
