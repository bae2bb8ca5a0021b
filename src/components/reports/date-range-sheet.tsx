import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { FormDateTimeField } from "@/components/ui/form-fields";
import { Sheet, type SheetVisibility } from "@/components/ui/sheet";
import { useFormSubmit } from "@/hooks/use-form-submit";
import { type DateRange, dateRangeSchema } from "@/lib/reports/report-filter";

interface DateRangeFormProps {
  range: DateRange;
  onSubmit: (range: DateRange) => void;
}

function DateRangeForm({ range, onSubmit }: DateRangeFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(dateRangeSchema), defaultValues: range });
  const submit = useFormSubmit(form, async (values) => onSubmit(values));

  return (
    <>
      <FormDateTimeField
        control={form.control}
        name="startDate"
        mode="date"
        label={t("reports.startDate")}
        onValueChange={() => form.clearErrors("endDate")}
      />
      <FormDateTimeField
        control={form.control}
        name="endDate"
        mode="date"
        label={t("reports.endDate")}
        hint={t("reports.endDateHint")}
      />
      <Button label={t("reports.showReport")} className="mt-1" onPress={submit.runAction} />
    </>
  );
}

export function DateRangeSheet({
  range,
  onSubmit,
  ...visibility
}: DateRangeFormProps & SheetVisibility): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...visibility} title={t("reports.pickDates")}>
      <DateRangeForm
        range={range}
        onSubmit={(pickedRange) => {
          visibility.onClose();
          onSubmit(pickedRange);
        }}
      />
    </Sheet>
  );
}
