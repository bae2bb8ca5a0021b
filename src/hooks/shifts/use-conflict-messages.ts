import { useTranslation } from "react-i18next";

import { convertToAppError, translateError } from "@/api/errors";
import type { ShiftWarning } from "@/api/generated/api.schemas";
import { describeOverlapError, describeWarnings } from "@/lib/shifts/describe-conflicts";
import { useDirectory } from "@/providers/directory-provider";
import { useConfirmation } from "@/providers/sheet-provider";
import { useSettingsStore } from "@/stores/settings-store";

interface ConflictMessages {
  /** Resolves with whether the user accepts the warnings. */
  confirmWarnings: (warnings: ShiftWarning[]) => Promise<boolean>;
  /** Translates any error, and names the people and times of an overlap. */
  describeError: (cause: unknown) => string;
}

export function useConflictMessages(): ConflictMessages {
  const { t } = useTranslation();
  const directory = useDirectory();
  const language = useSettingsStore((state) => state.language);
  const requestConfirmation = useConfirmation();

  return {
    confirmWarnings: async (warnings) =>
      warnings.length === 0 ||
      requestConfirmation({
        title: t("shifts.warnings.title"),
        message: describeWarnings(warnings, directory),
        confirmLabel: t("shifts.warnings.confirm"),
      }),
    describeError(cause) {
      const error = convertToAppError(cause);
      return describeOverlapError(error, directory, language) ?? translateError(error);
    },
  };
}
