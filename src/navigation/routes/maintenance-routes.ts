import { AssetDetailScreen } from "@/screens/assets/asset-detail-screen";
import { EditAssetScreen, NewAssetScreen } from "@/screens/assets/asset-form-screen";
import { AssetImportScreen } from "@/screens/assets/asset-import-screen";
import { AssetLabelsScreen } from "@/screens/assets/asset-labels-screen";
import { DueCalibrationsScreen } from "@/screens/assets/due-calibrations-screen";
import { LinkTicketsScreen } from "@/screens/assets/link-tickets-screen";
import { ScanAssetScreen } from "@/screens/assets/scan-asset-screen";
import { CalibrationScreen } from "@/screens/maintenance/calibration-screen";
import { EditTicketScreen } from "@/screens/maintenance/edit-ticket-screen";
import { FaultReportScreen } from "@/screens/maintenance/fault-report-screen";
import { MaintenanceReportScreen } from "@/screens/maintenance/maintenance-report-screen";
import { MaintenanceScreen } from "@/screens/maintenance/maintenance-screen";
import { MaterialFormScreen } from "@/screens/maintenance/material-form-screen";
import { TicketDetailScreen } from "@/screens/maintenance/ticket-detail-screen";
import { TicketTargetsScreen } from "@/screens/maintenance/ticket-targets-screen";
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
  Calibration: { screen: CalibrationScreen, linking: "tickets/:ticketId/calibration" },
  TicketTargets: { screen: TicketTargetsScreen, linking: "ticket-targets" },
  MaintenanceReport: { screen: MaintenanceReportScreen, linking: "maintenance-report" },
  ScanAsset: { screen: ScanAssetScreen, linking: "assets/scan" },
  NewAsset: { screen: NewAssetScreen, linking: "assets/new" },
  AssetImport: { screen: AssetImportScreen, linking: "assets/import" },
  AssetLabels: { screen: AssetLabelsScreen, linking: "assets/labels" },
  AssetDetail: { screen: AssetDetailScreen, linking: "assets/:assetId" },
  EditAsset: { screen: EditAssetScreen, linking: "assets/:assetId/edit" },
  LinkTickets: { screen: LinkTicketsScreen, linking: "assets/:assetId/tickets" },
  DueCalibrations: { screen: DueCalibrationsScreen, linking: "calibrations" },
  Plans: { screen: PlanListScreen, linking: "plans" },
  NewPlan: { screen: NewPlanScreen, linking: "plans/new" },
  PlanDetail: { screen: PlanDetailScreen, linking: "plans/:planId" },
  EditPlan: { screen: EditPlanScreen, linking: "plans/:planId/edit" },
};
