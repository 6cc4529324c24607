export const searchRoutes = [
  { name: 'Search', getComponent: () => require('./screens/SearchScreen').SearchScreen },
];
