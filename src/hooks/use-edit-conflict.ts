import { useState } from "react";
import { useTranslation } from "react-i18next";

import { isEqualValue } from "@/lib/collections";
import { listConflictingFields } from "@/lib/field-conflicts";
import { useConfirmation } from "@/providers/sheet-provider";

const MAX_QUOTED_LENGTH = 300;

/** Names a field of the API, and writes one of its values for the user. */
export interface FieldTexts {
  getLabel: (field: string) => string;
  formatValue: (field: string, value: unknown) => string;
}

interface EditConflict<Values> {
  /** The values when the form opened. */
  initialValues: Values;
  /** The record's version when the form opened, for the outbox item. */
  seenVersion: number;
  /** For a Banner, once the record has changed under the open form. */
  warning: string | undefined;
  /** Asks before `edited` replaces a value that changed under the open form. */
  confirmOverwrite: (edited: Values) => Promise<boolean>;
}

/** `currentValues` are the live record's, in the shape that the form submits. */
export function useEditConflict<Values extends object>(
  currentValues: Values,
  version: number,
  { getLabel, formatValue }: FieldTexts,
): EditConflict<Values> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const [{ initialValues, seenVersion }] = useState({
    initialValues: currentValues,
    seenVersion: version,
  });
  const [isSaving, setIsSaving] = useState(false);
  const changedFields = (Object.keys(currentValues) as (keyof Values & string)[]).filter(
    (field) => !isEqualValue(currentValues[field], initialValues[field]),
  );

  function quoteCurrentValue(field: keyof Values & string): string {
    const text = formatValue(field, currentValues[field]);
    const ellipsis = text.length > MAX_QUOTED_LENGTH ? "…" : "";
    return `${getLabel(field)}: ${text.slice(0, MAX_QUOTED_LENGTH)}${ellipsis}`;
  }

  async function confirmOverwrite(edited: Values): Promise<boolean> {
    const fields = listConflictingFields(initialValues, edited, currentValues);
    const isConfirmed =
      fields.length === 0 ||
      (await requestConfirmation({
        title: t("history.conflictTitle"),
        message: [t("history.conflictMessage"), ...fields.map(quoteCurrentValue)].join("\n\n"),
        confirmLabel: t("history.conflictConfirm"),
        cancelLabel: t("common.discard.cancel"),
      }));
    // From here on `currentValues` include the user's own pending edit.
    setIsSaving(isConfirmed);
    return isConfirmed;
  }

  const hasWarning = changedFields.length > 0 && !isSaving;
  const fields = changedFields.map(getLabel).join(", ");
  return {
    initialValues,
    seenVersion,
    warning: hasWarning ? t("history.changedMeanwhile", { fields }) : undefined,
    confirmOverwrite,
  };
}
