import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ReviewFooter } from "@/components/shifts/review-footer";
import { WeekChanges } from "@/components/shifts/week-changes";
import { ReturnNoteBanner } from "@/components/shifts/week-notices";
import { WeekOverview } from "@/components/shifts/week-overview";
import { WeekSummaryCard } from "@/components/shifts/week-summary-card";
import { QueryScreen } from "@/components/ui/query-screen";
import { Screen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { useShiftWeek, useShiftWeekKey } from "@/hooks/shifts/use-shift-week";
import { useWeekMutations } from "@/hooks/shifts/use-week-mutations";
import type { ShiftWeek, ShiftWeekKey } from "@/lib/shifts/pending-shift-edits";
import { isRevision } from "@/lib/shifts/week-rules";

function WeekReviewFooter({ week }: { week: ShiftWeek }): ReactElement {
  const { approveWeek, returnWeek } = useWeekMutations(week);
  return (
    <ReviewFooter
      weeks={[week]}
      plannerParams={{ view: "week", departmentId: week.departmentId, weekStart: week.weekStart }}
      onApprove={(warnings) => approveWeek(week.version, warnings)}
      onReturn={(note) => returnWeek(week.version, note)}
    />
  );
}

function WeekReview({ weekKey }: { weekKey: ShiftWeekKey }): ReactElement {
  const { t } = useTranslation();
  const query = useShiftWeek(weekKey);
  return (
    <QueryScreen title={t("shifts.review.title")} query={query}>
      {(week) => (
        <Screen title={t("shifts.review.title")}>
          <ScrollContent onRefresh={query.refetch}>
            <WeekSummaryCard week={week} />
            <ReturnNoteBanner week={week} />
            {isRevision(week) && <WeekChanges weeks={[week]} />}
            <WeekOverview week={week} />
          </ScrollContent>
          <WeekReviewFooter key={week.id} week={week} />
        </Screen>
      )}
    </QueryScreen>
  );
}

export function ShiftWeekScreen({ route }: StaticScreenProps<{ weekId: string }>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t("shifts.review.title")} query={useShiftWeekKey(route.params.weekId)}>
      {(weekKey) => <WeekReview weekKey={weekKey} />}
    </QueryScreen>
  );
}
