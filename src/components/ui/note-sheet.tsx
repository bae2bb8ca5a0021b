import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/form-fields";
import { Sheet, type SheetProps } from "@/components/ui/sheet";
import { useFormSubmit } from "@/hooks/use-form-submit";
import { createTextSchema } from "@/lib/validation";

interface NoteSheetProps extends Omit<SheetProps, "children"> {
  fieldLabel: string;
  submitLabel: string;
  maxLength: number;
  /** Makes the note required. */
  requiredMessage?: string;
  /** The sheet stays open if this rejects or resolves with false. */
  onSubmit: (note: string) => Promise<unknown>;
}

/** Asks for one text. What was typed is kept when the sheet is closed without submitting. */
export function NoteSheet({
  fieldLabel,
  submitLabel,
  maxLength,
  requiredMessage,
  onSubmit,
  ...sheetProps
}: NoteSheetProps): ReactElement {
  const noteSchema = createTextSchema({ maxLength }).min(requiredMessage ? 1 : 0, requiredMessage);
  const form = useForm({
    resolver: zodResolver(z.object({ note: noteSchema })),
    defaultValues: { note: "" },
  });
  const submit = useFormSubmit(form, async ({ note }) => {
    if ((await onSubmit(note)) === false) return;
    sheetProps.onClose();
    form.reset();
  });

  return (
    <Sheet {...sheetProps}>
      <FormTextField control={form.control} name="note" label={fieldLabel} multiline />
      <Button label={submitLabel} isLoading={submit.isRunning} onPress={submit.runAction} />
    </Sheet>
  );
}
