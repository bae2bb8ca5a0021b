import { execFileSync } from "node:child_process";

import { addLocalDays, addLocalMonths, getMonthStart, getWeekStart } from "@/lib/dates/local-date";
import { getLocalDate } from "@/lib/dates/time-zone";
import { getDefaultMonthStart } from "@/lib/timesheets/timesheet-month";

import { TIME_ZONE, TODAY } from "./support/dates";
import { readSharedFile } from "./support/files";
import { expect, test } from "./support/fixtures";
import { createWeek, publishWeek } from "./support/shifts";

const PRINT_ROWS_SCRIPT = `
import io, json, sys, openpyxl
print(json.dumps(list(openpyxl.load_workbook(io.BytesIO(sys.stdin.buffer.read())).active.values)))`;

function readWorkbookRows(input: Buffer): unknown[][] {
  const options = { cwd: "server", input, encoding: "utf8" } as const;
  return JSON.parse(execFileSync(".venv/bin/python", ["-c", PRINT_ROWS_SCRIPT], options));
}

test("the exported workbook holds the chosen month's hours", async ({ hospital, openPhone }) => {
  const defaultMonth = getDefaultMonthStart(getLocalDate(Date.now(), TIME_ZONE));
  const weekStart = getWeekStart(addLocalDays(addLocalMonths(defaultMonth, 1), 14));
  const shift = { start: "16:00", end: "08:00", leader: hospital.nurse };
  await publishWeek(hospital, await createWeek(hospital, [shift], { weekStart }));
  const phone = await openPhone(hospital.manager, "/shifts?view=week");
  await phone.pressButton("More actions");
  await phone.pressRow("Timesheet");

  await phone.pressButton("Next month");
  const file = await readSharedFile(phone.getButton("Export timesheet"));

  const rows = readWorkbookRows(file.buffer);
  const totalIndex = rows.find(([name]) => name === "Name")!.indexOf("Total hours");
  expect(rows.find(([name]) => name === "Zeynep Aydın")![totalIndex]).toBe(16);
});

test("a nurse has no access to the timesheet", async ({ hospital, openPhone }) => {
  const phone = await openPhone(hospital.nurse, `/timesheets/${hospital.departmentId}`);

  await expect(phone.getText("No access")).toBeVisible();
});

test("a manager corrects a past shift, and the nurse sees her hours", async ({
  hospital,
  openPhone,
}) => {
  const monthStart = addLocalMonths(getMonthStart(TODAY), -1);
  const weekStart = getWeekStart(addLocalDays(monthStart, 14));
  await publishWeek(
    hospital,
    await createWeek(hospital, [{ leader: hospital.nurse }], { weekStart }),
  );
  const path = `/staff/${hospital.nurse.id}/hours?monthStart=${monthStart}`;
  const nursePhone = await openPhone(hospital.nurse, path);
  const phone = await openPhone(hospital.manager, path);

  await phone.page.getByTestId("worked-shift").click();
  await phone.pickDateTime("Finished", "12:00");
  await phone.fillField("Reason", "Went home ill");
  await phone.pressButton("Save");

  await expect(nursePhone.page.getByLabel("Worked: 3.75")).toBeVisible();
});
