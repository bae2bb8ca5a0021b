import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { type ComponentProps, type ReactElement, useState } from "react";
import { FormProvider, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { StaffProfile, StaffUpdate } from "@/api/generated/api.schemas";
import { IdentityFields } from "@/components/staff/identity-fields";
import { ManagedDepartmentsSheet } from "@/components/staff/managed-departments-sheet";
import { MoveWarnings } from "@/components/staff/move-warnings";
import { WorkingTermsFields } from "@/components/staff/working-terms-fields";
import { FormTextField } from "@/components/ui/form-fields";
import { FormScreen } from "@/components/ui/form-screen";
import { useUpdateStaff } from "@/hooks/staff/use-staff-mutations";
import { getStaffChanges, getStaffFormValues, staffFormSchema } from "@/lib/staff/staff-form";
import { useDirectory } from "@/providers/directory-provider";
import { useConfirmation } from "@/providers/sheet-provider";

export function StaffForm({ profile }: { profile: StaffProfile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentStaff } = useDirectory();
  const requestConfirmation = useConfirmation();
  const updateStaff = useUpdateStaff(profile.staff.id);
  // Changes are relative to the opened profile, so saving keeps another person's concurrent edit.
  const [initialProfile] = useState(profile);
  const form = useForm({
    resolver: zodResolver(staffFormSchema),
    defaultValues: getStaffFormValues(initialProfile),
  });
  const [move, setMove] = useState<Omit<ComponentProps<typeof ManagedDepartmentsSheet>, "staff">>();
  const departmentId = useWatch({ control: form.control, name: "departmentId" });
  const isSelf = profile.staff.id === currentStaff.id;

  // A mistyped address locks its owner out, and nobody can correct that of the only admin.
  function confirmEmailChange(email: string): Promise<boolean> {
    return requestConfirmation({
      title: t("staff.form.emailChangeTitle"),
      message: t("staff.form.emailChangeMessage", { email }),
      confirmLabel: t("staff.form.emailChangeConfirm"),
    });
  }

  function askManagedDepartments(newDepartmentId: string | null): Promise<string[] | undefined> {
    return new Promise<string[] | undefined>((onAnswer) =>
      setMove({ newDepartmentId, onAnswer }),
    ).finally(() => setMove(undefined));
  }

  async function submitForm(values: StaffUpdate): Promise<false | void> {
    const changes = getStaffChanges(initialProfile, values);
    if (changes.email && !(await confirmEmailChange(changes.email))) return;
    if (changes.departmentId !== undefined && profile.staff.roles.includes("manager")) {
      changes.managedDepartmentIds = await askManagedDepartments(changes.departmentId);
      if (!changes.managedDepartmentIds) return false;
    }
    await updateStaff(changes);
    navigation.goBack();
  }

  return (
    <FormScreen title={t("staff.form.title")} form={form} onSubmit={submitForm} needsConnection>
      <FormProvider {...form}>
        <IdentityFields
          emailHint={t(isSelf ? "staff.form.ownEmailHint" : "staff.form.emailHint")}
          departmentHint={t("staff.form.departmentHint")}
        />
      </FormProvider>
      {departmentId !== profile.staff.departmentId && <MoveWarnings staff={profile.staff} />}
      <FormTextField
        control={form.control}
        name="phone"
        label={t("staff.phone")}
        hint={t("staff.form.phoneHint")}
        inputMode="tel"
        autoComplete="off"
      />
      <FormProvider {...form}>
        <WorkingTermsFields />
      </FormProvider>
      {move && <ManagedDepartmentsSheet staff={profile.staff} {...move} />}
    </FormScreen>
  );
}
