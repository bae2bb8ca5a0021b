import type * as en from "@/locales/en/reports";

export const reports: typeof en.reports = {};

export const reportsErrors: typeof en.reportsErrors = {};
