import type * as en from "@/locales/en/evaluations";

export const evaluations: typeof en.evaluations = {};

export const evaluationsErrors: typeof en.evaluationsErrors = {};
