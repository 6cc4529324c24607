export const archiveRoutes = [
  { name: 'Export', getComponent: () => require('./screens/ExportScreen').ExportScreen },
  { name: 'Import', getComponent: () => require('./screens/ImportScreen').ImportScreen },
];
