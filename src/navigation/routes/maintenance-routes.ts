export const maintenanceTab = {};

export const maintenanceRoutes = {};
