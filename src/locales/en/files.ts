export const files = {};

export const filesErrors = {};
