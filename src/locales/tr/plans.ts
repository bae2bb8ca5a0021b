import type * as en from "@/locales/en/plans";

export const plans: typeof en.plans = {};

export const plansErrors: typeof en.plansErrors = {};
