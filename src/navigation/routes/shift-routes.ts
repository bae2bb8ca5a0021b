export const shiftTab = {};

export const shiftRoutes = {};
