import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { setOpeningBalance } from "@/api/generated/api";
import type { LeaveLedgerRead } from "@/api/generated/api.schemas";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { FormTextField } from "@/components/ui/form-fields";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { useFormSubmit } from "@/hooks/use-form-submit";
import { useServerMutation } from "@/hooks/use-server-mutation";
import { useSheet } from "@/hooks/use-sheet";
import { useSheetForm } from "@/hooks/use-sheet-form";
import { openingBalanceSchema } from "@/lib/leave/leave-forms";

interface OpeningBalanceRowProps {
  staffId: string;
  ledger: LeaveLedgerRead;
  canEdit: boolean;
}

/** Left out where it has no effect and nobody can set it. */
export function OpeningBalanceRow({
  staffId,
  ledger: { firstYear: year, openingDays, hasCarryOver, balances },
  canEdit,
}: OpeningBalanceRowProps): ReactElement | null {
  const { t } = useTranslation();
  const sheet = useSheet();
  const form = useSheetForm(sheet.props.isOpen, {
    resolver: zodResolver(openingBalanceSchema),
    defaultValues: { days: String(openingDays ?? balances[0]?.entitledDays ?? "") },
  });
  const saveBalance = useServerMutation(setOpeningBalance, ["leave"]);
  const submit = useFormSubmit(form, ({ days }) =>
    saveBalance({ staffId, days }).then(sheet.close),
  );
  const isBlocking = hasCarryOver && openingDays === null;
  const unsetText = t(`leave.opening.${isBlocking ? "blocking" : "unset"}`, { year });

  if (!canEdit && !isBlocking) return null;
  return (
    <Card isPadded={false}>
      <ListRow
        icon={isBlocking ? "error" : "history"}
        tone={isBlocking ? "warning" : "neutral"}
        title={t("leave.opening.title", { year })}
        description={openingDays === null ? unsetText : t("leave.days", { count: openingDays })}
        onPress={canEdit ? sheet.open : undefined}
      />
      <Sheet
        {...sheet.props}
        title={t("leave.opening.title", { year })}
        subtitle={t("leave.opening.message", { year })}
      >
        <FormTextField
          control={form.control}
          name="days"
          label={t("leave.ledger.dayCount")}
          inputMode="decimal"
        />
        <Button
          label={t("leave.opening.confirm")}
          isLoading={submit.isRunning}
          onPress={submit.runAction}
        />
      </Sheet>
    </Card>
  );
}
