import type * as en from "@/locales/en/autofill";

export const autofill: typeof en.autofill = {};

export const autofillErrors: typeof en.autofillErrors = {};
