import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { LeaveAffectedShift } from "@/api/generated/api.schemas";
import { CoverRequestChip } from "@/components/cover/cover-status-chip";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { useFindPendingCover } from "@/hooks/cover/use-cover-requests";
import { type LeaveShifts, useLeaveCover } from "@/hooks/cover/use-leave-cover";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { useAction } from "@/hooks/use-action";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

interface AffectedShiftRowProps {
  shift: LeaveAffectedShift;
  staffId: string;
}

/** Opens the shift's cover request, or else its week. */
function AffectedShiftRow({ shift, staffId }: AffectedShiftRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getDepartment } = useDirectory();
  const { formatShift } = useShiftFormatters();
  const findPendingCover = useFindPendingCover();
  const { departmentId, weekId, role, publishedShiftId: shiftId } = shift;
  const cover = shiftId ? findPendingCover({ shiftId, staffId }) : undefined;

  function openShift(): void {
    if (cover) navigation.navigate("CoverRequest", { requestId: cover.id });
    else if (weekId) navigation.navigate("ShiftWeek", { weekId });
  }

  return (
    <ListRow
      icon={role === "leader" ? "star" : "calendar"}
      tone="warning"
      title={formatShift(shift)}
      description={joinDetails(
        getDepartment(departmentId)?.name ?? t("leave.impact.otherDepartment"),
        role === "leader" && t("shifts.roles.leader"),
        !!weekId && !shiftId && t("leave.impact.draft"),
      )}
      chips={cover && <CoverRequestChip request={cover} />}
      onPress={weekId ? openShift : undefined}
    />
  );
}

export function AffectedShiftList({ request, affectedShifts }: LeaveShifts): ReactElement {
  const { t } = useTranslation();
  const { uncoveredCount, openCover } = useLeaveCover({ request, affectedShifts });
  const opening = useAction(openCover);

  if (affectedShifts.length === 0) {
    return <Banner tone="success" icon="checkCircle" message={t("leave.impact.noShifts")} />;
  }
  return (
    <>
      {request.status === "approved" && uncoveredCount > 0 && (
        <Button
          label={t("leave.cover.open", { count: uncoveredCount })}
          icon="swap"
          isLoading={opening.isRunning}
          onPress={opening.runAction}
        />
      )}
      <Card isPadded={false}>
        {affectedShifts.map((shift) => (
          <AffectedShiftRow
            key={`${shift.startAt}/${shift.endAt}`}
            shift={shift}
            staffId={request.staffId}
          />
        ))}
      </Card>
    </>
  );
}
