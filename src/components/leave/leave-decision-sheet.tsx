import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/form-fields";
import { Sheet, type SheetVisibility } from "@/components/ui/sheet";
import { SwitchRow } from "@/components/ui/switch-row";
import { type LeaveShifts, useLeaveCover } from "@/hooks/cover/use-leave-cover";
import { type LeaveDecisionKind, useDecideLeave } from "@/hooks/leave/use-leave-actions";
import { useLeaveFormatters } from "@/hooks/leave/use-leave-formatters";
import { useFormSubmit } from "@/hooks/use-form-submit";
import { useSheetForm } from "@/hooks/use-sheet-form";
import { useStaffName } from "@/hooks/use-staff-name";
import { decisionSchema } from "@/lib/leave/leave-forms";

interface LeaveDecisionSheetProps extends SheetVisibility, LeaveShifts {
  kind: LeaveDecisionKind;
}

export function LeaveDecisionSheet({
  request,
  affectedShifts,
  kind,
  ...visibility
}: LeaveDecisionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatPeriod } = useLeaveFormatters();
  const getStaffName = useStaffName();
  const decideLeave = useDecideLeave(request.id, kind);
  const { uncoveredCount, hasOpenCover, openCover } = useLeaveCover({ request, affectedShifts });
  const canOpenCover = kind === "approve" && uncoveredCount > 0;
  const form = useSheetForm(visibility.isOpen, {
    resolver: zodResolver(decisionSchema),
    defaultValues: { note: "", opensCover: true },
  });
  // Both writes can be repeated, so "Try again" is right whichever of them failed.
  const submit = useFormSubmit(form, async ({ note, opensCover }) => {
    await decideLeave(note);
    if (canOpenCover && opensCover) await openCover();
    visibility.onClose();
  });

  return (
    <Sheet
      {...visibility}
      title={t(`leave.decisions.${kind}.title`)}
      subtitle={t("leave.decisions.message", {
        name: getStaffName(request.staffId),
        period: formatPeriod(request),
      })}
    >
      {canOpenCover && (
        <Controller
          control={form.control}
          name="opensCover"
          render={({ field }) => (
            <SwitchRow
              isPadded={false}
              title={t("leave.cover.open", { count: uncoveredCount })}
              description={t("leave.cover.hint")}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      {kind === "cancel" && hasOpenCover && <Banner message={t("leave.cover.cancellation")} />}
      <FormTextField control={form.control} name="note" label={t("leave.optionalNote")} multiline />
      <Button
        label={t(`leave.decisions.${kind}.confirm`)}
        variant={kind === "approve" ? "primary" : "danger"}
        isLoading={submit.isRunning}
        onPress={submit.runAction}
      />
    </Sheet>
  );
}
