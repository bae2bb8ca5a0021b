import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/form-fields";
import { Sheet, type SheetVisibility } from "@/components/ui/sheet";
import { useUpdateStaff } from "@/hooks/staff/use-staff-mutations";
import { useFormSubmit } from "@/hooks/use-form-submit";
import { useSheetForm } from "@/hooks/use-sheet-form";
import { formatPhone } from "@/lib/staff/phone";
import { phoneFormSchema } from "@/lib/staff/staff-form";

interface PhoneSheetProps extends SheetVisibility {
  staffId: string;
  phone: string | null;
}

export function PhoneSheet({ staffId, phone, ...visibility }: PhoneSheetProps): ReactElement {
  const { t } = useTranslation();
  const updateStaff = useUpdateStaff(staffId);
  const form = useSheetForm(visibility.isOpen, {
    resolver: zodResolver(phoneFormSchema),
    defaultValues: { phone: formatPhone(phone) },
  });
  const submit = useFormSubmit(form, (values) => updateStaff(values).then(visibility.onClose));

  return (
    <Sheet {...visibility} title={t("staff.ownPhone")} subtitle={t("staff.ownPhoneMessage")}>
      <FormTextField
        control={form.control}
        name="phone"
        label={t("staff.phone")}
        hint={t("staff.form.phoneHint")}
        inputMode="tel"
        autoComplete="tel"
      />
      <Button label={t("common.save")} isLoading={submit.isRunning} onPress={submit.runAction} />
    </Sheet>
  );
}
