import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";

export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <View
      className={`h-[26px] w-[26px] items-center justify-center rounded-full border-[1.5px] ${isChecked ? "border-brand bg-brand" : "border-outline-strong bg-transparent"}`}
    >
      {isChecked && <Icon name="check" size={18} color="on-brand" />}
    </View>
  );
}
