export const chat = {};

export const chatErrors = {};
