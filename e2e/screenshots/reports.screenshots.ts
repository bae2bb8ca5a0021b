import { DEMO_USERS, test } from "./fixtures";
import type { Phone } from "../support/phone";

function scrollToHeading({ page }: Phone, name: string) {
  return page.getByRole("heading", { name, exact: true }).evaluate((element: HTMLElement) => {
    element.style.scrollMarginTop = "20px";
    element.scrollIntoView();
  });
}

test("reports", async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone(DEMO_USERS.admin, "/reports");
  await phone.getText(t("reports.cost.title")).waitFor();
  await captureScreen(phone, "reports/overview");
  await scrollToHeading(phone, t("reports.performance.title"));
  await phone.pressTab(t("reports.groupings.assignee"));
  await captureScreen(phone, "reports/performance");
  await phone.pressRow(t("reports.showAll", { count: 0 }).split(/\(?0/)[0]!);
  await captureScreen(phone, "reports/all-people");
});

test("report filters", async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone(DEMO_USERS.manager, "/reports?preset=last12Months");
  await phone.getText(t("reports.cost.title")).waitFor();
  await captureScreen(phone, "reports/twelve-months");
  await phone.pressButton(t("reports.presets.last12Months"));
  await captureScreen(phone, "reports/period-sheet");
  await phone.page.getByRole("radio", { name: t("reports.pickDates") }).click();
  await phone.pickDateTime(t("reports.startDate"), "2020-01-01");
  await phone.pressButton(t("reports.showReport"));
  await captureScreen(phone, "reports/date-sheet");
});

test("report formulas", async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone(DEMO_USERS.admin, "/reports?preset=last7Days");
  await phone.getText(t("reports.cost.title")).waitFor();
  await captureScreen(phone, "reports/seven-days");
  await scrollToHeading(phone, t("reports.efficiency.title"));
  await captureScreen(phone, "reports/efficiency");
  await phone.pressButton(t("reports.formulasTitle"));
  await captureScreen(phone, "reports/formulas");
});

test("an empty report", async ({ hospital, openPhone, captureScreen, t }) => {
  const phone = await openPhone(hospital.manager, "/reports");
  await phone.getText(t("reports.emptyTitle")).waitFor();
  await captureScreen(phone, "reports/empty");
});
