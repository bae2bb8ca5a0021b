import type * as en from "@/locales/en/approvals";

export const approvals: typeof en.approvals = {};

export const approvalsErrors: typeof en.approvalsErrors = {};
