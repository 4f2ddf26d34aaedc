export const portfolioRoutes = [];
