export const photosRoutes = [
  { name: 'Media', getComponent: () => require('./screens/MediaScreen').MediaScreen },
  {
    name: 'PhotoDetail',
    getComponent: () => require('./screens/PhotoDetailScreen').PhotoDetailScreen,
    // From iOS 26 a swipe anywhere goes back, which would compete with swiping between photos.
    options: { fullScreenGestureEnabled: false },
  },
];
