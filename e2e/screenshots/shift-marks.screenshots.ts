import { test } from "./fixtures";
import { buildOneDayPeriod, createApprovedLeave } from "../support/leave";
import { createWeek, getUpcomingWeekStart, getWeekPath, publishWeek } from "../support/shifts";

test("unavailable staff on a published week", async ({ hospital, openPhone, captureScreen, t }) => {
  const { admin, manager, nurse, colleague } = hospital;
  const weekStart = getUpcomingWeekStart(2);
  const shifts = [
    { leader: nurse },
    { start: "16:00", end: "00:00", leader: colleague },
    { start: "00:00", end: "08:00", leader: manager },
  ];
  const week = await publishWeek(hospital, await createWeek(hospital, shifts, { weekStart }));
  await createApprovedLeave(hospital, buildOneDayPeriod(weekStart));
  await admin.callApi("POST", `/staff/${colleague.id}/deactivate`);

  const phone = await openPhone(manager, getWeekPath(week));
  await phone.pressRow(t("shifts.grid.deactivated", { count: 1 }));
  await captureScreen(phone, "shifts/deactivated-member");
  const nursePhone = await openPhone(nurse, "/shifts");
  await nursePhone.getText(t("shifts.conflicts.leave")).waitFor();
  await captureScreen(nursePhone, "shifts/own-on-leave");
});
