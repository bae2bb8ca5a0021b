import { AutofillScreen } from "@/screens/autofill/autofill-screen";
import { DayOffRequestsScreen } from "@/screens/rosters/day-off-requests-screen";
import { MonthReviewScreen } from "@/screens/rosters/month-review-screen";
import { RosterSettingsScreen } from "@/screens/rosters/roster-settings-screen";
import { ShiftTypeFormScreen } from "@/screens/rosters/shift-type-form-screen";
import { StaffRulesScreen } from "@/screens/rosters/staff-rules-screen";
import { StaffingPatternScreen } from "@/screens/rosters/staffing-pattern-screen";
import { TimesheetScreen } from "@/screens/timesheets/timesheet-screen";

export const rosteringRoutes = {
  Autofill: { screen: AutofillScreen, linking: "autofill/:departmentId/:monthStart" },
  MonthReview: { screen: MonthReviewScreen, linking: "rosters/:departmentId/:monthStart" },
  StaffingPattern: { screen: StaffingPatternScreen, linking: "staffing-pattern/:departmentId" },
  ShiftTypeForm: { screen: ShiftTypeFormScreen, linking: "staffing-pattern/:departmentId/type" },
  RosterSettings: { screen: RosterSettingsScreen, linking: "roster-settings/:departmentId" },
  StaffRules: { screen: StaffRulesScreen, linking: "staff-rules/:staffId" },
  DayOffRequests: { screen: DayOffRequestsScreen, linking: "day-off-requests/:monthStart" },
  Timesheet: { screen: TimesheetScreen, linking: "timesheets/:departmentId" },
};
