export const autofill = {};

export const autofillErrors = {};
