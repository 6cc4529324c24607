import { fromByteArray } from 'base64-js';

import { getRecord } from '../../../shared/database/records';
import { getPhotoPath, getThumbnailPath } from '../../../shared/lib/photoPaths';
import { createSerialQueue } from '../../../shared/lib/serialQueue';

const DISPLAY_ENCODING = { maxSide: 1280, quality: 0.75 };

/**
 * Supplies the editor's page with `data:` URIs, because an inline page on iOS cannot load files.
 * `onSource` receives a photo's thumbnail at once, and then a sharper copy. Those copies are
 * encoded one at a time, and only while `isActive()`.
 */
export function createPhotoSourceLoader(services, { onSource, isActive }) {
  const { database, fileStorage, imageProcessor } = services;
  const enqueueTask = createSerialQueue();

  function emitSource({ id, width, height }, bytes) {
    onSource({ photoId: id, width, height, uri: `data:image/jpeg;base64,${fromByteArray(bytes)}` });
  }

  return async function loadPhotoSource(photoId) {
    // Pasted HTML can hold any id, so only a note photo's record leads to a file.
    const photo = await getRecord(database, 'photo', photoId);
    if (photo?.ownerType !== 'note') return;
    emitSource(photo, await fileStorage.readBytes(getThumbnailPath(photo.id)));
    await enqueueTask(async () => {
      if (!isActive()) return;
      const photoUri = fileStorage.getUri(getPhotoPath(photo.id));
      emitSource(photo, (await imageProcessor.encodeJpeg(photoUri, DISPLAY_ENCODING)).bytes);
    });
  };
}
