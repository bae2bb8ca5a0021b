import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";

import { CheckMark } from "@/components/ui/check-mark";
import { NoMatchesState } from "@/components/ui/empty-state";
import { ListRow, type ListRowProps } from "@/components/ui/list-row";
import { SearchField } from "@/components/ui/search-field";
import { ListSheet, Sheet, type SheetProps } from "@/components/ui/sheet";
import { matchesSearch } from "@/lib/text";

export interface SelectOption<Value> extends Pick<
  ListRowProps,
  "description" | "icon" | "tone" | "leading"
> {
  value: Value;
  label: string;
}

interface OptionListProps<Value> {
  options: SelectOption<Value>[];
  selectedValues: readonly Value[];
  role: "radio" | "checkbox";
  onSelect: (value: Value) => void;
}

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

export function OptionList<Value>({
  options,
  selectedValues,
  role,
  onSelect,
}: OptionListProps<Value>): ReactElement {
  return (
    <View>
      {options.map(({ value, label, ...row }) => {
        const isChecked = selectedValues.includes(value);
        return (
          <ListRow
            key={String(value)}
            {...row}
            title={label}
            role={role}
            aria-checked={isChecked}
            isPadded={false}
            trailing={<CheckMark isChecked={isChecked} />}
            onPress={() => onSelect(value)}
          />
        );
      })}
    </View>
  );
}

function SearchableOptionList<Value>({
  options,
  ...listProps
}: OptionListProps<Value>): ReactElement {
  const [search, setSearch] = useState("");
  return (
    <>
      <SearchField value={search} onChange={setSearch} />
      <BottomSheetFlatList
        data={options.filter((option) => matchesSearch(search, option.label, option.description))}
        keyExtractor={(option: SelectOption<Value>) => String(option.value)}
        renderItem={({ item }: { item: SelectOption<Value> }) => (
          <OptionList {...listProps} options={[item]} />
        )}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<NoMatchesState />}
      />
    </>
  );
}

type OptionSheetProps<Value> = Omit<SheetProps, "children"> &
  OptionListProps<Value> & { footer?: ReactNode };

/** A long list gets a search field and a fixed height. */
export function OptionSheet<Value>({
  options,
  selectedValues,
  role,
  onSelect,
  footer,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const listProps = { options, selectedValues, role, onSelect };
  if (options.length > MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <ListSheet {...sheetProps}>
        <SearchableOptionList {...listProps} />
        {footer}
      </ListSheet>
    );
  }
  return (
    <Sheet {...sheetProps}>
      <OptionList {...listProps} />
      {footer}
    </Sheet>
  );
}
