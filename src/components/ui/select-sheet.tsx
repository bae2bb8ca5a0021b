import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { OptionSheet, type SelectOption } from "@/components/ui/option-sheet";
import type { SheetProps } from "@/components/ui/sheet";
import { toggleValue } from "@/lib/collections";

interface SelectSheetProps<Value, Selection> extends Omit<SheetProps, "children"> {
  options: SelectOption<Value>[];
  value: Selection;
  onChange: (value: Selection) => void;
}

export function SelectSheet<Value>({
  value,
  onChange,
  ...props
}: SelectSheetProps<Value, Value>): ReactElement {
  function selectValue(selectedValue: Value): void {
    props.onClose();
    onChange(selectedValue);
  }
  return <OptionSheet {...props} role="radio" selectedValues={[value]} onSelect={selectValue} />;
}

export function MultiSelectSheet<Value>({
  value,
  onChange,
  ...props
}: SelectSheetProps<Value, Value[]>): ReactElement {
  const { t } = useTranslation();
  return (
    <OptionSheet
      {...props}
      role="checkbox"
      selectedValues={value}
      onSelect={(selectedValue) => onChange(toggleValue(value, selectedValue))}
      footer={<Button label={t("common.done")} onPress={props.onClose} />}
    />
  );
}
