import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/form-fields";
import { Sheet, type SheetVisibility } from "@/components/ui/sheet";
import { useTicketFormActions } from "@/hooks/maintenance/use-ticket-actions";
import { useFormSubmit } from "@/hooks/use-form-submit";
import { useSheetForm } from "@/hooks/use-sheet-form";
import { formatAmountInput } from "@/lib/maintenance/amount-input";
import { labourFormSchema } from "@/lib/maintenance/ticket-forms";
import type { Ticket } from "@/lib/maintenance/ticket-rules";
import { useDirectory } from "@/providers/directory-provider";

export function LabourSheet({
  ticket,
  ...visibility
}: SheetVisibility & { ticket: Ticket }): ReactElement {
  const { t } = useTranslation();
  const { currency } = useDirectory().facility;
  const { setLabourCost } = useTicketFormActions(ticket);
  const hasLabourCost = Number(ticket.labourCost) > 0;
  const form = useSheetForm(visibility.isOpen, {
    resolver: zodResolver(labourFormSchema),
    defaultValues: { labourCost: hasLabourCost ? formatAmountInput(ticket.labourCost) : "" },
  });
  const submit = useFormSubmit(form, ({ labourCost }) =>
    setLabourCost(labourCost).then(visibility.onClose),
  );

  return (
    <Sheet {...visibility} title={t("maintenance.costs.labourCost")} subtitle={ticket.asset}>
      <FormTextField
        control={form.control}
        name="labourCost"
        label={t("maintenance.costs.amount", { currency })}
        placeholder={formatAmountInput("0.00")}
        inputMode="decimal"
        selectTextOnFocus
      />
      <Button label={t("common.save")} isLoading={submit.isRunning} onPress={submit.runAction} />
    </Sheet>
  );
}
