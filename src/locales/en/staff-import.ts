export const staffImport = {};

export const staffImportErrors = {};
