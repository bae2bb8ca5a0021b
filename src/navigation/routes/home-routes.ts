export const homeTab = {};
