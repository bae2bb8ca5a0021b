export const shifts = {};

export const shiftsErrors = {};
