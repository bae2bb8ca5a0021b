import { OwnWeekScreen } from "@/screens/shifts/own-week-screen";
import { EditShiftScreen, NewShiftScreen } from "@/screens/shifts/shift-form-screen";
import { ShiftWeekScreen } from "@/screens/shifts/shift-week-screen";
import { ShiftsScreen } from "@/screens/shifts/shifts-screen";

export const shiftTab = { Shifts: { screen: ShiftsScreen, linking: "shifts" } };

export const shiftRoutes = {
  NewShift: { screen: NewShiftScreen, linking: "shifts/:departmentId/:weekStart/new" },
  EditShift: { screen: EditShiftScreen, linking: "shifts/:departmentId/:weekStart/:shiftId/edit" },
  OwnWeek: { screen: OwnWeekScreen, linking: "my-shifts/:weekId" },
  ShiftWeek: { screen: ShiftWeekScreen, linking: "shift-weeks/:weekId" },
};
