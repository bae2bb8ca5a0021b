import { useEffectEvent, useLayoutEffect } from "react";
import { type FieldValues, useForm, type UseFormProps, type UseFormReturn } from "react-hook-form";

/** `useForm` for a sheet, which starts from its current default values whenever it opens. */
export function useSheetForm<Values extends FieldValues, Output = Values>(
  isOpen: boolean,
  options: UseFormProps<Values, unknown, Output>,
): UseFormReturn<Values, unknown, Output> {
  const form = useForm(options);
  const resetForm = useEffectEvent(() =>
    form.reset(options.values ?? (options.defaultValues as Values)),
  );
  useLayoutEffect(() => {
    if (isOpen) resetForm();
  }, [isOpen]);
  return form;
}
