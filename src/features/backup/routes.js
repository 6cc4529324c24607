export const backupRoutes = [];
