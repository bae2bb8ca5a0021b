import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { FormSegmentedField, FormTextField } from "@/components/ui/form-fields";
import { Sheet, type SheetVisibility } from "@/components/ui/sheet";
import { useTicketFormActions } from "@/hooks/maintenance/use-ticket-actions";
import { useFormSubmit } from "@/hooks/use-form-submit";
import { useSheetForm } from "@/hooks/use-sheet-form";
import { resolutionFormSchema } from "@/lib/maintenance/ticket-forms";
import type { Ticket } from "@/lib/maintenance/ticket-rules";

/** Resolves a ticket whose asset is out of use. Neither answer is a safe default. */
export function ResolveAssetSheet({
  ticket,
  ...visibility
}: SheetVisibility & { ticket: Ticket }): ReactElement {
  const { t } = useTranslation();
  const { resolveTicket } = useTicketFormActions(ticket);
  const form = useSheetForm(visibility.isOpen, {
    resolver: zodResolver(resolutionFormSchema),
    defaultValues: { note: "", assetStatus: "" },
  });
  const submit = useFormSubmit(form, async ({ note, assetStatus }) => {
    await resolveTicket({ note, isAssetInUse: assetStatus === "in_use" });
    visibility.onClose();
  });

  return (
    <Sheet {...visibility} title={t("maintenance.noteSheets.resolve.title")}>
      <FormSegmentedField
        control={form.control}
        name="assetStatus"
        label={t("maintenance.assetBack.question")}
        options={[
          { value: "in_use", label: t("maintenance.assetBack.yes") },
          { value: "out_of_use", label: t("maintenance.assetBack.no") },
        ]}
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t("maintenance.noteSheets.resolve.fieldLabel")}
        multiline
      />
      <Button
        label={t("maintenance.noteSheets.resolve.submitLabel")}
        isLoading={submit.isRunning}
        onPress={submit.runAction}
      />
    </Sheet>
  );
}
