import type { StaticScreenProps } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { OwnWeek, ShiftChangeKind } from "@/api/generated/api.schemas";
import { OwnShiftCard } from "@/components/shifts/own-shift-card";
import { OwnShiftSheet } from "@/components/shifts/own-shift-sheet";
import { ChangeChip } from "@/components/shifts/shift-chips";
import { Card } from "@/components/ui/card";
import { QueryScreen } from "@/components/ui/query-screen";
import { Screen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { useDescribeOwnShift } from "@/hooks/shifts/use-own-shifts";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { useShiftSheet } from "@/hooks/shifts/use-shift-sheet";
import { getDurationHours, sortByStart } from "@/lib/shifts/periods";
import { joinDetails } from "@/lib/text";
import { getOwnWeekQuery } from "@/offline/shifts/shift-queries";

function OwnWeekShifts({ week }: { week: OwnWeek }): ReactElement {
  const { t } = useTranslation();
  const { formatWeek, formatHours, formatShift } = useShiftFormatters();
  const describeShift = useDescribeOwnShift();
  const shifts = week.shifts.map(describeShift);
  const sheet = useShiftSheet(shifts);
  const deletions = week.changes.filter(({ kind }) => kind === "deleted");

  // Until a revision affects the person, all their shifts are as first published.
  function getChangeKind(id: string): ShiftChangeKind | undefined {
    return week.changes.length === 0
      ? "added"
      : week.changes.find(({ shiftId }) => shiftId === id)?.kind;
  }

  return (
    <>
      <SectionHeader
        title={formatWeek(week.weekStart)}
        detail={joinDetails(
          t("shifts.shiftCount", { count: shifts.length }),
          formatHours(getDurationHours(...shifts)),
        )}
      />
      {sortByStart([...shifts, ...deletions]).map((entry) =>
        "id" in entry ? (
          <OwnShiftCard
            key={entry.id}
            shift={entry}
            changeKind={getChangeKind(entry.id)}
            onPress={() => sheet.openShift(entry.id)}
          />
        ) : (
          <Card
            key={`deleted:${entry.shiftId}`}
            testID="removed-shift-card"
            className="flex-row flex-wrap items-center justify-between gap-2"
          >
            <Text variant="strong" color="content-secondary" className="line-through">
              {formatShift(entry)}
            </Text>
            <ChangeChip kind="deleted" />
          </Card>
        ),
      )}
      {sheet.props && <OwnShiftSheet {...sheet.props} />}
    </>
  );
}

/** Opened from a notification: the user's shifts of one week, with what changed for them. */
export function OwnWeekScreen({ route }: StaticScreenProps<{ weekId: string }>): ReactElement {
  const { t } = useTranslation();
  const query = useQuery({ ...getOwnWeekQuery(route.params.weekId), gcTime: 0 });
  const title = t("shifts.views.mine");
  return (
    <QueryScreen title={title} query={query}>
      {(week) => (
        <Screen title={title}>
          <ScrollContent onRefresh={query.refetch}>
            <OwnWeekShifts week={week} />
          </ScrollContent>
        </Screen>
      )}
    </QueryScreen>
  );
}
