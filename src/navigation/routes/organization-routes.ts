import { DepartmentFormScreen } from "@/screens/organization/department-form-screen";
import { DepartmentListScreen } from "@/screens/organization/department-list-screen";
import { DepartmentScreen } from "@/screens/organization/department-screen";
import { FacilitySettingsScreen } from "@/screens/organization/facility-settings-screen";
import { InviteStaffScreen } from "@/screens/organization/invite-staff-screen";
import { TeamFormScreen } from "@/screens/organization/team-form-screen";

export const organizationRoutes = {
  Departments: { screen: DepartmentListScreen, linking: "departments" },
  DepartmentForm: { screen: DepartmentFormScreen, linking: "departments/form" },
  Department: { screen: DepartmentScreen, linking: "departments/:departmentId" },
  TeamForm: { screen: TeamFormScreen, linking: "departments/:departmentId/team" },
  InviteStaff: { screen: InviteStaffScreen, linking: "invite" },
  FacilitySettings: { screen: FacilitySettingsScreen, linking: "settings/facility" },
};
