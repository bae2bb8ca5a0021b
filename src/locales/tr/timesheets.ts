import type * as en from "@/locales/en/timesheets";

export const timesheets: typeof en.timesheets = {};

export const timesheetsErrors: typeof en.timesheetsErrors = {};
