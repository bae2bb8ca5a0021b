import { zodResolver } from "@hookform/resolvers/zod";
import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { FormProvider, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";

import { IdentityFields } from "@/components/staff/identity-fields";
import { Banner } from "@/components/ui/banner";
import { FormMultiSelectField, FormSelectField } from "@/components/ui/form-fields";
import { FormScreen } from "@/components/ui/form-screen";
import { NoAccessScreen } from "@/components/ui/query-screen";
import { type InviteValues, useInviteStaff } from "@/hooks/directory/use-directory-mutations";
import { useRoleOptions } from "@/hooks/directory/use-options";
import { useOptionalEmploymentTypeOptions } from "@/hooks/employment/use-employment-options";
import { useShowInviteResult } from "@/hooks/invites/use-invites";
import { inviteFormSchema } from "@/lib/staff/staff-form";
import { useDirectory } from "@/providers/directory-provider";

export function InviteStaffScreen({
  route,
}: StaticScreenProps<{ departmentId: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getDepartment, isAdmin } = useDirectory();
  const roleOptions = useRoleOptions();
  const typeOptions = useOptionalEmploymentTypeOptions();
  const inviteStaff = useInviteStaff();
  const showInviteResult = useShowInviteResult();
  const form = useForm<z.infer<typeof inviteFormSchema>>({
    resolver: zodResolver(inviteFormSchema),
    defaultValues: {
      fullName: "",
      email: "",
      title: "",
      departmentId: route.params?.departmentId ?? null,
      employmentType: null,
      roles: ["staff"],
    },
  });
  const [roles, departmentId] = useWatch({
    control: form.control,
    name: ["roles", "departmentId"],
  });
  const department = getDepartment(departmentId);

  async function submitForm(values: InviteValues): Promise<void> {
    const { id, fullName } = await inviteStaff(values);
    void showInviteResult(id, t("invites.added", { name: fullName }));
    navigation.goBack();
  }

  if (!isAdmin) return <NoAccessScreen title={t("directory.invite")} />;
  return (
    <FormScreen
      title={t("directory.invite")}
      form={form}
      onSubmit={submitForm}
      submitLabel={t("directory.sendInvite")}
      needsConnection
    >
      <FormProvider {...form}>
        <IdentityFields emailHint={t("directory.emailHint")} />
      </FormProvider>
      <FormSelectField
        control={form.control}
        name="employmentType"
        label={t("staff.employment.type")}
        options={typeOptions}
      />
      <FormMultiSelectField
        control={form.control}
        name="roles"
        label={t("directory.roles")}
        options={roleOptions}
      />
      {roles.includes("manager") &&
        (department ? (
          <Banner message={t("directory.willManage", { name: department.name })} />
        ) : (
          <Banner tone="warning" message={t("staff.roles.noManagedDepartment")} />
        ))}
    </FormScreen>
  );
}
