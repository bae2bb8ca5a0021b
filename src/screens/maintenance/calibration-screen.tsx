import { zodResolver } from "@hookform/resolvers/zod";
import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { CalibrationResult, type TicketStatusUpdate } from "@/api/generated/api.schemas";
import { AssetHeader } from "@/components/maintenance/asset-header";
import { TicketEditorGate } from "@/components/maintenance/ticket-editor-gate";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { FormDateTimeField, FormSegmentedField, FormTextField } from "@/components/ui/form-fields";
import { FormScreen } from "@/components/ui/form-screen";
import { PickerField } from "@/components/ui/picker-field";
import { NotFoundScreen } from "@/components/ui/query-screen";
import { SwitchRow } from "@/components/ui/switch-row";
import { useAssetLabel } from "@/hooks/assets/use-asset-labels";
import { useFilePicker } from "@/hooks/files/use-file-picker";
import { useLocalFile } from "@/hooks/files/use-local-file";
import { useTicketFormActions } from "@/hooks/maintenance/use-ticket-actions";
import { useToday } from "@/hooks/use-now";
import { type CalibrationFormOutput, createCalibrationSchema } from "@/lib/assets/asset-forms";
import { addLocalMonths } from "@/lib/dates/local-date";
import type { Ticket } from "@/lib/maintenance/ticket-rules";

const DEFAULT_VALIDITY_MONTH_COUNT = 12;

interface CertificateFieldProps {
  fileId: string | null;
  onChange: (fileId: string | null) => void;
}

function CertificateField({ fileId, onChange }: CertificateFieldProps): ReactElement {
  const { t } = useTranslation();
  const file = useLocalFile(fileId);
  const picker = useFilePicker({
    sources: ["documents", "camera", "library"],
    onPick: ([pickedFile]) => onChange(pickedFile?.id ?? null),
  });
  return (
    <PickerField
      label={t("assets.calibration.certificateFile")}
      text={picker.isBusy ? t("common.loading") : file?.name}
      icon="upload"
      onPress={picker.open}
      onClear={() => onChange(null)}
    >
      {picker.sheet}
    </PickerField>
  );
}

function CalibrationForm({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { resolveTicket } = useTicketFormActions(ticket);
  const isOutOfUse = useAssetLabel(ticket.assetId).data?.status === "out_of_use";
  const form = useForm({
    resolver: zodResolver(createCalibrationSchema(today)),
    defaultValues: {
      result: "",
      reportNumber: "",
      calibrationDate: today,
      validUntil: addLocalMonths(today, DEFAULT_VALIDITY_MONTH_COUNT),
      certificateFileId: null,
      isAssetInUse: false,
      note: "",
    },
  });
  const { control, setValue } = form;
  const [result, certificateFileId, isAssetInUse] = useWatch({
    control,
    name: ["result", "certificateFileId", "isAssetInUse"],
  });

  async function submitForm(values: CalibrationFormOutput): Promise<void> {
    const { note, isAssetInUse: isBackInUse, ...calibration } = values;
    const hasFailed = calibration.result === "failed";
    const payload: Omit<TicketStatusUpdate, "status"> = {
      note: note || t("assets.calibration.report", { reportNumber: calibration.reportNumber }),
      isAssetInUse: isBackInUse && !hasFailed ? true : undefined,
      calibration: { ...calibration, validUntil: hasFailed ? null : calibration.validUntil },
    };
    await resolveTicket(payload);
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t("assets.calibration.record")}
      submitLabel={t("assets.calibration.submit")}
      form={form}
      onSubmit={submitForm}
    >
      <Card>
        <AssetHeader record={ticket} />
      </Card>
      <FormSegmentedField
        control={control}
        name="result"
        label={t("assets.calibration.result")}
        options={Object.values(CalibrationResult).map((value) => ({
          value,
          label: t(`assets.calibration.results.${value}`),
        }))}
      />
      {result === "failed" && (
        <Banner tone="danger" icon="error" message={t("assets.calibration.failedMessage")} />
      )}
      <FormTextField
        control={control}
        name="reportNumber"
        label={t("assets.calibration.reportNumber")}
        autoCorrect={false}
      />
      <FormDateTimeField
        control={control}
        name="calibrationDate"
        mode="date"
        label={t("assets.calibration.date")}
        onValueChange={(date) => {
          if (form.getFieldState("validUntil").isDirty) return;
          setValue("validUntil", addLocalMonths(date, DEFAULT_VALIDITY_MONTH_COUNT));
        }}
      />
      {result !== "failed" && (
        <FormDateTimeField
          control={control}
          name="validUntil"
          mode="date"
          label={t("assets.calibration.validUntil")}
        />
      )}
      <CertificateField
        fileId={certificateFileId}
        onChange={(fileId) => setValue("certificateFileId", fileId, { shouldDirty: true })}
      />
      {isOutOfUse && result !== "failed" && (
        <SwitchRow
          isPadded={false}
          title={t("maintenance.assetBack.yes")}
          value={isAssetInUse}
          onChange={(value) => setValue("isAssetInUse", value, { shouldDirty: true })}
        />
      )}
      <FormTextField control={control} name="note" label={t("common.note")} multiline />
    </FormScreen>
  );
}

export function CalibrationScreen({
  route,
}: StaticScreenProps<{ ticketId: string }>): ReactElement {
  const { t } = useTranslation();
  return (
    <TicketEditorGate title={t("assets.calibration.record")} ticketId={route.params.ticketId}>
      {(ticket) =>
        ticket.isCalibration ? <CalibrationForm ticket={ticket} /> : <NotFoundScreen />
      }
    </TicketEditorGate>
  );
}
