import type { ReactElement } from "react";
import { View } from "react-native";

import { ListRow, type ListRowProps } from "@/components/ui/list-row";

interface SwitchRowProps extends Omit<ListRowProps, "onPress" | "trailing" | "value"> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...props }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View
          className={`h-8 w-[52px] justify-center rounded-full px-1 ${value ? "items-end bg-brand" : "items-start bg-surface-inset"}`}
        >
          <View
            className={`h-6 w-6 rounded-full ${value ? "bg-on-brand" : "bg-content-secondary"}`}
          />
        </View>
      }
    />
  );
}
