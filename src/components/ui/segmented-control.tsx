import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Text } from "@/components/ui/text";
import { MAX_FIXED_FONT_SCALE } from "@/constants/theme";

export interface SegmentedControlProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  className = "",
}: SegmentedControlProps<Value>): ReactElement {
  // Without a selection every segment is raised, or the control would read as one line of text.
  const hasSelection = options.some((option) => option.value === value);

  return (
    <View
      role="tablist"
      className={`flex-row rounded-control bg-surface-inset px-1 ${hasSelection ? "gap-0" : "gap-1"} ${className}`}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            // A segment is as wide as its label needs, plus an equal share of the rest.
            className="shrink grow py-1 active:opacity-70"
          >
            <View
              className={`min-h-9 grow items-center justify-center rounded-xl px-1.5 ${isSelected || !hasSelection ? "bg-surface-raised" : "bg-surface-inset"}`}
            >
              <Text
                variant="label"
                color={isSelected ? "content" : "content-secondary"}
                maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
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
