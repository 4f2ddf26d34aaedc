export const walkRoutes = [];
