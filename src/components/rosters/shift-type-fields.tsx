import type { ReactElement } from "react";
import { useFieldArray, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { QualificationSuggestions } from "@/components/rosters/qualification-suggestions";
import { FormTextField } from "@/components/ui/form-fields";
import { IconButton } from "@/components/ui/icon-button";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { useWeekdayNames } from "@/hooks/rosters/use-weekday-names";
import type { ShiftTypeFormOutput, ShiftTypeFormValues } from "@/lib/rosters/shift-type-form";

interface FieldsProps {
  form: UseFormReturn<ShiftTypeFormValues, unknown, ShiftTypeFormOutput>;
}

const MAX_REQUIREMENTS = 10;
const COUNT_INPUT_PROPS = { inputMode: "numeric", maxLength: 2, selectTextOnFocus: true } as const;

export function HeadcountFields({
  form: { control, getValues, setValue },
}: FieldsProps): ReactElement {
  const { t } = useTranslation();
  const weekdayNames = useWeekdayNames();
  const fields = [
    ...weekdayNames.map((label, index) => ({ label, name: `weekdayHeadcounts.${index}` as const })),
    { label: t("rosters.pattern.holiday"), name: "holidayHeadcount" as const },
  ];

  function copyMonday(): void {
    const headcount = getValues("weekdayHeadcounts.0");
    for (const { name } of fields)
      setValue(name, headcount, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <View className="gap-2">
      <SectionHeader
        title={t("shifts.form.headcount")}
        action={{ label: t("rosters.pattern.copyMonday"), onPress: copyMonday }}
      />
      {[fields.slice(0, 4), fields.slice(4)].map((row, index) => (
        <View key={index} className="flex-row gap-2">
          {row.map((field) => (
            <FormTextField
              key={field.name}
              control={control}
              className="flex-1"
              {...field}
              {...COUNT_INPUT_PROPS}
            />
          ))}
        </View>
      ))}
      <Text variant="caption" color="content-secondary">
        {t("rosters.pattern.headcountHint")}
      </Text>
    </View>
  );
}

export function RequirementFields({ form: { control } }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: "requiredQualifications" });
  const canAdd = fields.length < MAX_REQUIREMENTS;
  const addRequirement = (name: string): void =>
    append({ name, count: "1" }, { shouldFocus: name === "" });

  return (
    <View className="gap-2">
      <SectionHeader
        title={t("rosters.qualifications.title")}
        action={
          canAdd
            ? { label: t("rosters.add"), icon: "add", onPress: () => addRequirement("") }
            : undefined
        }
      />
      {fields.map(({ id }, index) => (
        <View key={id} className="flex-row items-start gap-2">
          <FormTextField
            control={control}
            name={`requiredQualifications.${index}.count`}
            label={t("rosters.pattern.atLeast")}
            className="w-20"
            {...COUNT_INPUT_PROPS}
          />
          <FormTextField
            control={control}
            name={`requiredQualifications.${index}.name`}
            label={t("rosters.qualifications.name")}
            className="flex-1"
          />
          <View className="pt-7">
            <IconButton
              icon="close"
              variant="plain"
              label={t("rosters.remove")}
              onPress={() => remove(index)}
            />
          </View>
        </View>
      ))}
      {fields.length === 0 && (
        <Text variant="caption" color="content-secondary">
          {t("rosters.pattern.requirementHint")}
        </Text>
      )}
      {canAdd && (
        <QualificationSuggestions
          excludedNames={fields.map(({ name }) => name)}
          onChoose={addRequirement}
        />
      )}
    </View>
  );
}
