import type * as en from "@/locales/en/staff-import";

export const staffImport: typeof en.staffImport = {};

export const staffImportErrors: typeof en.staffImportErrors = {};
