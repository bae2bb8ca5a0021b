import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ChecklistItem } from "@/api/generated/api.schemas";
import { ItemSheet } from "@/components/checklists/item-sheet";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Field } from "@/components/ui/field";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { useChecklistFormatters } from "@/hooks/tasks/use-checklist-formatters";
import { useSheet } from "@/hooks/use-sheet";
import { MAX_ITEM_COUNT } from "@/lib/tasks/checklist-form";
import { joinDetails } from "@/lib/text";

interface ChecklistFieldProps {
  value: ChecklistItem[];
  onChange: (items: ChecklistItem[]) => void;
  departmentId: string;
  error?: string;
}

export function ChecklistField({
  value: items,
  onChange,
  departmentId,
  error,
}: ChecklistFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatRange } = useChecklistFormatters();
  const sheet = useSheet();
  const [editedItem, setEditedItem] = useState<ChecklistItem>();

  function openItem(item?: ChecklistItem): void {
    setEditedItem(item);
    sheet.open();
  }

  function saveItem(saved: ChecklistItem): void {
    onChange(
      editedItem
        ? items.map((item) => (item.id === editedItem.id ? saved : item))
        : [...items, saved],
    );
  }

  function moveItemUp(item: ChecklistItem, index: number): void {
    const others = items.filter(({ id }) => id !== item.id);
    onChange([...others.slice(0, index - 1), item, ...others.slice(index - 1)]);
  }

  return (
    <Field label={t("checks.checklist")} error={error}>
      <View className="gap-2">
        {items.length > 0 && (
          <Card isPadded={false}>
            {items.map((item, index) => (
              <View key={item.id} className="flex-row items-center pe-3">
                <View className="flex-1">
                  <ListRow
                    title={item.label}
                    description={joinDetails(
                      t(`checks.kindNames.${item.kind}`),
                      formatRange(item),
                      item.assetId && t("checks.hasDevice"),
                    )}
                    trailing={<View />}
                    onPress={() => openItem(item)}
                  />
                </View>
                {index > 0 && (
                  <IconButton
                    icon="arrowUp"
                    label={t("checks.moveUp", { label: item.label })}
                    onPress={() => moveItemUp(item, index)}
                  />
                )}
              </View>
            ))}
          </Card>
        )}
        {items.length < MAX_ITEM_COUNT && (
          <Button
            label={t("checks.addItem")}
            icon="add"
            variant="secondary"
            onPress={() => openItem()}
          />
        )}
      </View>
      <ItemSheet
        {...sheet.props}
        item={editedItem}
        departmentId={departmentId}
        onSave={saveItem}
        onRemove={() => onChange(items.filter(({ id }) => id !== editedItem?.id))}
      />
    </Field>
  );
}
