import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { type ReactElement, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { correctWorkedHours } from "@/api/generated/api";
import type { WorkedShiftRead } from "@/api/generated/api.schemas";
import { Button } from "@/components/ui/button";
import { FormDateTimeField, FormTextField } from "@/components/ui/form-fields";
import { Sheet } from "@/components/ui/sheet";
import { SwitchRow } from "@/components/ui/switch-row";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { useFormSubmit } from "@/hooks/use-form-submit";
import { useServerMutation } from "@/hooks/use-server-mutation";
import { getShiftTimes } from "@/lib/shifts/periods";
import { buildWorkedPeriod, correctionSchema } from "@/lib/timesheets/worked-hours";
import { useDirectory } from "@/providers/directory-provider";

interface CorrectionSheetProps {
  staffId: string;
  shift: WorkedShiftRead;
  onClose: () => void;
}

/** Mounted only while it is open, so each opening has a fresh form and a new client id. */
export function CorrectionSheet({ staffId, shift, onClose }: CorrectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useDirectory().facility;
  const { formatShift } = useShiftFormatters();
  const [id] = useState(randomUUID);
  const { startTime, endTime } = getShiftTimes(shift, timeZone);
  const form = useForm({
    resolver: zodResolver(correctionSchema),
    defaultValues: { startAt: startTime, endAt: endTime, isUnworked: false, reason: "" },
  });
  const { control } = form;
  const { field: unworkedField } = useController({ control, name: "isUnworked" });
  const saveCorrection = useServerMutation(correctWorkedHours, ["shifts"]);
  const submit = useFormSubmit(form, async ({ reason, ...times }) => {
    const period = buildWorkedPeriod(shift, times, timeZone);
    await saveCorrection({ ...period, id, staffId, shiftId: shift.shiftId, reason });
    onClose();
  });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t("timesheets.correction.title")}
      subtitle={formatShift(shift)}
    >
      {!unworkedField.value && (
        <View className="flex-row gap-3">
          {(["startAt", "endAt"] as const).map((name) => (
            <FormDateTimeField
              key={name}
              control={control}
              name={name}
              mode="time"
              label={t(`timesheets.correction.${name}`)}
              className="flex-1"
            />
          ))}
        </View>
      )}
      <SwitchRow
        isPadded={false}
        title={t("timesheets.correction.unworked")}
        value={unworkedField.value}
        onChange={unworkedField.onChange}
      />
      <FormTextField
        control={control}
        name="reason"
        label={t("leave.absences.reason")}
        hint={t("leave.managerNoteHint")}
      />
      <Button label={t("common.save")} isLoading={submit.isRunning} onPress={submit.runAction} />
    </Sheet>
  );
}
