import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import type { ButtonProps } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

export interface SectionHeaderProps {
  title: string;
  detail?: string;
  action?: Pick<ButtonProps, "label" | "icon" | "onPress">;
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactElement {
  return (
    <View className="mt-2 flex-row flex-wrap items-center gap-x-3 gap-y-1">
      <Text role="heading" variant="section" className="shrink grow">
        {title}
      </Text>
      {!!detail && (
        <Text variant="caption" color="content-secondary">
          {detail}
        </Text>
      )}
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="-my-2.5 min-h-11 min-w-11 flex-row items-center justify-end gap-1 active:opacity-60"
        >
          {action.icon && <Icon name={action.icon} size={18} />}
          <Text variant="label" maxFontSizeMultiplier={1.3}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
