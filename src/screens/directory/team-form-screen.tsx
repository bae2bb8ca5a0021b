import { zodResolver } from "@hookform/resolvers/zod";
import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { API_LIMITS } from "@/api/generated/limits";
import { RemovalMenu } from "@/components/directory/removal-menu";
import { Banner } from "@/components/ui/banner";
import { FormMultiSelectField, FormTextField } from "@/components/ui/form-fields";
import { FormScreen } from "@/components/ui/form-screen";
import { NoAccessScreen, NotFoundScreen } from "@/components/ui/query-screen";
import { useSaveTeam } from "@/hooks/directory/use-directory-mutations";
import { useStaffOptions } from "@/hooks/directory/use-options";
import { createTextSchema } from "@/lib/validation";
import { useDirectory } from "@/providers/directory-provider";

const schema = z.object({
  name: createTextSchema(API_LIMITS.TeamUpdate.name),
  memberIds: z.array(z.string()),
});

export function TeamFormScreen({
  route,
}: StaticScreenProps<{ departmentId: string; teamId?: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getDepartment, getTeam, activeStaff, isAdmin } = useDirectory();
  const { departmentId, teamId } = route.params;
  const team = getTeam(teamId);
  const staffOptions = useStaffOptions(
    activeStaff.filter((staff) => staff.departmentId === departmentId),
  );
  const saveTeam = useSaveTeam(departmentId, team?.id);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: team?.name ?? "", memberIds: team?.memberIds ?? [] },
  });
  const memberIds = useWatch({ control: form.control, name: "memberIds" });
  const title = t(team ? "directory.editTeam" : "directory.newTeam");

  if (!isAdmin) return <NoAccessScreen title={title} />;
  if (!getDepartment(departmentId) || (teamId && !team)) return <NotFoundScreen />;
  return (
    <FormScreen
      title={title}
      actions={
        team && (
          <RemovalMenu
            kind="team"
            record={team}
            // A dirty form would ask about discarding edits to the removed team.
            onRemove={() => form.reset(form.getValues())}
          />
        )
      }
      form={form}
      onSubmit={(values) => saveTeam(values).then(navigation.goBack)}
      needsConnection
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t("directory.teamName")}
        placeholder={t("directory.teamPlaceholder")}
      />
      <FormMultiSelectField
        control={form.control}
        name="memberIds"
        label={t("directory.members")}
        hint={t(staffOptions.length > 0 ? "directory.membersHint" : "directory.noStaffMessage")}
        options={staffOptions}
      />
      {!!team?.memberIds.length && memberIds.length === 0 && (
        <Banner tone="warning" icon="team" message={t("vacancies.emptyTeam")} />
      )}
    </FormScreen>
  );
}
