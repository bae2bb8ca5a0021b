import type { ReactElement, ReactNode } from "react";
import { type Control, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { type DepartmentRead, type TicketCreate, TicketUrgency } from "@/api/generated/api.schemas";
import { FormSegmentedField, FormSelectField, FormTextField } from "@/components/ui/form-fields";
import { buildNameOptions } from "@/hooks/directory/use-options";
import { useCategoryOptions } from "@/hooks/maintenance/use-category-options";
import type { TicketFormValues } from "@/lib/maintenance/ticket-forms";

export type TicketFormControl = Control<TicketFormValues, unknown, TicketCreate>;

interface TicketFieldsProps {
  control: TicketFormControl;
  departments: DepartmentRead[];
  /** Shown after the description. */
  children?: ReactNode;
}

/** The fields after the asset, which a new report and an edit share. */
export function TicketFields({ control, departments, children }: TicketFieldsProps): ReactElement {
  const { t } = useTranslation();
  // A registered asset gives the ticket its category.
  const hasAsset = useWatch({ control, name: "assetId" }) !== null;
  const categoryOptions = useCategoryOptions();
  const urgencyOptions = Object.values(TicketUrgency).map((urgency) => ({
    value: urgency,
    label: t(`maintenance.urgencies.${urgency}`),
  }));

  return (
    <>
      {!hasAsset && (
        <FormSelectField
          control={control}
          name="category"
          label={t("maintenance.category")}
          options={categoryOptions}
        />
      )}
      <FormSegmentedField
        control={control}
        name="urgency"
        label={t("maintenance.urgency")}
        options={urgencyOptions}
      />
      <FormTextField
        control={control}
        name="description"
        label={t("common.description")}
        placeholder={t("maintenance.descriptionPlaceholder")}
        multiline
      />
      {children}
      <FormSelectField
        control={control}
        name="departmentId"
        label={t("common.department")}
        options={buildNameOptions(departments)}
      />
    </>
  );
}
