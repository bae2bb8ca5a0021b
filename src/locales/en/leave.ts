export const leave = {};

export const leaveErrors = {};
