import { EditTicketScreen } from "@/screens/maintenance/edit-ticket-screen";
import { FaultReportScreen } from "@/screens/maintenance/fault-report-screen";
import { MaintenanceScreen } from "@/screens/maintenance/maintenance-screen";
import { MaterialFormScreen } from "@/screens/maintenance/material-form-screen";
import { TicketDetailScreen } from "@/screens/maintenance/ticket-detail-screen";
import { PlanDetailScreen } from "@/screens/plans/plan-detail-screen";
import { EditPlanScreen, NewPlanScreen } from "@/screens/plans/plan-form-screen";
import { PlanListScreen } from "@/screens/plans/plan-list-screen";

export const maintenanceTab = {
  Maintenance: { screen: MaintenanceScreen, linking: "maintenance" },
};

export const maintenanceRoutes = {
  FaultReport: { screen: FaultReportScreen, linking: "tickets/new" },
  TicketDetail: { screen: TicketDetailScreen, linking: "tickets/:ticketId" },
  EditTicket: { screen: EditTicketScreen, linking: "tickets/:ticketId/edit" },
  MaterialForm: { screen: MaterialFormScreen, linking: "tickets/:ticketId/material" },
  Plans: { screen: PlanListScreen, linking: "plans" },
  NewPlan: { screen: NewPlanScreen, linking: "plans/new" },
  PlanDetail: { screen: PlanDetailScreen, linking: "plans/:planId" },
  EditPlan: { screen: EditPlanScreen, linking: "plans/:planId/edit" },
};
