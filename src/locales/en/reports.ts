export const reports = {};

export const reportsErrors = {};
