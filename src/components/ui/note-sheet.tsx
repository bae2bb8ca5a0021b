import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { z } from "zod";

import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/form-fields";
import { Sheet, type SheetProps } from "@/components/ui/sheet";
import { useFormSubmit } from "@/hooks/use-form-submit";
import { useSheetForm } from "@/hooks/use-sheet-form";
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

/** Asks for one text. */
export function NoteSheet({
  fieldLabel,
  submitLabel,
  maxLength,
  requiredMessage,
  onSubmit,
  ...sheetProps
}: NoteSheetProps): ReactElement {
  const noteSchema = createTextSchema({ maxLength }).min(requiredMessage ? 1 : 0, requiredMessage);
  const form = useSheetForm(sheetProps.isOpen, {
    resolver: zodResolver(z.object({ note: noteSchema })),
    defaultValues: { note: "" },
  });
  const submit = useFormSubmit(form, async ({ note }) => {
    if ((await onSubmit(note)) === false) return;
    sheetProps.onClose();
  });

  return (
    <Sheet {...sheetProps}>
      <FormTextField control={form.control} name="note" label={fieldLabel} multiline />
      <Button label={submitLabel} isLoading={submit.isRunning} onPress={submit.runAction} />
    </Sheet>
  );
}
