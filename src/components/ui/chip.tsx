import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/theme";
import { useThemeColors } from "@/providers/theme-provider";

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  hasMenu?: boolean;
}

export function Chip({ label, tone = "neutral", icon, hasMenu }: ChipProps): ReactElement {
  const backgroundColor = useThemeColors()[`${tone}-tint`];
  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1"
      style={{ backgroundColor }}
    >
      {icon && <Icon name={icon} color={tone} size={14} />}
      <Text variant="small" color={tone} className="shrink">
        {label}
      </Text>
      {hasMenu && <Icon name="chevronDown" color={tone} size={14} />}
    </View>
  );
}

/** Marks a record that has an unsent edit. */
export function PendingChip(): ReactElement {
  const { t } = useTranslation();
  return <Chip label={t("outbox.states.pending")} tone="warning" icon="clock" />;
}
