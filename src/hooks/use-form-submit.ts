import type { FieldValues, Path, UseFormReturn } from "react-hook-form";

import { convertToAppError, translateError } from "@/api/errors";
import { type Action, useAction } from "@/hooks/use-action";

/**
 * Validates and submits `form`, unless `prepareValues` resolves with false. A server error that
 * names one of its fields is shown there.
 */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onSubmit: (values: Output) => Promise<unknown>,
  prepareValues?: () => Promise<boolean>,
): Action<[]> {
  function showFieldError(cause: unknown): void {
    const error = convertToAppError(cause);
    const { field } = error.params;
    if (typeof field !== "string" || !(field in form.getValues())) throw error;
    form.setError(field as Path<Values>, { message: translateError(error) }, { shouldFocus: true });
  }

  return useAction(async () => {
    if (prepareValues && !(await prepareValues())) return false;
    let isSaved = false;
    await form.handleSubmit(async (values) => {
      try {
        isSaved = (await onSubmit(values)) !== false;
      } catch (cause) {
        showFieldError(cause);
      }
    })();
    return isSaved;
  });
}
