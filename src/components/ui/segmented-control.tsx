import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Text } from "@/components/ui/text";

export interface SegmentedControlProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="tablist" className="flex-row rounded-control bg-surface-inset px-1">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="flex-1 py-1 active:opacity-70"
          >
            <View
              className={`min-h-9 grow items-center justify-center rounded-xl px-1 ${isSelected ? "bg-surface-raised" : "bg-surface-inset"}`}
            >
              <Text
                variant="label"
                color={isSelected ? "content" : "content-secondary"}
                maxFontSizeMultiplier={1.2}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
