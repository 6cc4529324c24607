export const accountRoutes = [
  { name: 'Premium', getComponent: () => require('./screens/PremiumScreen').PremiumScreen },
  { name: 'SignIn', getComponent: () => require('./screens/SignInScreen').SignInScreen },
];
