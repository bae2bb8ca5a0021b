export const evaluations = {};

export const evaluationsErrors = {};
