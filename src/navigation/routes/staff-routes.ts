import { EmploymentHistoryScreen } from "@/screens/employment/employment-history-screen";
import { EmploymentRulesScreen } from "@/screens/employment/employment-rules-screen";
import { EditStaffScreen } from "@/screens/staff/edit-staff-screen";
import { StaffDeactivationScreen } from "@/screens/staff/staff-deactivation-screen";
import { StaffDirectoryScreen } from "@/screens/staff/staff-directory-screen";
import { StaffProfileScreen } from "@/screens/staff/staff-profile-screen";
import { StaffRolesScreen } from "@/screens/staff/staff-roles-screen";
import { StaffImportScreen } from "@/screens/staff-import/staff-import-screen";
import { StaffHoursScreen } from "@/screens/timesheets/staff-hours-screen";

export const staffRoutes = {
  StaffDirectory: { screen: StaffDirectoryScreen, linking: "staff" },
  StaffImport: { screen: StaffImportScreen, linking: "staff/import" },
  StaffProfile: { screen: StaffProfileScreen, linking: "staff/:staffId" },
  EditStaff: { screen: EditStaffScreen, linking: "staff/:staffId/edit" },
  EmploymentRules: { screen: EmploymentRulesScreen, linking: "employment-rules" },
  EmploymentHistory: { screen: EmploymentHistoryScreen, linking: "staff/:staffId/employment" },
  StaffHours: { screen: StaffHoursScreen, linking: "staff/:staffId/hours" },
  StaffRoles: { screen: StaffRolesScreen, linking: "staff/:staffId/roles" },
  StaffDeactivation: { screen: StaffDeactivationScreen, linking: "staff/:staffId/deactivation" },
};
