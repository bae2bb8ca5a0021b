import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { AnswerValue } from "@/lib/tasks/checklist";
import { useThemeColors } from "@/providers/theme-provider";

interface PassFailControlProps {
  label: string;
  value: AnswerValue | undefined;
  isDisabled: boolean;
  onChange: (value: boolean) => void;
}

export function PassFailControl({
  label,
  value,
  isDisabled,
  onChange,
}: PassFailControlProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const options = [
    { option: true, name: t("checks.pass"), icon: "check", fill: colors.brand, color: "on-brand" },
    {
      option: false,
      name: t("checks.fail"),
      icon: "close",
      fill: colors["danger-tint"],
      color: "danger",
    },
  ] as const;

  return (
    <View role="radiogroup" className="flex-row gap-2">
      {options.map(({ option, name, icon, fill, color }) => (
        <Pressable
          key={name}
          role="radio"
          aria-label={`${label}: ${name}`}
          aria-checked={value === option}
          disabled={isDisabled || value === option}
          onPress={() => onChange(option)}
          className="h-11 w-12 items-center justify-center rounded-tile active:opacity-60"
          style={{ backgroundColor: value === option ? fill : colors["surface-inset"] }}
        >
          <Icon name={icon} size={22} color={value === option ? color : "content-secondary"} />
        </Pressable>
      ))}
    </View>
  );
}

interface ValueBoxProps {
  text: string;
  isAnswered: boolean;
  isFailing: boolean;
}

export function ValueBox({ text, isAnswered, isFailing }: ValueBoxProps): ReactElement {
  const colors = useThemeColors();
  const plainColor = isAnswered ? "content" : "content-secondary";
  return (
    <View
      className="min-h-11 min-w-[104px] items-center justify-center rounded-tile px-3"
      style={{ backgroundColor: colors[isFailing ? "danger-tint" : "surface-inset"] }}
    >
      <Text variant={isAnswered ? "section" : "label"} color={isFailing ? "danger" : plainColor}>
        {text}
      </Text>
    </View>
  );
}
