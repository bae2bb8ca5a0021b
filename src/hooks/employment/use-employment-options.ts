import { useTranslation } from "react-i18next";

import { CarryOverPolicy, EmploymentType } from "@/api/generated/api.schemas";
import type { SelectOption } from "@/components/ui/option-sheet";
import { useDirectory } from "@/providers/directory-provider";

export function useEmploymentTypeOptions(): SelectOption<EmploymentType>[] {
  const { t } = useTranslation();
  return Object.values(EmploymentType).map((value) => ({
    value,
    label: t(`staff.employment.types.${value}`),
    description: t(`staff.employment.typeDescriptions.${value}`),
  }));
}

/** For one person: null selects the facility's usual type. */
export function useOptionalEmploymentTypeOptions(): SelectOption<EmploymentType | null>[] {
  const { t } = useTranslation();
  const { facility } = useDirectory();
  const typeOptions = useEmploymentTypeOptions();
  const type = t(`staff.employment.types.${facility.employmentType}`);
  return [{ value: null, label: t("staff.employment.facilityDefault", { type }) }, ...typeOptions];
}

export function useCarryOverOptions(): SelectOption<CarryOverPolicy>[] {
  const { t } = useTranslation();
  return Object.values(CarryOverPolicy).map((value) => ({
    value,
    label: t(`staff.employment.policies.${value}`),
    description: t(`staff.employment.policyDescriptions.${value}`),
  }));
}
