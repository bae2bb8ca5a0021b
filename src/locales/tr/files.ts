import type * as en from "@/locales/en/files";

export const files: typeof en.files = {};

export const filesErrors: typeof en.filesErrors = {};
