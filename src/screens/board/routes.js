export const boardRoutes = [];
