import type * as en from "@/locales/en/home";

export const home: typeof en.home = {};

export const homeErrors: typeof en.homeErrors = {};
