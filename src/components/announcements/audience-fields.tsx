import type { ReactElement } from "react";
import { type Control, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormMultiSelectField, FormSegmentedField } from "@/components/ui/form-fields";
import { buildNameOptions, useRoleOptions } from "@/hooks/directory/use-options";
import { type AnnouncementFormValues, AUDIENCE_KINDS } from "@/lib/announcements/announcement-form";
import { useDirectory } from "@/providers/directory-provider";

export type AnnouncementControl = Control<AnnouncementFormValues, unknown, AnnouncementFormValues>;

export function AudienceFields({ control }: { control: AnnouncementControl }): ReactElement {
  const { t } = useTranslation();
  const { isAdmin, managedDepartments } = useDirectory();
  const roleOptions = useRoleOptions();
  const audienceKind = useWatch({ control, name: "audienceKind" });

  return (
    <>
      {isAdmin && (
        <FormSegmentedField
          control={control}
          name="audienceKind"
          label={t("announcements.audience")}
          options={AUDIENCE_KINDS.map((value) => ({
            value,
            label: t(`announcements.audiences.${value}`),
          }))}
        />
      )}
      {audienceKind === "departments" && (
        <FormMultiSelectField
          control={control}
          name="departmentIds"
          label={t("announcements.audiences.departments")}
          options={buildNameOptions(managedDepartments)}
        />
      )}
      {audienceKind === "roles" && (
        <FormMultiSelectField
          control={control}
          name="roles"
          label={t("announcements.audiences.roles")}
          options={roleOptions}
        />
      )}
    </>
  );
}
