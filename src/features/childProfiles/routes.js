export const childProfilesRoutes = [
  { name: 'Children', getComponent: () => require('./screens/ChildrenScreen').ChildrenScreen },
];
