export const chatTab = {};

export const chatRoutes = {};
