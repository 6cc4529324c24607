export const photosRoutes = [];
