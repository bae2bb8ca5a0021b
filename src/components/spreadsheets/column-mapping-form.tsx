import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { SheetLayout } from "@/api/generated/api.schemas";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { FieldError } from "@/components/ui/field";
import { ListRow } from "@/components/ui/list-row";
import type { SelectOption } from "@/components/ui/option-sheet";
import { Footer } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SectionHeader } from "@/components/ui/section-header";
import { SelectSheet } from "@/components/ui/select-sheet";
import { Text } from "@/components/ui/text";
import { useValueSheet } from "@/hooks/use-value-sheet";
import {
  assignField,
  type ColumnMapping,
  findMissingField,
  type MappingField,
} from "@/lib/spreadsheets/column-mapping";

interface ColumnMappingFormProps {
  /** Its `mapping` is preselected. */
  layout: SheetLayout;
  fields: MappingField[];
  onSubmit: (mapping: ColumnMapping) => void;
  /** Shown above the columns, such as the file's card. */
  children?: ReactNode;
}

/** Lists a file's columns with their first values, and lets the user say what each one holds. */
export function ColumnMappingForm({
  layout,
  fields,
  onSubmit,
  children,
}: ColumnMappingFormProps): ReactElement {
  const { t } = useTranslation();
  const [mapping, setMapping] = useState<ColumnMapping>(layout.mapping);
  const sheet = useValueSheet<number>();
  const missingField = findMissingField(fields, mapping);
  const columns = layout.columns.map((column) => ({
    ...column,
    name: column.header || t("staffImport.mapping.unnamed", { number: column.index + 1 }),
    field: fields.find(({ key }) => mapping[key] === column.index),
  }));
  const openColumn = columns.find(({ index }) => index === sheet.value);
  const options: SelectOption<string | undefined>[] = [
    { value: undefined, label: t("staffImport.mapping.skip") },
    ...fields.map(({ key, label }) => {
      const name = columns.find(
        (column) => column !== openColumn && column.field?.key === key,
      )?.name;
      return { value: key, label, description: name && t("staffImport.mapping.takenBy", { name }) };
    }),
  ];

  return (
    <>
      <ScrollContent>
        {children}
        <SectionHeader title={t("staffImport.mapping.title")} />
        <Text variant="caption" color="content-secondary">
          {t("staffImport.mapping.message")}
        </Text>
        <Card isPadded={false}>
          {columns.map(({ index, name, samples, field }) => (
            <ListRow
              key={index}
              title={name}
              description={samples[0] ?? t("staffImport.emptyValue")}
              chips={
                <Chip
                  label={field?.label ?? t("staffImport.mapping.skipped")}
                  tone={field ? "success" : "neutral"}
                  hasMenu
                />
              }
              trailing={null}
              onPress={() => sheet.open(index)}
            />
          ))}
        </Card>
      </ScrollContent>
      <Footer>
        <View className="flex-1 gap-2">
          <FieldError
            message={
              missingField && t("staffImport.mapping.missing", { field: missingField.label })
            }
          />
          <Button
            label={t("staffImport.mapping.confirm")}
            isDisabled={missingField !== undefined}
            onPress={() => onSubmit(mapping)}
          />
        </View>
      </Footer>
      {openColumn && (
        <SelectSheet
          {...sheet.props}
          title={openColumn.name}
          subtitle={openColumn.samples.join(" · ")}
          options={options}
          value={openColumn.field?.key}
          onChange={(key) => setMapping(assignField(mapping, openColumn.index, key))}
        />
      )}
    </>
  );
}
