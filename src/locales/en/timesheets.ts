export const timesheets = {};

export const timesheetsErrors = {};
