import { DepartmentFormScreen } from "@/screens/directory/department-form-screen";
import { DepartmentListScreen } from "@/screens/directory/department-list-screen";
import { DepartmentScreen } from "@/screens/directory/department-screen";
import { FacilitySettingsScreen } from "@/screens/directory/facility-settings-screen";
import { InviteStaffScreen } from "@/screens/directory/invite-staff-screen";
import { TeamFormScreen } from "@/screens/directory/team-form-screen";

export const directoryRoutes = {
  Departments: { screen: DepartmentListScreen, linking: "departments" },
  DepartmentForm: { screen: DepartmentFormScreen, linking: "departments/form" },
  Department: { screen: DepartmentScreen, linking: "departments/:departmentId" },
  TeamForm: { screen: TeamFormScreen, linking: "departments/:departmentId/team" },
  InviteStaff: { screen: InviteStaffScreen, linking: "invite" },
  FacilitySettings: { screen: FacilitySettingsScreen, linking: "settings/facility" },
};
