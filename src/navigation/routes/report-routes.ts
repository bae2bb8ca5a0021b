import { ReportsScreen } from "@/screens/reports/reports-screen";

export const reportRoutes = { Reports: { screen: ReportsScreen, linking: "reports" } };
