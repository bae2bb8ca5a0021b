import { DEMO_USERS, test } from "./fixtures";
import { getAutofillPath } from "../support/autofill";
import type { Hospital } from "../support/hospital";
import { createWeek, fetchWeek } from "../support/shifts";

const LOCATION = "3. kat, B blok";

function inviteNurses(hospital: Hospital) {
  const names = ["Selin Şahin", "Burak Öz", "Fatma Nur Karaosmanoğlu", "Can Yılmaz"];
  return Promise.all(names.map((name) => hospital.inviteUser(name, hospital.departmentId)));
}

test("auto-fill", async ({ hospital, openPhone, captureScreen, t }) => {
  await inviteNurses(hospital);
  const phone = await openPhone(hospital.manager, getAutofillPath(await fetchWeek(hospital)));
  await phone.getText(t("autofill.noShifts.title")).waitFor();
  await captureScreen(phone, "autofill/no-shifts");
  await createWeek(
    hospital,
    [0, 1, 2, 3, 4, 5, 6].flatMap((day) => [
      { day, location: LOCATION, headcount: 5, participants: day < 2 ? [hospital.nurse] : [] },
      { day, location: LOCATION, headcount: 2, start: "20:00", end: "08:00" },
    ]),
  );
  await phone.toggleOptions(t("autofill.excluded"), "Elif Kaya");
  await captureScreen(phone, "autofill/setup");
  await phone.page.route(
    "**/autofill/propose",
    (route) => captureScreen(phone, "autofill/progress").then(() => route.continue()),
    { times: 1 },
  );
  await phone.pressButton(t("autofill.propose"));
  await phone.getButton(t("autofill.apply")).waitFor();
  await captureScreen(phone, "autofill/shifts");
  await phone.page.getByRole("tab").last().click();
  await captureScreen(phone, "autofill/explanations");
  await createWeek(hospital, [{ start: "10:00", end: "18:00" }]);
  await phone.getButton(t("autofill.proposeAgain")).waitFor();
  await captureScreen(phone, "autofill/outdated");
  await phone.pressButton(t("autofill.discard"));
  await phone.goOffline();
  await captureScreen(phone, "autofill/offline");
});

test("cover in the demo hospital", async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone(DEMO_USERS.manager, "/shifts?view=mine");
  await phone.getText(t("cover.requests")).scrollIntoViewIfNeeded();
  await captureScreen(phone, "cover/section");
});

test("timesheet", async ({ hospital, openPhone, captureScreen, t }) => {
  const phone = await openPhone(hospital.manager, `/timesheets/${hospital.departmentId}`);
  await captureScreen(phone, "timesheets/export");
  await phone.pressButton(t("common.nextMonth"));
  await phone.goOffline();
  await captureScreen(phone, "timesheets/offline");
});
