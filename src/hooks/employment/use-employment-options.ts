import { useTranslation } from "react-i18next";

import { CarryOverPolicy, EmploymentType } from "@/api/generated/api.schemas";
import type { SelectOption } from "@/components/ui/option-sheet";

export function useEmploymentTypeOptions(): SelectOption<EmploymentType>[] {
  const { t } = useTranslation();
  return Object.values(EmploymentType).map((value) => ({
    value,
    label: t(`staff.employment.types.${value}`),
    description: t(`staff.employment.typeDescriptions.${value}`),
  }));
}

export function useCarryOverOptions(): SelectOption<CarryOverPolicy>[] {
  const { t } = useTranslation();
  return Object.values(CarryOverPolicy).map((value) => ({
    value,
    label: t(`staff.employment.policies.${value}`),
    description: t(`staff.employment.policyDescriptions.${value}`),
  }));
}
