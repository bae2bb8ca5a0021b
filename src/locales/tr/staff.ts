import type * as en from "@/locales/en/staff";

export const staff: typeof en.staff = {};

export const staffErrors: typeof en.staffErrors = {};
