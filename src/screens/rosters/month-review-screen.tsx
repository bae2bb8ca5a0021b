import type { StaticScreenProps } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { approveMonth, returnMonth } from "@/api/generated/api";
import { MonthWarnings } from "@/components/rosters/month-warnings";
import { RosterBoard } from "@/components/rosters/roster-board";
import { ReviewFooter } from "@/components/shifts/review-footer";
import { WeekStatusChip } from "@/components/shifts/shift-chips";
import { WeekChanges } from "@/components/shifts/week-changes";
import { ReturnNoteBanner } from "@/components/shifts/week-notices";
import { QueryScreen } from "@/components/ui/query-screen";
import { Screen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";
import { MAX_FIXED_FONT_SCALE } from "@/constants/theme";
import { useRosterKey, useRosterMonth } from "@/hooks/rosters/use-roster-month";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { useWeeksWrite } from "@/hooks/shifts/use-weeks-write";
import { useNow } from "@/hooks/use-now";
import { useStaffName } from "@/hooks/use-staff-name";
import { getMonthStatus, type RosterMonth, type RosterParams } from "@/lib/rosters/month";
import { listMonthWarnings } from "@/lib/rosters/warnings";
import {
  canDecideWeek,
  countFilledSlots,
  isRevision,
  listWeekVersions,
} from "@/lib/shifts/week-rules";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

type ReviewView = "grid" | "warnings" | "changes";

function MonthSummary({ month }: { month: RosterMonth }): ReactElement {
  const { t } = useTranslation();
  const { getDepartment } = useDirectory();
  const getStaffName = useStaffName();
  const status = getMonthStatus(month);
  const submittedWeek = month.weeks.find((week) => week.status === "submitted");
  const returnedWeek = month.weeks.find(({ note }) => note);

  return (
    <>
      <View className="-mt-1 flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="strong" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
            {getDepartment(month.departmentId)?.name}
          </Text>
          <Text
            variant="caption"
            color="content-secondary"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {joinDetails(
              t("shifts.filled", countFilledSlots(month.shifts)),
              submittedWeek && getStaffName(submittedWeek.submittedBy),
            )}
          </Text>
        </View>
        {status && <WeekStatusChip status={status} />}
      </View>
      {returnedWeek && <ReturnNoteBanner week={returnedWeek} />}
    </>
  );
}

function MonthReview({
  month,
  onRefresh,
}: {
  month: RosterMonth;
  onRefresh: () => Promise<unknown>;
}): ReactElement {
  const { t } = useTranslation();
  const { currentStaff, facility } = useDirectory();
  const { formatMonth } = useShiftFormatters();
  const now = useNow();
  const [chosenView, setView] = useState<ReviewView>("grid");
  const { departmentId, monthStart } = month;
  const decidedWeeks = month.weeks.filter((week) => canDecideWeek(week, currentStaff.id));
  const weeks = listWeekVersions(decidedWeeks);
  const writeWeeks = useWeeksWrite(decidedWeeks);
  const warnings = listMonthWarnings(month, facility.timeZone, now);
  const revisedWeeks = month.weeks.filter(isRevision);
  const totals = {
    grid: 0,
    warnings: warnings.length,
    changes: revisedWeeks.flatMap(({ changes }) => changes).length,
  };
  const views: ReviewView[] =
    revisedWeeks.length > 0 ? ["grid", "warnings", "changes"] : ["grid", "warnings"];
  const view = views.includes(chosenView) ? chosenView : "grid";

  return (
    <Screen
      title={formatMonth(monthStart)}
      toolbar={
        <>
          <MonthSummary month={month} />
          <SegmentedControl
            options={views.map((value) => ({
              value,
              label: t(`rosters.review.views.${value}`, { total: totals[value] }),
            }))}
            value={view}
            onChange={setView}
          />
        </>
      }
    >
      <View className="flex-1 pb-2">
        {view === "grid" && <RosterBoard month={month} />}
        {view === "warnings" && <MonthWarnings warnings={warnings} onRefresh={onRefresh} />}
        {view === "changes" && (
          <ScrollContent onRefresh={onRefresh}>
            <WeekChanges weeks={revisedWeeks} />
          </ScrollContent>
        )}
      </View>
      <ReviewFooter
        weeks={month.weeks.filter((week) => week.shifts.length > 0 || week.publishedAt)}
        plannerParams={{ view: "month", departmentId, monthStart }}
        onApprove={(confirmedWarnings) =>
          writeWeeks(() => approveMonth({ weeks, confirmedWarnings }))
        }
        onReturn={(note) => writeWeeks(() => returnMonth({ weeks, note }))}
      />
    </Screen>
  );
}

export function MonthReviewScreen({ route }: StaticScreenProps<RosterParams>): ReactElement {
  const { t } = useTranslation();
  const query = useRosterMonth(useRosterKey(route.params), { isRefetchedFirst: true });
  return (
    <QueryScreen title={t("shifts.review.title")} query={query}>
      {(month) => (
        <MonthReview
          key={month.departmentId + month.monthStart}
          month={month}
          onRefresh={query.refetch}
        />
      )}
    </QueryScreen>
  );
}
