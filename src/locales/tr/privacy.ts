import type * as en from "@/locales/en/privacy";

export const privacy: typeof en.privacy = {};

export const privacyErrors: typeof en.privacyErrors = {};
