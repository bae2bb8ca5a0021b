import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { type Control, useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AssetStatus } from "@/api/generated/api.schemas";
import { StoredImage } from "@/components/files/stored-image";
import { Button } from "@/components/ui/button";
import { Field } from "@/components/ui/field";
import {
  FormDateTimeField,
  FormSegmentedField,
  FormSelectField,
  FormTextField,
} from "@/components/ui/form-fields";
import { FormScreen } from "@/components/ui/form-screen";
import { IconButton } from "@/components/ui/icon-button";
import { SectionHeader } from "@/components/ui/section-header";
import { buildNameOptions } from "@/hooks/directory/use-options";
import { useFilePicker } from "@/hooks/files/use-file-picker";
import { useCategoryOptions } from "@/hooks/maintenance/use-category-options";
import {
  type AssetFormOutput,
  assetFormSchema,
  type AssetFormValues,
} from "@/lib/assets/asset-forms";
import { listEditableDepartments } from "@/lib/assets/asset-rules";
import { useDirectory } from "@/providers/directory-provider";

const CODE_INPUT_PROPS = { autoCapitalize: "none", autoCorrect: false } as const;

function PhotoField({
  control,
}: {
  control: Control<AssetFormValues, unknown, AssetFormOutput>;
}): ReactElement {
  const { t } = useTranslation();
  const { value: fileId, onChange } = useController({ control, name: "photoFileId" }).field;
  const picker = useFilePicker({
    sources: ["camera", "library"],
    onPick: ([file]) => onChange(file?.id),
  });

  return (
    <Field label={t("files.photo")}>
      <View className="flex-row items-center gap-3">
        {fileId && <StoredImage fileId={fileId} className="h-16 w-16 rounded-control" />}
        <Button
          label={t(fileId ? "assets.changePhoto" : "files.addPhoto")}
          icon="cameraAdd"
          variant="secondary"
          className="flex-1"
          isLoading={picker.isBusy}
          onPress={picker.open}
        />
        {fileId && (
          <IconButton
            icon="delete"
            label={t("assets.removePhoto")}
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {picker.sheet}
    </Field>
  );
}

interface AssetFormProps {
  title: string;
  /** A new asset is in use, so its form has no status. */
  isNew?: boolean;
  defaultValues: AssetFormValues;
  onSubmit: (asset: AssetFormOutput) => Promise<unknown>;
}

export function AssetForm({ defaultValues, isNew, ...screenProps }: AssetFormProps): ReactElement {
  const { t } = useTranslation();
  const categoryOptions = useCategoryOptions();
  const departmentOptions = buildNameOptions(listEditableDepartments(useDirectory()));
  const form = useForm({ resolver: zodResolver(assetFormSchema), defaultValues });
  const { control } = form;

  return (
    <FormScreen {...screenProps} form={form} needsConnection>
      <FormTextField control={control} name="name" label={t("assets.fields.name")} />
      <FormTextField
        control={control}
        name="assetNumber"
        label={t("assets.fields.assetNumber")}
        {...CODE_INPUT_PROPS}
      />
      <FormSelectField
        control={control}
        name="category"
        label={t("maintenance.category")}
        options={categoryOptions}
      />
      <FormSelectField
        control={control}
        name="departmentId"
        label={t("common.department")}
        options={departmentOptions}
      />
      {!isNew && (
        <FormSegmentedField
          control={control}
          name="status"
          label={t("common.status")}
          hint={t("assets.statusHint")}
          options={Object.values(AssetStatus).map((value) => ({
            value,
            label: t(`assets.statuses.${value}`),
          }))}
        />
      )}
      <SectionHeader title={t("assets.optionalDetails")} />
      <FormTextField
        control={control}
        name="location"
        label={t("assets.fields.location")}
        placeholder={t("assets.locationPlaceholder")}
      />
      <FormTextField control={control} name="brand" label={t("assets.fields.brand")} />
      <FormTextField control={control} name="model" label={t("assets.fields.model")} />
      <FormTextField
        control={control}
        name="serialNumber"
        label={t("assets.fields.serialNumber")}
        {...CODE_INPUT_PROPS}
      />
      <FormTextField control={control} name="supplier" label={t("assets.fields.supplier")} />
      <FormDateTimeField
        control={control}
        name="warrantyEndDate"
        mode="date"
        label={t("assets.fields.warrantyEndDate")}
        onClear={() => form.setValue("warrantyEndDate", "", { shouldDirty: true })}
      />
      <PhotoField control={control} />
    </FormScreen>
  );
}
