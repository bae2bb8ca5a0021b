export const home = {};

export const homeErrors = {};
