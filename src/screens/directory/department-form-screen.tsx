import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import type { DepartmentWrite } from "@/api/generated/api.schemas";
import { API_LIMITS } from "@/api/generated/limits";
import { FormMultiSelectField, FormTextField } from "@/components/ui/form-fields";
import { FormScreen } from "@/components/ui/form-screen";
import { NoAccessScreen, NotFoundScreen } from "@/components/ui/query-screen";
import { SwitchRow } from "@/components/ui/switch-row";
import { useSaveDepartment } from "@/hooks/directory/use-directory-mutations";
import { useStaffOptions } from "@/hooks/directory/use-options";
import { createTextSchema } from "@/lib/validation";
import { useDirectory } from "@/providers/directory-provider";

const schema = z.object({
  name: createTextSchema(API_LIMITS.DepartmentWrite.name),
  managerIds: z.array(z.string()),
  isMaintenance: z.boolean(),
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
    defaultValues: {
      name: department?.name ?? "",
      managerIds: department?.managerIds ?? [],
      isMaintenance: department?.isMaintenance ?? false,
    },
  });
  const title = t(department ? "directory.editDepartment" : "directory.newDepartment");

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
        label={t("directory.departmentName")}
        placeholder={t("directory.departmentPlaceholder")}
        autoCapitalize="words"
      />
      <FormMultiSelectField
        control={form.control}
        name="managerIds"
        label={t("directory.managers")}
        hint={t("directory.managersHint")}
        options={staffOptions}
      />
      <Controller
        control={form.control}
        name="isMaintenance"
        render={({ field: { value, onChange } }) => (
          <SwitchRow
            isPadded={false}
            title={t("assets.maintenanceDepartment")}
            description={t("assets.maintenanceDepartmentHint")}
            value={value}
            onChange={onChange}
          />
        )}
      />
    </FormScreen>
  );
}
