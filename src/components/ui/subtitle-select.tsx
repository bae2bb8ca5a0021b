import type { ReactElement } from "react";
import { Pressable } from "react-native";

import { Icon } from "@/components/ui/icon";
import type { SelectOption } from "@/components/ui/option-sheet";
import { SelectSheet } from "@/components/ui/select-sheet";
import { Text } from "@/components/ui/text";
import { MAX_FIXED_FONT_SCALE } from "@/constants/theme";
import { useSheet } from "@/hooks/use-sheet";

interface SubtitleSelectProps<Value> {
  title: string;
  options: SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Shown while `value` is not one of `options`. */
  fallbackLabel?: string;
}

/** A TabScreen subtitle that chooses its value in a sheet, if there is another to choose. */
export function SubtitleSelect<Value>({
  fallbackLabel,
  ...props
}: SubtitleSelectProps<Value>): ReactElement {
  const sheet = useSheet();
  const { title, options, value } = props;
  const label = options.find((option) => option.value === value)?.label ?? fallbackLabel ?? title;
  const hasMenu = options.some((option) => option.value !== value);

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${title}: ${label}`}
        disabled={!hasMenu}
        onPress={sheet.open}
        className="-mt-[26px] max-w-full flex-row items-center self-start pt-[26px] active:opacity-60"
      >
        <Text
          variant="caption"
          color="content-secondary"
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </Text>
        {hasMenu && <Icon name="chevronDown" size={18} color="content-secondary" />}
      </Pressable>
      <SelectSheet {...sheet.props} {...props} />
    </>
  );
}
