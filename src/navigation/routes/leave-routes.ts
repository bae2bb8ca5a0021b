import { ApprovalsScreen } from "@/screens/approvals/approvals-screen";
import {
  EditEvaluationScreen,
  NewEvaluationScreen,
} from "@/screens/evaluations/evaluation-form-screen";
import { StaffEvaluationsScreen } from "@/screens/evaluations/staff-evaluations-screen";
import { EditAbsenceScreen, NewAbsenceScreen } from "@/screens/leave/absence-form-screen";
import { LeaveAdjustmentScreen } from "@/screens/leave/leave-adjustment-screen";
import { LeaveLedgerScreen } from "@/screens/leave/leave-ledger-screen";
import { LeaveRequestScreen } from "@/screens/leave/leave-request-screen";
import { LeaveScreen } from "@/screens/leave/leave-screen";
import { NewLeaveRequestScreen } from "@/screens/leave/new-leave-request-screen";
import { NewSickLeaveScreen } from "@/screens/leave/new-sick-leave-screen";
import { StaffAbsencesScreen } from "@/screens/leave/staff-absences-screen";
import { StaffLeaveScreen } from "@/screens/leave/staff-leave-screen";

export const leaveRoutes = {
  Approvals: { screen: ApprovalsScreen, linking: "approvals" },
  Leave: { screen: LeaveScreen, linking: "leave" },
  NewLeaveRequest: { screen: NewLeaveRequestScreen, linking: "leave/new" },
  NewSickLeave: { screen: NewSickLeaveScreen, linking: "leave/sick" },
  LeaveRequest: { screen: LeaveRequestScreen, linking: "leave/:requestId" },
  StaffLeave: { screen: StaffLeaveScreen, linking: "staff/:staffId/leave" },
  LeaveLedger: { screen: LeaveLedgerScreen, linking: "staff/:staffId/leave/ledger" },
  NewLeaveAdjustment: { screen: LeaveAdjustmentScreen, linking: "staff/:staffId/leave/adjust" },
  NewAbsence: { screen: NewAbsenceScreen, linking: "absences/new" },
  StaffAbsences: { screen: StaffAbsencesScreen, linking: "staff/:staffId/absences" },
  EditAbsence: { screen: EditAbsenceScreen, linking: "staff/:staffId/absences/:absenceId" },
  StaffEvaluations: { screen: StaffEvaluationsScreen, linking: "staff/:staffId/evaluations" },
  NewEvaluation: { screen: NewEvaluationScreen, linking: "staff/:staffId/evaluations/new" },
  EditEvaluation: { screen: EditEvaluationScreen, linking: "evaluations/:evaluationId/edit" },
};
