import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { type ChecklistItem, ChecklistItemKind } from "@/api/generated/api.schemas";
import { AssetPickerField } from "@/components/assets/asset-picker-field";
import { READING_INPUT_PROPS } from "@/components/checklists/reading-input";
import { Button } from "@/components/ui/button";
import { FormSegmentedField, FormTextField } from "@/components/ui/form-fields";
import { Sheet, type SheetVisibility } from "@/components/ui/sheet";
import { useHasAssets } from "@/hooks/assets/use-asset-labels";
import { useFormSubmit } from "@/hooks/use-form-submit";
import { useSheetForm } from "@/hooks/use-sheet-form";
import { buildItemFormValues, canItemFail, checklistItemSchema } from "@/lib/tasks/checklist-form";

interface ItemSheetProps extends SheetVisibility {
  /** Undefined for a new item. */
  item: ChecklistItem | undefined;
  departmentId: string;
  onSave: (item: ChecklistItem) => void;
  onRemove: () => void;
}

export function ItemSheet({
  item,
  departmentId,
  onSave,
  onRemove,
  ...visibility
}: ItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const hasAssets = useHasAssets();
  const form = useSheetForm(visibility.isOpen, {
    resolver: zodResolver(checklistItemSchema),
    defaultValues: buildItemFormValues(item),
  });
  const { control, setValue } = form;
  const [kind, assetId] = useWatch({ control, name: ["kind", "assetId"] });
  const submit = useFormSubmit(form, async (values) => {
    // Earlier answers and readings belong to the id, and do not fit another kind or unit.
    const isSameItem = item?.kind === values.kind && item.unit === values.unit;
    onSave({ id: isSameItem ? item.id : randomUUID(), ...values });
    visibility.onClose();
  });

  function clearUnusedFields(newKind: ChecklistItemKind): void {
    for (const name of ["unit", "minimum", "maximum"] as const) setValue(name, "");
    if (!canItemFail(newKind)) setValue("assetId", null);
  }

  function removeItem(): void {
    onRemove();
    visibility.onClose();
  }

  return (
    <Sheet {...visibility} title={t(item ? "checks.editItem" : "checks.newItem")}>
      <FormTextField
        control={control}
        name="label"
        label={t("checks.itemLabel")}
        autoFocus={!item}
      />
      <FormSegmentedField
        control={control}
        name="kind"
        label={t("checks.itemKind")}
        options={Object.values(ChecklistItemKind).map((value) => ({
          value,
          label: t(`checks.kinds.${value}`),
        }))}
        onValueChange={clearUnusedFields}
      />
      {kind === "number" && (
        <View className="flex-row gap-3">
          <FormTextField
            control={control}
            name="minimum"
            label={t("checks.minimum")}
            className="flex-1"
            {...READING_INPUT_PROPS}
          />
          <FormTextField
            control={control}
            name="maximum"
            label={t("checks.maximum")}
            className="flex-1"
            {...READING_INPUT_PROPS}
          />
          <FormTextField
            control={control}
            name="unit"
            label={t("checks.unit")}
            placeholder="°C"
            autoCapitalize="none"
            className="flex-[1.4]"
          />
        </View>
      )}
      {hasAssets && canItemFail(kind) && (
        <AssetPickerField
          label={t("checks.device")}
          value={assetId}
          departmentId={departmentId}
          onChange={(asset) => setValue("assetId", asset?.id ?? null)}
        />
      )}
      <View className="flex-row gap-3">
        {item && <Button label={t("checks.removeItem")} variant="secondary" onPress={removeItem} />}
        <Button label={t("common.done")} className="flex-1" onPress={submit.runAction} />
      </View>
    </Sheet>
  );
}
