export const importRoutes = [];
