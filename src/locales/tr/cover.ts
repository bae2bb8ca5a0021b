import type * as en from "@/locales/en/cover";

export const cover: typeof en.cover = {};

export const coverErrors: typeof en.coverErrors = {};
