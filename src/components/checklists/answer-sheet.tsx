import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import type { ChecklistItem } from "@/api/generated/api.schemas";
import { READING_INPUT_PROPS } from "@/components/checklists/reading-input";
import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/form-fields";
import { Sheet, type SheetVisibility } from "@/components/ui/sheet";
import { useChecklistFormatters } from "@/hooks/tasks/use-checklist-formatters";
import { useFormSubmit } from "@/hooks/use-form-submit";
import { useSheetForm } from "@/hooks/use-sheet-form";
import type { AnswerValue } from "@/lib/tasks/checklist";
import { formatReadingInput, readingSchema } from "@/lib/tasks/reading-input";
import { createTextSchema } from "@/lib/validation";

const textSchema = createTextSchema({ minLength: 1, maxLength: 500 });

interface AnswerSheetProps extends SheetVisibility {
  item: ChecklistItem;
  value: AnswerValue | undefined;
  onSubmit: (value: AnswerValue) => Promise<boolean>;
}

/** Takes the answer to a number or text item. */
export function AnswerSheet({
  item,
  value,
  onSubmit,
  ...visibility
}: AnswerSheetProps): ReactElement {
  const { t } = useTranslation();
  const range = useChecklistFormatters().formatRange(item);
  const isNumber = item.kind === "number";
  const answerSchema: z.ZodType<AnswerValue, string> = isNumber ? readingSchema : textSchema;
  const form = useSheetForm(visibility.isOpen, {
    resolver: zodResolver(z.object({ answer: answerSchema })),
    defaultValues: {
      answer: typeof value === "number" ? formatReadingInput(value) : String(value ?? ""),
    },
  });
  const submit = useFormSubmit(form, async ({ answer }) => {
    const isSaved = answer === value || (await onSubmit(answer));
    if (isSaved) visibility.onClose();
    return isSaved;
  });

  return (
    <Sheet {...visibility} title={item.label} subtitle={range && t("checks.expected", { range })}>
      <FormTextField
        control={form.control}
        name="answer"
        label={
          isNumber && item.unit
            ? t("checks.valueIn", { unit: item.unit })
            : t(isNumber ? "checks.value" : "checks.answer")
        }
        hint={value === undefined ? undefined : t("checks.correctionHint")}
        autoFocus
        selectTextOnFocus={isNumber}
        returnKeyType="done"
        onSubmitEditing={() => submit.runAction()}
        {...(isNumber && READING_INPUT_PROPS)}
      />
      <Button label={t("common.save")} isLoading={submit.isRunning} onPress={submit.runAction} />
    </Sheet>
  );
}
