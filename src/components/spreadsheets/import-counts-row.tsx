import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FigureRow } from "@/components/ui/figure-row";
import { IMPORT_OUTCOME_STYLES } from "@/constants/staff";

const OUTCOMES = ["created", "updated", "flagged", "rejected", "unchanged"] as const;

type ImportCounts = Partial<Record<`${(typeof OUTCOMES)[number]}Count`, number>>;

export function ImportCountsRow({ counts }: { counts: ImportCounts }): ReactElement {
  const { t } = useTranslation();
  return (
    <FigureRow
      figures={OUTCOMES.filter((outcome) => outcome === "created" || counts[`${outcome}Count`]).map(
        (outcome) => {
          const value = counts[`${outcome}Count`] ?? 0;
          const color = value === 0 ? "content-secondary" : IMPORT_OUTCOME_STYLES[outcome].tone;
          return { label: t(`staffImport.outcomes.${outcome}`), value, color };
        },
      )}
    />
  );
}
