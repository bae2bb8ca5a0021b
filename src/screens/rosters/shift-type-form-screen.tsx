import { zodResolver } from "@hookform/resolvers/zod";
import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { saveShiftType } from "@/api/generated/api";
import type { ShiftTypeRead, ShiftTypeWrite } from "@/api/generated/api.schemas";
import { HeadcountFields, RequirementFields } from "@/components/rosters/shift-type-fields";
import { FormDateTimeField, FormTextField } from "@/components/ui/form-fields";
import { FormScreen } from "@/components/ui/form-screen";
import { IconButton } from "@/components/ui/icon-button";
import { NoAccessScreen, NotFoundScreen, QueryScreen } from "@/components/ui/query-screen";
import { useConfirmedAction } from "@/hooks/use-confirmed-action";
import { useServerMutation } from "@/hooks/use-server-mutation";
import { buildShiftTypeFormValues, shiftTypeFormSchema } from "@/lib/rosters/shift-type-form";
import { getShiftTypesQuery } from "@/offline/shifts/shift-queries";
import { useDirectory } from "@/providers/directory-provider";

function ShiftTypeForm({
  departmentId,
  shiftType,
  otherTypes,
}: {
  departmentId: string;
  shiftType?: ShiftTypeRead;
  otherTypes?: ShiftTypeRead[];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [id] = useState(() => shiftType?.id ?? randomUUID());
  const form = useForm({
    resolver: zodResolver(shiftTypeFormSchema),
    defaultValues: buildShiftTypeFormValues(shiftType, otherTypes),
  });
  const writeType = useServerMutation(
    (values: ShiftTypeWrite) => saveShiftType(id, values),
    ["shifts"],
  );
  const saveAndLeave = (values: ShiftTypeWrite): Promise<void> =>
    writeType(values).then(navigation.goBack);
  const removal = useConfirmedAction(
    (removed: ShiftTypeRead) => saveAndLeave({ ...removed, isArchived: true }),
    {
      title: t("rosters.pattern.removeTitle"),
      message: t("rosters.pattern.removeMessage"),
      confirmLabel: t("rosters.remove"),
      isDestructive: true,
    },
  );

  return (
    <FormScreen
      title={t(shiftType ? "rosters.pattern.edit" : "rosters.pattern.add")}
      actions={
        shiftType && (
          <IconButton
            icon="delete"
            label={t("rosters.pattern.remove")}
            onPress={() => removal.runAction(shiftType)}
          />
        )
      }
      form={form}
      needsConnection
      onSubmit={(values) => saveAndLeave({ ...values, departmentId })}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t("rosters.name")}
        placeholder={t("rosters.pattern.namePlaceholder")}
      />
      <View className="flex-row gap-3">
        {(["start", "end"] as const).map((boundary) => (
          <FormDateTimeField
            key={boundary}
            control={form.control}
            name={`${boundary}Time`}
            mode="time"
            label={t(`shifts.form.${boundary}`)}
            className="flex-1"
          />
        ))}
      </View>
      <FormTextField
        control={form.control}
        name="location"
        label={t("shifts.form.location")}
        placeholder={t("shifts.form.locationPlaceholder")}
      />
      <HeadcountFields form={form} />
      <RequirementFields form={form} />
    </FormScreen>
  );
}

export function ShiftTypeFormScreen({
  route: {
    params: { departmentId, shiftTypeId },
  },
}: StaticScreenProps<{ departmentId: string; shiftTypeId?: string }>): ReactElement {
  const { t } = useTranslation();
  const { isManagerOf } = useDirectory();
  const query = useQuery(getShiftTypesQuery(departmentId));
  const title = t("rosters.pattern.edit");
  if (!isManagerOf(departmentId)) return <NoAccessScreen title={title} />;
  if (!shiftTypeId) return <ShiftTypeForm departmentId={departmentId} otherTypes={query.data} />;

  return (
    <QueryScreen title={title} query={query}>
      {(shiftTypes) => {
        const shiftType = shiftTypes.find(({ id }) => id === shiftTypeId);
        return shiftType ? (
          <ShiftTypeForm departmentId={departmentId} shiftType={shiftType} />
        ) : (
          <NotFoundScreen />
        );
      }}
    </QueryScreen>
  );
}
