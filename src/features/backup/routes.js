export const backupRoutes = [
  {
    name: 'AccountBackup',
    getComponent: () => require('./screens/AccountBackupScreen').AccountBackupScreen,
  },
  { name: 'Restore', getComponent: () => require('./screens/RestoreScreen').RestoreScreen },
];
