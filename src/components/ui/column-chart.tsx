import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { Text } from "@/components/ui/text";

interface ChartColumn {
  /** 1 is 100%. Null draws only the baseline. */
  rate: number | null;
  valueLabel: string;
  axisLabel: string;
  /** What a screen reader says. It is unique in the chart. */
  description: string;
}

interface ColumnChartProps {
  columns: ChartColumn[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Above this count a column is narrower than its labels and than a thumb. */
export const MAX_WIDE_COLUMN_COUNT = 7;

const PLOT_HEIGHT = 124;
const BASELINE_HEIGHT = 4;
const VALUE_LABEL_HEIGHT = 24;
const NARROW_LABEL_INTERVAL = 2;

export function ColumnChart({ columns, selectedIndex, onSelect }: ColumnChartProps): ReactElement {
  const isWide = columns.length <= MAX_WIDE_COLUMN_COUNT;
  // An overstaffed period fills more than 100%.
  const maxRate = Math.max(1, ...columns.map(({ rate }) => rate ?? 0));

  return (
    <View className="-mx-1 flex-row justify-center">
      {columns.map((column, index) => {
        const isSelected = index === selectedIndex;
        const hasAxisLabel = isWide || (columns.length - 1 - index) % NARROW_LABEL_INTERVAL === 0;
        const height = Math.max(BASELINE_HEIGHT, ((column.rate ?? 0) / maxRate) * PLOT_HEIGHT);
        return (
          <Pressable
            key={column.description}
            role="button"
            aria-label={column.description}
            aria-selected={isSelected}
            onPress={() => onSelect(index)}
            className={`min-w-0 max-w-24 flex-1 items-center gap-1.5 active:opacity-70 ${isSelected ? "z-10" : "z-0"}`}
          >
            <View
              className="w-full items-center justify-end gap-1"
              style={{ height: PLOT_HEIGHT + VALUE_LABEL_HEIGHT }}
            >
              {(isWide || isSelected) && (
                <Text variant="small" maxFontSizeMultiplier={1.2} className="w-14 text-center">
                  {column.valueLabel}
                </Text>
              )}
              <View
                className={`self-stretch ${isWide ? "mx-1 rounded-[10px]" : "mx-0.5 rounded-md"} ${isSelected ? "bg-brand" : "bg-outline"}`}
                style={{ height }}
              />
            </View>
            {hasAxisLabel && (
              <Text
                variant="tiny"
                weight={isSelected ? "bold" : "regular"}
                color={isSelected ? "content" : "content-secondary"}
                maxFontSizeMultiplier={1.2}
                className="w-14 text-center"
              >
                {column.axisLabel}
              </Text>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}
