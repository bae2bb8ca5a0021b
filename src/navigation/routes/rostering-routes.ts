export const rosteringRoutes = {};
