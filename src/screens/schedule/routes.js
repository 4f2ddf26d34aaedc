export const scheduleRoutes = [];
