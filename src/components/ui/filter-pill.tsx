import type { PropsWithChildren, ReactElement } from "react";
import { Pressable, ScrollView, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import type { SelectOption } from "@/components/ui/option-sheet";
import { SelectSheet } from "@/components/ui/select-sheet";
import { Text } from "@/components/ui/text";
import { MAX_FIXED_FONT_SCALE } from "@/constants/theme";
import { useSheet } from "@/hooks/use-sheet";

interface FilterPillProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  hasMenu?: boolean;
}

export function FilterPill({ label, isSelected, onPress, hasMenu }: FilterPillProps): ReactElement {
  const color = isSelected ? "on-brand" : "content-secondary";
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      className="py-1 active:opacity-70"
    >
      <View
        className={`min-h-9 flex-row items-center gap-0.5 rounded-full ps-3.5 ${hasMenu ? "pe-2" : "pe-3.5"} ${isSelected ? "bg-brand" : "bg-surface-raised"}`}
      >
        <Text
          variant="label"
          color={color}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          numberOfLines={1}
          className="max-w-48"
        >
          {label}
        </Text>
        {hasMenu && <Icon name="chevronDown" size={18} color={color} />}
      </View>
    </Pressable>
  );
}

interface SelectPillProps<Value> {
  title: string;
  options: SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** While it has this value, the pill is plain and shows `title`. */
  defaultValue?: NoInfer<Value>;
}

/** A pill that chooses its value in a sheet. */
export function SelectPill<Value>({
  defaultValue,
  ...props
}: SelectPillProps<Value>): ReactElement {
  const sheet = useSheet();
  const isSelected = props.value !== defaultValue;
  const selectedLabel = props.options.find((option) => option.value === props.value)?.label;
  return (
    <>
      <FilterPill
        label={(isSelected && selectedLabel) || props.title}
        isSelected={isSelected}
        onPress={sheet.open}
        hasMenu
      />
      <SelectSheet {...sheet.props} {...props} />
    </>
  );
}

/** A row of pills that scrolls to the edges of the screen. */
export function FilterBar({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="-mx-5 -my-1">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-5"
      >
        {children}
      </ScrollView>
    </View>
  );
}
