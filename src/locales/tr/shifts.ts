import type * as en from "@/locales/en/shifts";

export const shifts: typeof en.shifts = {};

export const shiftsErrors: typeof en.shiftsErrors = {};
