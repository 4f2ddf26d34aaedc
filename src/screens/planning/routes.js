export const planningRoutes = [];
