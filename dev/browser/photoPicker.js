import { chooseFiles } from './chooseFiles';

async function chooseImages(source) {
  if (photoPicker.permissions[source] === 'denied') return { isDenied: true, uris: [] };
  const files = await chooseFiles({ accept: 'image/*', multiple: source === 'library' });
  return { isDenied: false, uris: files.map((file) => URL.createObjectURL(file)) };
}

/** The file chooser stands in for both sources. Set one of `permissions` to 'denied' to refuse it. */
export const photoPicker = {
  permissions: { camera: 'granted', library: 'granted' },
  takePhoto: () => chooseImages('camera'),
  pickPhotos: () => chooseImages('library'),
  getPendingUris: async () => [],
  listTemporaryCopies: async () => [],
  deleteTemporaryCopy: async (uri) => URL.revokeObjectURL(uri),
};
