export const childProfilesRoutes = [];
