import type { Page } from "@playwright/test";

import { DEMO_USERS, test } from "./fixtures";
import { storeSession } from "../support/auth";
import { API_URL } from "../support/environment";
import { createFacility, type Hospital } from "../support/hospital";
import { WEEK_START } from "../support/shifts";

const LIST_PATHS = {
  home: "/",
  tasks: "/tasks",
  "own-shifts": "/shifts?view=mine",
  week: "/shifts?view=week",
  month: "/shifts?view=month",
  autofill: `/autofill/:departmentId/${WEEK_START}`,
  "cover-requests": "/cover",
  tickets: "/maintenance",
  calendar: "/maintenance?segment=calendar",
  plans: "/plans",
  chats: "/chat",
  inbox: "/notifications",
  approvals: "/approvals",
  leave: "/leave",
  profile: "/staff/:staffId",
  deactivation: "/staff/:staffId/deactivation",
  absences: "/staff/:staffId/absences",
  evaluations: "/staff/:staffId/evaluations",
  reports: "/reports",
  privacy: "/privacy",
  "privacy-requests": "/privacy-requests",
  "audit-log": "/audit-log",
};
const RECORD_PATHS = {
  task: "/tasks/:unknownId",
  "shift-week": "/shift-weeks/:unknownId",
  "cover-request": "/cover/:unknownId",
  ticket: "/tickets/:unknownId",
  plan: "/plans/:unknownId",
  conversation: "/chat/:unknownId",
  "leave-request": "/leave/:unknownId",
};
const RESTRICTED_PATHS = {
  "new-task": "/tasks/new",
  timesheet: "/timesheets/:departmentId",
  "new-plan": "/plans/new",
  "new-absence": "/absences/new",
  "new-sick-leave": "/leave/sick",
  "edit-staff": "/staff/:staffId/edit",
  roles: "/staff/:staffId/roles",
  invite: "/invite",
  "staff-import": "/staff/import",
  departments: "/departments",
  facility: "/settings/facility",
  approvals: LIST_PATHS.approvals,
  autofill: LIST_PATHS.autofill,
  evaluations: LIST_PATHS.evaluations,
  reports: LIST_PATHS.reports,
  "audit-log": LIST_PATHS["audit-log"],
};
const DIRECTORY_ROUTES = ["/organization", "/staff"];

function fillPath(template: string, hospital: Hospital) {
  return template
    .replace(":departmentId", hospital.departmentId)
    .replace(":staffId", hospital.colleague.id)
    .replace(":unknownId", crypto.randomUUID());
}

/** Holds the API's requests. The returned function answers them, and later ones, with an error. */
async function holdRequests(page: Page, allowedRoutes: string[]) {
  let failRequests!: () => void;
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(
    (url) => url.origin === API_URL && !allowedRoutes.includes(url.pathname),
    (route) => failure.then(() => route.fulfill({ status: 500, json: { code: "internal_error" } })),
  );
  return failRequests;
}

for (const [name, template] of Object.entries({ ...LIST_PATHS, ...RECORD_PATHS })) {
  test(`${name} without data`, async ({ hospital, openPhone, captureScreen, language, t }) => {
    // Signed out at first, so that nothing is cached before the requests are held.
    const phone = await openPhone(null);
    const retryButton = phone.getButton(t("common.retry")).last();
    const failRequests = await holdRequests(phone.page, DIRECTORY_ROUTES);
    await storeSession(phone.page, hospital.admin.email, language, "personal");
    await phone.openLink(fillPath(template, hospital));
    await captureScreen(phone, `loading/${name}`);
    failRequests();
    await retryButton.waitFor();
    await captureScreen(phone, `error/${name}`);
    await phone.page.route(`${API_URL}/**`, (route) => route.abort());
    // An automatic retry may already have removed the button, so this must not wait for it.
    await retryButton.evaluateAll((buttons: HTMLElement[]) => buttons[0]?.click());
    await phone.goOffline();
    await captureScreen(phone, `offline/${name}`);
  });
}

test("a new facility", async ({ openPhone, captureScreen, captureLink, t }) => {
  const phone = await openPhone(await createFacility(), "/departments");
  await captureScreen(phone, "empty/departments");
  await phone.pressButton(t("directory.addDepartment"));
  await captureScreen(phone, "directory/new-department");
  for (const name of ["tasks", "week", "tickets", "privacy-requests", "audit-log"] as const) {
    await captureLink(phone, `empty/${name}`, LIST_PATHS[name]);
  }
});

test("not found", async ({ hospital, openPhone, captureScreen, captureLink }) => {
  const phone = await openPhone(hospital.admin, "/no-such-screen");
  await captureScreen(phone, "not-found/link");
  for (const [name, template] of Object.entries(RECORD_PATHS)) {
    await captureLink(phone, `not-found/${name}`, fillPath(template, hospital));
  }
});

test("no access", async ({ hospital, openPhone, captureLink }) => {
  test.slow();
  const phone = await openPhone(hospital.nurse);
  for (const [name, template] of Object.entries(RESTRICTED_PATHS)) {
    await captureLink(phone, `no-access/${name}`, fillPath(template, hospital));
  }
});

test("no matches", async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone(DEMO_USERS.manager, "/chat/new");
  const searchField = phone.page.getByRole("searchbox");
  await searchField.fill("xyz");
  await captureScreen(phone, "no-matches/new-chat");
  for (const name of ["tickets", "chats"] as const) {
    await phone.openLink(LIST_PATHS[name]);
    await phone.pressButton(t("common.search"));
    await searchField.fill("xyz");
    await captureScreen(phone, `no-matches/${name}`);
  }
});

test("first download", async ({ openPhone, captureScreen, language, t }) => {
  const phone = await openPhone(null);
  const failRequests = await holdRequests(phone.page, []);
  await storeSession(phone.page, DEMO_USERS.nurse.email, language, "personal");
  await phone.page.reload();
  await phone.page.getByLabel(t("common.loading")).waitFor();
  await captureScreen(phone, "loading/directory");
  failRequests();
  await captureScreen(phone, "error/directory");
});

test("crash", async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone(DEMO_USERS.manager);
  await phone.page.route(`${API_URL}/reports/*`, (route) => route.fulfill({ json: {} }));
  // React logs the rendering error, which would open the development overlay.
  await phone.page.evaluate(() => {
    console.error = () => undefined;
  });
  await phone.pressButton(t("reports.title"));
  await phone.getText(t("common.states.crashed")).waitFor();
  await captureScreen(phone, "error/crash");
});
