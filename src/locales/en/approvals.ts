export const approvals = {};

export const approvalsErrors = {};
