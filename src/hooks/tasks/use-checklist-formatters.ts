import { useTranslation } from "react-i18next";

import type { ChecklistItem } from "@/api/generated/api.schemas";
import { useFormatters } from "@/hooks/use-formatters";
import type { AnswerValue } from "@/lib/tasks/checklist";

const FRACTION_DIGITS = 3;

interface ChecklistFormatters {
  formatAnswer: (item: ChecklistItem, value: AnswerValue) => string;
  /** "2 – 8 °C" or "≥ 100 bar"; undefined for an item without a range. */
  formatRange: (item: ChecklistItem) => string | undefined;
}

export function useChecklistFormatters(): ChecklistFormatters {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const formatReading = (value: number, unit = ""): string =>
    `${formatNumber(value, FRACTION_DIGITS)} ${unit}`.trim();

  return {
    formatAnswer({ kind, unit }, value) {
      if (typeof value === "number") return formatReading(value, unit);
      if (typeof value === "string") return value;
      if (kind === "tick") return t(value ? "checks.yes" : "checks.no");
      return t(value ? "checks.pass" : "checks.fail");
    },
    formatRange({ kind, minimum, maximum, unit }) {
      if (kind !== "number") return undefined;
      if (minimum === null)
        return maximum === null ? undefined : `≤ ${formatReading(maximum, unit)}`;
      if (maximum === null) return `≥ ${formatReading(minimum, unit)}`;
      return `${formatReading(minimum)} – ${formatReading(maximum, unit)}`;
    },
  };
}
