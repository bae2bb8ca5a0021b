import type { ReactElement } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";

interface PeriodNavigatorProps {
  label: string;
  previousLabel: string;
  nextLabel: string;
  onPrevious: () => void;
  onNext: () => void;
  className?: string;
}

/** Steps through weeks or months. It fills a column, and shrinks to its label in a row. */
export function PeriodNavigator({
  label,
  previousLabel,
  nextLabel,
  onPrevious,
  onNext,
  className = "",
}: PeriodNavigatorProps): ReactElement {
  return (
    <View className={`flex-row items-center justify-between ${className}`}>
      <IconButton icon="back" variant="plain" label={previousLabel} onPress={onPrevious} />
      <Text role="heading" aria-live="polite" variant="section" className="shrink text-center">
        {label}
      </Text>
      <IconButton icon="chevronRight" variant="plain" label={nextLabel} onPress={onNext} />
    </View>
  );
}
