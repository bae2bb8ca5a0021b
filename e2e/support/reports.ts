import type { Phone } from "./phone";

/** A month that stays in the future, so that a task due in it and done now is on time. */
export const MARCH_REPORT_PATH = "/reports?startDate=2040-03-01&endDate=2040-03-31";
export const DUE_IN_MARCH = "2040-03-06T09:00:00Z";

export function getRateTab({ page }: Phone, name: string) {
  return page.getByRole("tab", { name });
}

/** A row of a breakdown, by what a screen reader says. */
export function getBar({ page }: Phone, name: string | RegExp) {
  return page.getByRole("img", { name, exact: true });
}
