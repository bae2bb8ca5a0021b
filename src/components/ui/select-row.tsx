import type { ReactElement } from "react";

import { ListRow, type ListRowProps } from "@/components/ui/list-row";
import type { SelectOption } from "@/components/ui/option-sheet";
import { SelectSheet } from "@/components/ui/select-sheet";
import { useSheet } from "@/hooks/use-sheet";

interface SelectRowProps<Value> extends Pick<ListRowProps, "title" | "icon" | "tone"> {
  options: SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SelectRow<Value>({
  icon,
  tone,
  ...selectProps
}: SelectRowProps<Value>): ReactElement {
  const sheet = useSheet();
  const selectedOption = selectProps.options.find((option) => option.value === selectProps.value);
  return (
    <>
      <ListRow
        title={selectProps.title}
        icon={icon}
        tone={tone}
        value={selectedOption?.label}
        onPress={sheet.open}
      />
      <SelectSheet {...sheet.props} {...selectProps} />
    </>
  );
}
