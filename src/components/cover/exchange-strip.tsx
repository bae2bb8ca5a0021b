import type { ReactElement } from "react";
import { View } from "react-native";

import type { ShiftPeriod } from "@/api/generated/api.schemas";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { getShiftTimes } from "@/lib/shifts/periods";
import { formatShortTimes } from "@/lib/shifts/shift-formatters";
import { useDirectory } from "@/providers/directory-provider";

interface ExchangeSide {
  label: string;
  shift: ShiftPeriod;
}

function Side({ label, shift, isEnd }: ExchangeSide & { isEnd?: boolean }): ReactElement {
  const { timeZone } = useDirectory().facility;
  const { formatShiftDay } = useShiftFormatters();
  const className = isEnd ? "text-right" : "text-left";
  return (
    <View className="flex-1">
      <Text variant="caption" color="content-secondary" className={className}>
        {label}
      </Text>
      <Text variant="strong" className={className}>
        {formatShiftDay(shift)}
      </Text>
      <Text variant="label" className={className}>
        {formatShortTimes(getShiftTimes(shift, timeZone))}
      </Text>
    </View>
  );
}

/** The two shifts of a swap, side by side. */
export function ExchangeStrip({
  first,
  second,
}: Record<"first" | "second", ExchangeSide>): ReactElement {
  return (
    <View className="flex-row items-center gap-2 rounded-tile bg-surface-inset px-3.5 py-2.5">
      <Side {...first} />
      <Icon name="swap" size={22} />
      <Side {...second} isEnd />
    </View>
  );
}
