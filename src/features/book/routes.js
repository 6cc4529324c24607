export const bookRoutes = [
  { name: 'Book', getComponent: () => require('./screens/BookScreen').BookScreen },
];
