import type * as en from "@/locales/en/maintenance";

export const maintenance: typeof en.maintenance = {};

export const maintenanceErrors: typeof en.maintenanceErrors = {};
