export const trashRoutes = [
  { name: 'Trash', getComponent: () => require('./screens/TrashScreen').TrashScreen },
  {
    name: 'TrashPreview',
    getComponent: () => require('./screens/TrashPreviewScreen').TrashPreviewScreen,
  },
];
