import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { setDepartmentPhone } from "@/api/generated/api";
import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/form-fields";
import { Sheet, type SheetVisibility } from "@/components/ui/sheet";
import { useFormSubmit } from "@/hooks/use-form-submit";
import { useServerMutation } from "@/hooks/use-server-mutation";
import { i18n } from "@/locales/i18n";

const schema = z.object({
  phone: z
    .string()
    .trim()
    .regex(/^$|^(?=.{2,32}$)\+?[ ().-]*(\d[ ().-]*){2,}$/, {
      error: () => i18n.t("duty.phone.invalid"),
    }),
});

interface DepartmentPhoneSheetProps extends SheetVisibility {
  departmentId: string;
  departmentName: string;
  phone: string | undefined;
}

export function DepartmentPhoneSheet({
  departmentId,
  departmentName,
  phone = "",
  ...visibility
}: DepartmentPhoneSheetProps): ReactElement {
  const { t } = useTranslation();
  const savePhone = useServerMutation(
    (value: string) => setDepartmentPhone(departmentId, { phone: value || null }),
    ["shifts"],
  );
  const form = useForm({ resolver: zodResolver(schema), values: { phone } });
  const submit = useFormSubmit(form, (values) => savePhone(values.phone).then(visibility.onClose));

  return (
    <Sheet {...visibility} title={departmentName}>
      <FormTextField
        control={form.control}
        name="phone"
        label={t("duty.phone.label")}
        hint={t("duty.phone.hint")}
        inputMode="tel"
      />
      <Button label={t("common.save")} isLoading={submit.isRunning} onPress={submit.runAction} />
    </Sheet>
  );
}
