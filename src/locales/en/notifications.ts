export const notifications = {};

export const notificationsErrors = {};
