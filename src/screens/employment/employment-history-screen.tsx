import type { StaticScreenProps } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { EmploymentPeriodRead } from "@/api/generated/api.schemas";
import { StaffRecordsScreen } from "@/components/staff/staff-records-screen";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { ListRow } from "@/components/ui/list-row";
import { QueryState } from "@/components/ui/query-state";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/use-formatters";
import { addLocalDays } from "@/lib/dates/local-date";
import { joinDetails } from "@/lib/text";
import { getEmploymentPeriodsQuery } from "@/offline/employment/employment-queries";
import { useDirectory } from "@/providers/directory-provider";

interface PeriodRowProps {
  period: EmploymentPeriodRead;
  nextPeriod: EmploymentPeriodRead | undefined;
}

function PeriodRow({ period, nextPeriod }: PeriodRowProps): ReactElement {
  const { t } = useTranslation();
  const { getDepartment } = useDirectory();
  const { formatDate, formatDateRangeWithYear } = useFormatters();

  return (
    <ListRow
      icon={period.isActive ? "building" : "personOff"}
      tone={nextPeriod ? "neutral" : "info"}
      title={
        nextPeriod
          ? formatDateRangeWithYear(period.validFrom, addLocalDays(nextPeriod.validFrom, -1))
          : t("staff.employment.since", { date: formatDate(period.validFrom) })
      }
      description={joinDetails(
        getDepartment(period.departmentId)?.name ?? t("directory.noDepartment"),
        period.title,
        t(`staff.employment.types.${period.employmentType}`),
        t("staffImport.weeklyHours", { hours: period.weeklyHours }),
      )}
      chips={!period.isActive && <Chip label={t("staff.statuses.deactivated")} tone="danger" />}
    />
  );
}

export function EmploymentHistoryScreen({
  route,
}: StaticScreenProps<{ staffId: string }>): ReactElement {
  const { t } = useTranslation();
  const { staffId } = route.params;
  const query = useQuery(getEmploymentPeriodsQuery(staffId));

  return (
    <StaffRecordsScreen title={t("staff.employment.history")} staffId={staffId}>
      <ScrollContent onRefresh={query.refetch}>
        <QueryState query={query}>
          {(periods) => (
            <Card isPadded={false}>
              {periods.map((period, index) => (
                <PeriodRow key={period.validFrom} period={period} nextPeriod={periods[index - 1]} />
              ))}
            </Card>
          )}
        </QueryState>
        <Text variant="caption" color="content-secondary">
          {t("staff.employment.historyHint")}
        </Text>
      </ScrollContent>
    </StaffRecordsScreen>
  );
}
