export const calendarRoutes = [
  { name: 'OnThisDay', getComponent: () => require('./screens/OnThisDayScreen').OnThisDayScreen },
];
