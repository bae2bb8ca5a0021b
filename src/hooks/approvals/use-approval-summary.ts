import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { PendingApproval } from "@/api/generated/api.schemas";
import { useLeaveFormatters } from "@/hooks/leave/use-leave-formatters";
import { useShiftFormatters } from "@/hooks/shifts/use-shift-formatters";
import { useStaffName } from "@/hooks/use-staff-name";
import { joinDetails } from "@/lib/text";
import { useDirectory } from "@/providers/directory-provider";

interface ApprovalSummary {
  title: string;
  description: string;
  requesterId: string | null;
  /** Opens the screen on which the item is decided. */
  openDetail: () => void;
}

export function useApprovalSummary(approval: PendingApproval): ApprovalSummary {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getDepartment } = useDirectory();
  const { formatTimeRange, formatWeek, formatMonth } = useShiftFormatters();
  const { formatPeriod, formatTypeAndDays } = useLeaveFormatters();
  const getStaffName = useStaffName();

  switch (approval.kind) {
    case "leave_request": {
      const request = approval.leaveRequest;
      return {
        title: getStaffName(request.staffId),
        description: joinDetails(formatPeriod(request), formatTypeAndDays(request)),
        requesterId: request.staffId,
        openDetail: () => navigation.navigate("LeaveRequest", { requestId: approval.id }),
      };
    }
    case "shift_week": {
      const { departmentId, weekStart, monthStart, assignmentCount, totalHeadcount, submittedBy } =
        approval.shiftWeek;
      return {
        title: getDepartment(departmentId)?.name ?? t("common.department"),
        description: joinDetails(
          monthStart ? formatMonth(monthStart) : formatWeek(weekStart),
          t("approvals.filled", { assignmentCount, totalHeadcount }),
        ),
        requesterId: submittedBy,
        openDetail: () =>
          monthStart
            ? navigation.navigate("MonthReview", { departmentId, monthStart })
            : navigation.navigate("ShiftWeek", { weekId: approval.id }),
      };
    }
    case "cover_request": {
      const { staffId, startAt, endAt, location } = approval.coverRequest;
      return {
        title: getStaffName(staffId),
        description: joinDetails(formatTimeRange({ startAt, endAt }), location),
        requesterId: staffId,
        openDetail: () => navigation.navigate("CoverRequest", { requestId: approval.id }),
      };
    }
    case "privacy_request": {
      const { staffId, kind } = approval.privacyRequest;
      return {
        title: getStaffName(staffId),
        description: t(`approvals.privacyKinds.${kind}`),
        requesterId: staffId,
        openDetail: () => navigation.navigate("PrivacyRequests"),
      };
    }
  }
}
