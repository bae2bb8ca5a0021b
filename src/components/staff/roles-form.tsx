import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useController, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getStaffOpenWork } from "@/api/generated/api";
import type { Role, StaffRead, StaffRolesUpdate } from "@/api/generated/api.schemas";
import { describeHeldTickets, HeldTicketsWarning } from "@/components/staff/held-tickets-warning";
import { VacancyWarnings } from "@/components/staff/vacancy-warnings";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { FieldError } from "@/components/ui/field";
import { FormMultiSelectField } from "@/components/ui/form-fields";
import { FormScreen } from "@/components/ui/form-screen";
import { OptionList } from "@/components/ui/option-sheet";
import { Text } from "@/components/ui/text";
import { buildNameOptions, useRoleOptions } from "@/hooks/directory/use-options";
import { useUpdateRoles } from "@/hooks/staff/use-staff-mutations";
import { toggleValue } from "@/lib/collections";
import { rolesFormSchema } from "@/lib/staff/staff-form";
import { isLastAdmin, listManagedDepartments } from "@/lib/staff/staff-rules";
import { listSoleDepartments } from "@/lib/staff/vacancies";
import { useDirectory } from "@/providers/directory-provider";
import { useConfirmation } from "@/providers/sheet-provider";

export function RolesForm({ staff }: { staff: StaffRead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const directory = useDirectory();
  const requestConfirmation = useConfirmation();
  const roleOptions = useRoleOptions();
  const updateRoles = useUpdateRoles(staff.id);
  const ownDepartmentIds = staff.departmentId === null ? [] : [staff.departmentId];
  const form = useForm({
    resolver: zodResolver(rolesFormSchema),
    defaultValues: {
      roles: staff.roles,
      // The server ignores these without the manager role, so a promotion can be prefilled.
      managedDepartmentIds: staff.roles.includes("manager")
        ? listManagedDepartments(staff.id, directory).map(({ id }) => id)
        : ownDepartmentIds,
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: "roles" });
  const managedDepartmentIds = useWatch({ control: form.control, name: "managedDepartmentIds" });

  const losesTechnicianRole =
    staff.roles.includes("technician") && !field.value.includes("technician");
  const keptDepartmentIds = field.value.includes("manager") ? managedDepartmentIds : [];

  async function confirmTicketRelease(): Promise<boolean> {
    if (!losesTechnicianRole) return true;
    // Read again, since a ticket may have been assigned while the form was open.
    const { tickets } = await getStaffOpenWork(staff.id);
    if (tickets.length === 0) return true;
    return requestConfirmation({
      title: t("vacancies.releaseTitle"),
      message: `${describeHeldTickets(tickets)} ${t("vacancies.releaseMessage")}`,
      confirmLabel: t("vacancies.releaseConfirm"),
      isDestructive: true,
    });
  }

  async function confirmSelfDemotion(roles: Role[]): Promise<boolean> {
    if (staff.id !== directory.currentStaff.id || roles.includes("admin")) return true;
    return requestConfirmation({
      title: t("staff.roles.selfDemotionTitle"),
      message: t("staff.roles.selfDemotionMessage"),
      confirmLabel: t("staff.roles.selfDemotionConfirm"),
      isDestructive: true,
    });
  }

  async function submitForm(values: StaffRolesUpdate): Promise<false | void> {
    if (!values.roles.includes("admin") && isLastAdmin(staff.id, directory)) {
      return form.setError("roles", { message: t("errors.last_admin") });
    }
    if (!(await confirmTicketRelease()) || !(await confirmSelfDemotion(values.roles))) return false;
    await updateRoles(values);
    navigation.goBack();
  }

  return (
    <FormScreen title={t("staff.roles.title")} form={form} onSubmit={submitForm} needsConnection>
      <Text color="content-secondary">{t("staff.roles.message", { name: staff.fullName })}</Text>
      <FieldError message={fieldState.error?.message} />
      <Card isPadded={false}>
        <View className="px-4">
          <OptionList
            role="checkbox"
            options={roleOptions}
            selectedValues={field.value}
            onSelect={(role) => field.onChange(toggleValue(field.value, role))}
          />
        </View>
      </Card>
      {field.value.includes("manager") && (
        <FormMultiSelectField
          control={form.control}
          name="managedDepartmentIds"
          label={t("staff.managedDepartments")}
          options={buildNameOptions(directory.departments)}
        />
      )}
      {field.value.includes("manager") && managedDepartmentIds.length === 0 && (
        <Banner tone="warning" message={t("staff.roles.noManagedDepartment")} />
      )}
      <VacancyWarnings
        departments={listSoleDepartments(staff.id, directory).filter(
          ({ id }) => !keptDepartmentIds.includes(id),
        )}
      />
      {losesTechnicianRole && <HeldTicketsWarning staff={staff} />}
    </FormScreen>
  );
}
