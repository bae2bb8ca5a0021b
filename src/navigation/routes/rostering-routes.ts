import { AutofillScreen } from "@/screens/autofill/autofill-screen";
import { CoverRequestListScreen } from "@/screens/cover/cover-request-list-screen";
import { CoverRequestScreen } from "@/screens/cover/cover-request-screen";
import { TimesheetScreen } from "@/screens/timesheets/timesheet-screen";

export const rosteringRoutes = {
  Autofill: { screen: AutofillScreen, linking: "autofill/:departmentId/:weekStart" },
  CoverRequests: { screen: CoverRequestListScreen, linking: "cover" },
  CoverRequest: { screen: CoverRequestScreen, linking: "cover/:requestId" },
  Timesheet: { screen: TimesheetScreen, linking: "timesheets/:departmentId" },
};
