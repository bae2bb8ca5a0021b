import { type ReactElement, type Ref, useContext } from "react";
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from "react-native";

import { IsInSheetContext } from "@/components/ui/animated-sheet";
import { FONT_FAMILIES } from "@/constants/theme";
import { useDevice } from "@/providers/device-provider";
import { useColorScheme, useThemeColors } from "@/providers/theme-provider";

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** An unframed input in the app's font and colours. Style it with `style`, not `className`. */
export function TextInput({ style, ...props }: TextInputProps): ReactElement {
  const colors = useThemeColors();
  const colorScheme = useColorScheme();
  const { SheetTextInput } = useDevice();
  const Input = useContext(IsInSheetContext) ? SheetTextInput : NativeTextInput;

  return (
    <Input
      placeholderTextColor={colors["content-secondary"]}
      cursorColor={colors.content}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={2}
      style={[
        {
          flex: 1,
          minWidth: 0,
          color: colors.content,
          fontFamily: FONT_FAMILIES.regular,
          fontSize: 16,
        },
        style,
      ]}
      {...props}
    />
  );
}
