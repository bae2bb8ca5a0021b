export const staff = {};

export const staffErrors = {};
