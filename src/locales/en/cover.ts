export const cover = {};

export const coverErrors = {};
