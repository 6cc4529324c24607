export const settingsRoutes = [
  {
    name: 'CalendarStyle',
    getComponent: () => require('./screens/CalendarStyleScreen').CalendarStyleScreen,
  },
  {
    name: 'HolidayCountry',
    getComponent: () => require('./screens/HolidayCountryScreen').HolidayCountryScreen,
  },
  {
    name: 'ButtonLayout',
    getComponent: () => require('./screens/ButtonLayoutScreen').ButtonLayoutScreen,
  },
  { name: 'About', getComponent: () => require('./screens/AboutScreen').AboutScreen },
  { name: 'Licenses', getComponent: () => require('./screens/LicensesScreen').LicensesScreen },
  {
    name: 'LicenseText',
    getComponent: () => require('./screens/LicenseTextScreen').LicenseTextScreen,
  },
];
