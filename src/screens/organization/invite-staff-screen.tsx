import { zodResolver } from "@hookform/resolvers/zod";
import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Role } from "@/api/generated/api.schemas";
import { API_LIMITS } from "@/api/generated/limits";
import { FormMultiSelectField, FormSelectField, FormTextField } from "@/components/ui/form-fields";
import { FormScreen } from "@/components/ui/form-screen";
import { NoAccessScreen } from "@/components/ui/query-screen";
import { EMAIL_INPUT_PROPS } from "@/components/ui/text-field";
import { showToast } from "@/components/ui/toast";
import { buildNameOptions, useRoleOptions } from "@/hooks/organization/use-options";
import { type InviteValues, useInviteStaff } from "@/hooks/organization/use-organization-mutations";
import { createTextSchema, emailSchema } from "@/lib/validation";
import { i18n } from "@/locales/i18n";
import { useDirectory } from "@/providers/directory-provider";

const schema = z.object({
  fullName: createTextSchema(API_LIMITS.StaffInvite.fullName),
  email: emailSchema,
  title: createTextSchema(API_LIMITS.StaffInvite.title),
  departmentId: z.string().nullable(),
  roles: z.array(z.enum(Role)).min(1, { error: () => i18n.t("common.validation.choose") }),
});

export function InviteStaffScreen({
  route,
}: StaticScreenProps<{ departmentId: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { departments, isAdmin } = useDirectory();
  const roleOptions = useRoleOptions();
  const inviteStaff = useInviteStaff();
  const form = useForm<z.infer<typeof schema>>({
    resolver: zodResolver(schema),
    defaultValues: {
      fullName: "",
      email: "",
      title: "",
      departmentId: route.params?.departmentId ?? null,
      roles: ["staff"],
    },
  });

  async function submitForm(values: InviteValues): Promise<void> {
    const { fullName } = await inviteStaff(values);
    showToast({ message: t("organization.inviteSent", { name: fullName }) });
    navigation.goBack();
  }

  if (!isAdmin) return <NoAccessScreen title={t("organization.invite")} />;
  return (
    <FormScreen
      title={t("organization.invite")}
      form={form}
      onSubmit={submitForm}
      submitLabel={t("organization.sendInvite")}
      needsConnection
    >
      <FormTextField
        control={form.control}
        name="fullName"
        label={t("organization.fullName")}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormTextField
        control={form.control}
        name="email"
        label={t("auth.email")}
        hint={t("organization.emailHint")}
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
      />
      <FormTextField
        control={form.control}
        name="title"
        label={t("organization.jobTitle")}
        placeholder={t("organization.jobTitlePlaceholder")}
      />
      <FormSelectField
        control={form.control}
        name="departmentId"
        label={t("common.department")}
        options={[
          { value: null, label: t("organization.noDepartment") },
          ...buildNameOptions(departments),
        ]}
      />
      <FormMultiSelectField
        control={form.control}
        name="roles"
        label={t("organization.roles")}
        options={roleOptions}
      />
    </FormScreen>
  );
}
