import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { shortenLeave } from "@/api/generated/api";
import type { LeaveRequestRead, LeaveShortening } from "@/api/generated/api.schemas";
import { Button } from "@/components/ui/button";
import { FormDateTimeField, FormTextField } from "@/components/ui/form-fields";
import { Sheet, type SheetVisibility } from "@/components/ui/sheet";
import { useFormSubmit } from "@/hooks/use-form-submit";
import { useToday } from "@/hooks/use-now";
import { useServerMutation } from "@/hooks/use-server-mutation";
import { useSheetForm } from "@/hooks/use-sheet-form";
import { useStaffName } from "@/hooks/use-staff-name";
import { addLocalDays } from "@/lib/dates/local-date";
import { createShorteningSchema } from "@/lib/leave/leave-forms";

export function ShortenLeaveSheet({
  request,
  ...visibility
}: SheetVisibility & { request: LeaveRequestRead }): ReactElement {
  const { t } = useTranslation();
  const name = useStaffName()(request.staffId);
  const today = useToday();
  // Someone who is back today was last away yesterday.
  const isUnderway = request.startDate < today && today <= request.endDate;
  const form = useSheetForm(visibility.isOpen, {
    resolver: zodResolver(createShorteningSchema(request)),
    defaultValues: { endDate: addLocalDays(isUnderway ? today : request.endDate, -1), note: "" },
  });
  const saveShortening = useServerMutation(
    (values: LeaveShortening) => shortenLeave(request.id, values),
    ["leave", "cover"],
  );
  const submit = useFormSubmit(form, (values) => saveShortening(values).then(visibility.onClose));

  return (
    <Sheet
      {...visibility}
      title={t("leave.shortening.title")}
      subtitle={t(`leave.shortening.${request.type === "annual" ? "annual" : "other"}`, { name })}
    >
      <FormDateTimeField
        control={form.control}
        name="endDate"
        mode="date"
        label={t("leave.shortening.endDate")}
      />
      <FormTextField control={form.control} name="note" label={t("leave.optionalNote")} multiline />
      <Button
        label={t("leave.shortening.confirm")}
        isLoading={submit.isRunning}
        onPress={submit.runAction}
      />
    </Sheet>
  );
}
