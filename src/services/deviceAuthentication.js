export const deviceAuthentication = {};
