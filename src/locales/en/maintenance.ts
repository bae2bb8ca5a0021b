export const maintenance = {};

export const maintenanceErrors = {};
