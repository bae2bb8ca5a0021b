import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { LeaveRequestDetail } from "@/api/generated/api.schemas";
import { AbsenceCard } from "@/components/leave/absence-card";
import { AffectedShiftList } from "@/components/leave/affected-shift-list";
import { StaffLeaveRow } from "@/components/leave/staff-leave-row";
import { Card } from "@/components/ui/card";
import { SectionHeader } from "@/components/ui/section-header";

/** What else falls on the dates of a request: shifts, colleagues' leave and recorded absences. */
export function LeaveImpact({ detail }: { detail: LeaveRequestDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { request, affectedShifts, colleagueRequests, absences } = detail;

  return (
    <>
      <SectionHeader title={t("leave.impact.shifts")} />
      <AffectedShiftList request={request} affectedShifts={affectedShifts} />
      {colleagueRequests.length > 0 && (
        <>
          <SectionHeader title={t("leave.impact.colleagues")} />
          <Card isPadded={false}>
            {colleagueRequests.map((other) => (
              <StaffLeaveRow
                key={other.id}
                request={other}
                onPress={() =>
                  navigation.dispatch(StackActions.push("LeaveRequest", { requestId: other.id }))
                }
              />
            ))}
          </Card>
        </>
      )}
      {absences.length > 0 && <SectionHeader title={t("leave.impact.absences")} />}
      {absences.map((absence) => (
        <AbsenceCard key={absence.id} absence={absence} />
      ))}
    </>
  );
}
