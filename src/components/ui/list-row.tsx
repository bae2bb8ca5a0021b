import type { ReactElement, ReactNode } from "react";
import { type AccessibilityProps, Pressable, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/theme";

export interface ListRowProps extends Pick<AccessibilityProps, "role" | "aria-checked"> {
  title: string;
  description?: string;
  /** Shown at the end, before the chevron. */
  value?: string;
  /** Shown beside the text, or under it if both do not fit on one line. */
  chips?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** False in a sheet or another container that has its own gutter. */
  isPadded?: boolean;
}

const CHIP_LAYOUT_CLASS = "flex-row flex-wrap items-center gap-x-2 gap-y-1";

export function ListRow({
  title,
  description,
  value,
  chips,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  isPadded = true,
  ...accessibility
}: ListRowProps): ReactElement {
  const className = `min-h-14 flex-row items-center gap-3 py-2 ${isPadded ? "px-4" : "px-0"}`;
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} size={38} />)}
      <View className={`flex-1 ${chips ? CHIP_LAYOUT_CLASS : "flex-col"}`}>
        <View className="max-w-full grow">
          <Text variant="strong">{title}</Text>
          {!!description && (
            <Text variant="caption" color="content-secondary">
              {description}
            </Text>
          )}
        </View>
        {chips}
      </View>
      {!!value && (
        <Text color="content-secondary" className="max-w-[45%] text-right">
          {value}
        </Text>
      )}
      {trailing === undefined && onPress ? (
        <Icon name="chevronRight" color="content-secondary" size={20} />
      ) : (
        trailing
      )}
    </>
  );

  if (!onPress) return <View className={className}>{content}</View>;
  return (
    <Pressable
      role="button"
      {...accessibility}
      onPress={() => onPress()}
      className={`active:opacity-60 ${className}`}
    >
      {content}
    </Pressable>
  );
}
