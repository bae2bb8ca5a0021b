import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";

import {
  deleteQualification,
  deleteRestriction,
  saveQualification,
  saveRestriction,
} from "@/api/generated/api";
import {
  type QualificationRead,
  RestrictionKind,
  type RestrictionRead,
} from "@/api/generated/api.schemas";
import { API_LIMITS } from "@/api/generated/limits";
import { QualificationSuggestions } from "@/components/rosters/qualification-suggestions";
import { Button } from "@/components/ui/button";
import { FormDateTimeField, FormSelectField, FormTextField } from "@/components/ui/form-fields";
import { IconButton } from "@/components/ui/icon-button";
import { Sheet, type SheetVisibility } from "@/components/ui/sheet";
import type { Action } from "@/hooks/use-action";
import { useConfirmedAction } from "@/hooks/use-confirmed-action";
import { useFormSubmit } from "@/hooks/use-form-submit";
import { useServerMutation } from "@/hooks/use-server-mutation";
import { useSheetForm } from "@/hooks/use-sheet-form";
import { createTextSchema } from "@/lib/validation";
import { i18n } from "@/locales/i18n";

export interface RuleTarget<Rule> {
  /** A new rule already has its id, so that a repeated save creates only one. */
  rule: Rule;
  isNew: boolean;
}

type RuleSheetProps<Rule> = SheetVisibility & RuleTarget<Rule> & { staffId: string };

const optionalDateSchema = z.string().transform((date) => date || null);
const restrictionSchema = z
  .object({ kind: z.enum(RestrictionKind), startDate: z.string(), endDate: optionalDateSchema })
  .refine(({ startDate, endDate }) => !endDate || endDate >= startDate, {
    path: ["endDate"],
    error: () => i18n.t("rosters.restrictions.endBeforeStart"),
  });
const qualificationSchema = z.object({
  name: createTextSchema(API_LIMITS.QualificationWrite.name),
  expiresOn: optionalDateSchema,
});

function useRuleWrite(onDone: () => void): (sendWrite: () => Promise<unknown>) => Promise<void> {
  const writeRule = useServerMutation(
    (sendWrite: () => Promise<unknown>) => sendWrite(),
    ["shifts"],
  );
  return (sendWrite) => writeRule(sendWrite).then(onDone);
}

function RuleButtons({
  submit,
  onDelete,
}: {
  submit: Action<[]>;
  onDelete: (() => Promise<void>) | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const deletion = useConfirmedAction(async () => onDelete?.(), {
    title: t("rosters.staffRules.deleteTitle"),
    confirmLabel: t("shifts.delete.confirm"),
    isDestructive: true,
  });
  return (
    <View className="flex-row gap-2.5">
      {onDelete && (
        <IconButton
          icon="delete"
          shape="square"
          variant="danger"
          label={t("shifts.delete.action")}
          onPress={deletion.runAction}
        />
      )}
      <Button
        label={t("common.save")}
        className="flex-1"
        isLoading={submit.isRunning}
        onPress={submit.runAction}
      />
    </View>
  );
}

export function RestrictionSheet({
  staffId,
  rule,
  isNew,
  ...visibility
}: RuleSheetProps<RestrictionRead>): ReactElement {
  const { t } = useTranslation();
  const writeRule = useRuleWrite(visibility.onClose);
  const form = useSheetForm(visibility.isOpen, {
    resolver: zodResolver(restrictionSchema),
    defaultValues: { kind: rule.kind, startDate: rule.startDate, endDate: rule.endDate ?? "" },
  });
  const submit = useFormSubmit(form, (values) =>
    writeRule(() => saveRestriction(staffId, rule.id, values)),
  );

  return (
    <Sheet
      {...visibility}
      title={t("shifts.conflicts.restriction")}
      subtitle={t("rosters.restrictions.hint")}
    >
      <FormSelectField
        control={form.control}
        name="kind"
        label={t("rosters.restrictions.kind")}
        options={Object.values(RestrictionKind).map((value) => ({
          value,
          label: t(`rosters.restrictions.kinds.${value}`),
        }))}
      />
      <FormDateTimeField
        control={form.control}
        name="startDate"
        mode="date"
        label={t("leave.startDate")}
      />
      <FormDateTimeField
        control={form.control}
        name="endDate"
        mode="date"
        label={t("leave.endDate")}
        placeholder={t("rosters.noEnd")}
        onClear={() => form.setValue("endDate", "")}
      />
      <RuleButtons
        submit={submit}
        onDelete={isNew ? undefined : () => writeRule(() => deleteRestriction(staffId, rule.id))}
      />
    </Sheet>
  );
}

export function QualificationSheet({
  staffId,
  rule,
  isNew,
  ...visibility
}: RuleSheetProps<QualificationRead>): ReactElement {
  const { t } = useTranslation();
  const writeRule = useRuleWrite(visibility.onClose);
  const form = useSheetForm(visibility.isOpen, {
    resolver: zodResolver(qualificationSchema),
    defaultValues: { name: rule.name, expiresOn: rule.expiresOn ?? "" },
  });
  const submit = useFormSubmit(form, (values) =>
    writeRule(() => saveQualification(staffId, rule.id, values)),
  );

  return (
    <Sheet {...visibility} title={t("rosters.qualifications.name")}>
      <FormTextField
        control={form.control}
        name="name"
        label={t("rosters.name")}
        placeholder={t("rosters.qualifications.placeholder")}
      />
      {isNew && (
        <QualificationSuggestions
          excludedNames={[]}
          onChoose={(name) => form.setValue("name", name, { shouldValidate: true })}
        />
      )}
      <FormDateTimeField
        control={form.control}
        name="expiresOn"
        mode="date"
        label={t("rosters.qualifications.expiresOn")}
        placeholder={t("rosters.noEnd")}
        hint={t("rosters.qualifications.reminderHint")}
        onClear={() => form.setValue("expiresOn", "")}
      />
      <RuleButtons
        submit={submit}
        onDelete={isNew ? undefined : () => writeRule(() => deleteQualification(staffId, rule.id))}
      />
    </Sheet>
  );
}
