import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/list-row";
import { useFormatters } from "@/hooks/use-formatters";
import { joinDetails } from "@/lib/text";
import { getEmploymentPeriodsQuery } from "@/offline/employment/employment-queries";
import { getProfileQuery } from "@/offline/staff/staff-queries";

/** For the person, their managers and admins. */
export function ProfileEmploymentRows({ staffId }: { staffId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { staffNumber, startDate } = useQuery(getProfileQuery(staffId)).data?.entitlement ?? {};
  const period = useQuery(getEmploymentPeriodsQuery(staffId)).data?.[0];

  return (
    <>
      {period && (
        <ListRow
          icon="badge"
          tone="warning"
          title={joinDetails(
            t(`staff.employment.types.${period.employmentType}`),
            t("staffImport.weeklyHours", { hours: period.weeklyHours }),
          )}
          description={
            joinDetails(
              staffNumber && t("staff.employment.numberValue", { staffNumber }),
              startDate && t("staff.employment.startValue", { date: formatDate(startDate) }),
            ) || t("staff.employment.history")
          }
          onPress={() => navigation.navigate("EmploymentHistory", { staffId })}
        />
      )}
      <ListRow
        icon="clock"
        tone="lime"
        title={t("timesheets.hours.title")}
        description={t("timesheets.hours.hint")}
        onPress={() => navigation.navigate("StaffHours", { staffId })}
      />
    </>
  );
}
