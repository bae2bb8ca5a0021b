export const privacy = {};

export const privacyErrors = {};
