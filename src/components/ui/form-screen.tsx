import { type ReactElement, useRef } from "react";
import { type FieldValues, type UseFormReturn, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Footer, Screen, type ScreenProps } from "@/components/ui/screen";
import { PickerHostContext, usePickerHost } from "@/hooks/files/use-picker-host";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useFormSubmit } from "@/hooks/use-form-submit";
import { useScrollProps } from "@/hooks/use-scroll-props";
import { useIsOnline } from "@/stores/connection-store";

interface FormScreenProps<Values extends FieldValues, Output> extends ScreenProps {
  form: UseFormReturn<Values, unknown, Output>;
  /** Saves and then navigates away. A thrown error is shown at its field or in a toast. */
  onSubmit: (values: Output) => Promise<unknown>;
  submitLabel?: string;
  /** True for a form that is not queued offline. */
  needsConnection?: boolean;
}

// The footer and a field's error line, which must stay visible above the keyboard.
const KEYBOARD_CLEARANCE = 130;

export function FormScreen<Values extends FieldValues, Output>({
  form,
  onSubmit,
  submitLabel,
  needsConnection,
  children,
  ...screenProps
}: FormScreenProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const scrollProps = useScrollProps();
  const { isDirty } = useFormState({ control: form.control });
  const isSavingRef = useRef(false);
  const pickerHost = usePickerHost({
    getValues: () => form.getValues(),
    restoreValues: (values) => form.reset(values as Values, { keepDefaultValues: true }),
  });

  function saveValues(values: Output): Promise<unknown> {
    isSavingRef.current = true;
    return onSubmit(values).finally(() => {
      isSavingRef.current = false;
    });
  }
  const submit = useFormSubmit(form, saveValues, pickerHost.waitForImports);
  useDiscardGuard(isDirty || pickerHost.isImporting, () => isSavingRef.current);

  return (
    <Screen {...screenProps}>
      <KeyboardAwareScrollView
        {...scrollProps}
        bottomOffset={KEYBOARD_CLEARANCE}
        style={{ flex: 1 }}
      >
        <View className="gap-4">
          {needsConnection && !isOnline && <Banner message={t("common.savingNeedsConnection")} />}
          <PickerHostContext value={pickerHost}>{children}</PickerHostContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <Footer>
          <Button
            label={submitLabel ?? t("common.save")}
            className="flex-1"
            isLoading={submit.isRunning}
            onPress={submit.runAction}
          />
        </Footer>
      </KeyboardStickyView>
    </Screen>
  );
}
