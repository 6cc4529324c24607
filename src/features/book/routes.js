export const bookRoutes = [];
