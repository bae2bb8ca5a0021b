import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import type { DepartmentWrite } from "@/api/generated/api.schemas";
import { API_LIMITS } from "@/api/generated/limits";
import { FormMultiSelectField, FormTextField } from "@/components/ui/form-fields";
import { FormScreen } from "@/components/ui/form-screen";
import { NoAccessScreen, NotFoundScreen } from "@/components/ui/query-screen";
import { useStaffOptions } from "@/hooks/organization/use-options";
import { useSaveDepartment } from "@/hooks/organization/use-organization-mutations";
import { createTextSchema } from "@/lib/validation";
import { useDirectory } from "@/providers/directory-provider";

const schema = z.object({
  name: createTextSchema(API_LIMITS.DepartmentWrite.name),
  managerIds: z.array(z.string()),
});

export function DepartmentFormScreen({
  route,
}: StaticScreenProps<{ departmentId: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getDepartment, activeStaff, isAdmin } = useDirectory();
  const department = getDepartment(route.params?.departmentId);
  const staffOptions = useStaffOptions(activeStaff);
  const saveDepartment = useSaveDepartment(department?.id);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: department?.name ?? "", managerIds: department?.managerIds ?? [] },
  });
  const title = t(department ? "organization.editDepartment" : "organization.newDepartment");

  async function submitForm(values: DepartmentWrite): Promise<void> {
    const { id } = await saveDepartment(values);
    navigation.dispatch(StackActions.popTo("Department", { departmentId: id }));
  }

  if (!isAdmin) return <NoAccessScreen title={title} />;
  if (route.params?.departmentId && !department) return <NotFoundScreen />;
  return (
    <FormScreen title={title} form={form} onSubmit={submitForm} needsConnection>
      <FormTextField
        control={form.control}
        name="name"
        label={t("organization.departmentName")}
        placeholder={t("organization.departmentPlaceholder")}
        autoCapitalize="words"
      />
      <FormMultiSelectField
        control={form.control}
        name="managerIds"
        label={t("organization.managers")}
        hint={t("organization.managersHint")}
        options={staffOptions}
      />
    </FormScreen>
  );
}
