export const plans = {};

export const plansErrors = {};
