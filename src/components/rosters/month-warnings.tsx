import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CoverageChips } from "@/components/rosters/day-sheet";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { List } from "@/components/ui/list";
import { ListRow } from "@/components/ui/list-row";
import { PersonRow } from "@/components/ui/person-row";
import { useCellDescription } from "@/hooks/rosters/use-cell-description";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import type { MonthWarning } from "@/lib/rosters/warnings";

interface MonthWarningsProps {
  warnings: MonthWarning[];
  onRefresh: () => Promise<unknown>;
}

export function MonthWarnings({ warnings, onRefresh }: MonthWarningsProps): ReactElement {
  const { t } = useTranslation();
  const { formatShift } = useShiftFormatters();
  const { describeConflict } = useCellDescription();

  return (
    <List
      query={{ data: warnings, error: undefined, refetch: onRefresh }}
      estimatedItemSize={76}
      gap={8}
      renderItem={(warning) => (
        <Card testID="month-warning" isPadded={false}>
          {"conflict" in warning ? (
            <PersonRow
              staffId={warning.conflict.staffId}
              description={`${formatShift(warning.shift)}\n${describeConflict(warning.conflict)}`}
            />
          ) : (
            <ListRow
              icon="assignPerson"
              tone="warning"
              title={formatShift(warning.shift)}
              chips={<CoverageChips {...warning} />}
            />
          )}
        </Card>
      )}
      emptyState={
        <EmptyState icon="checkCircle" tone="success" title={t("rosters.review.noWarnings")} />
      }
    />
  );
}
