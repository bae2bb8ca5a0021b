import type * as en from "@/locales/en/notifications";

export const notifications: typeof en.notifications = {};

export const notificationsErrors: typeof en.notificationsErrors = {};
