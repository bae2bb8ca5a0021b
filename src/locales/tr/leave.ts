import type * as en from "@/locales/en/leave";

export const leave: typeof en.leave = {};

export const leaveErrors: typeof en.leaveErrors = {};
