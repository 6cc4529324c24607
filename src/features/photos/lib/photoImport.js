import { importPhotoFile } from './photoFiles';
import { getDeviceState, setDeviceState } from '../../../shared/database/deviceState';
import { addPhoto, listPhotos } from '../../../shared/database/photos';
import { UserFacingError } from '../../../shared/lib/errors';
import { assertWithinLimit, MAX_ENTRY_PHOTO_COUNT } from '../../../shared/lib/limits';
import { runWithSystemInterface } from '../../../shared/lib/systemInterface';

const PICKER_OWNER_KEY = 'photoPickerOwner';

/** Returns how many photos one selection may have. Throws if `owner` is a full entry. */
async function getSelectionLimit(database, owner) {
  const photoCount = owner.type === 'entry' ? (await listPhotos(database, owner)).length : 0;
  assertWithinLimit('too_many_photos', photoCount + 1, MAX_ENTRY_PHOTO_COUNT);
  return MAX_ENTRY_PHOTO_COUNT - photoCount;
}

/** Opens `source`, 'camera' or 'library', for `owner`. Resolves to `{isDenied, uris}`. */
export async function selectPhotos({ database, photoPicker }, owner, source) {
  const selectionLimit = await getSelectionLimit(database, owner);
  // Android may kill the app while the picker is open; recoverPendingPhotos then needs the owner.
  await setDeviceState(database, PICKER_OWNER_KEY, owner);
  return runWithSystemInterface(() =>
    source === 'camera' ? photoPicker.takePhoto() : photoPicker.pickPhotos(selectionLimit),
  ).catch((error) => {
    throw new UserFacingError(`${source}_failed`, `source=${source} failed: ${error.message}`);
  });
}

/**
 * Adds the picker's `uris` to `owner` one by one, and deletes each temporary copy. A photo that
 * fails does not stop the others. Resolves to the errors, one for each photo that was not added.
 */
export async function importPhotos(services, owner, uris, { onProgress, onPhotoAdded } = {}) {
  const errors = [];
  for (const [index, uri] of uris.entries()) {
    onProgress?.({ completedCount: index, totalCount: uris.length });
    try {
      // Checking the limit first keeps a refused photo's files from being written.
      await getSelectionLimit(services.database, owner);
      const photo = await addPhoto(services.database, owner, await importPhotoFile(services, uri));
      await onPhotoAdded?.(photo);
    } catch (error) {
      errors.push(error);
    }
    // A copy that cannot be deleted now is deleted at the next launch.
    await services.photoPicker.deleteTemporaryCopy(uri).catch(() => {});
  }
  return errors;
}

/**
 * Imports the result of a picker that outlived the app, and deletes the temporary copies that an
 * earlier run left. Resolves to `{owner, errors}`, or to null if there was no result.
 */
export async function recoverPendingPhotos(services) {
  const { database, photoPicker } = services;
  const pendingUris = await photoPicker.getPendingUris();
  // Listing before the import leaves out the copies of a picker that the user opens meanwhile.
  const staleUris = await photoPicker.listTemporaryCopies();
  const owner = pendingUris.length > 0 ? await getDeviceState(database, PICKER_OWNER_KEY) : null;
  const result = owner && { owner, errors: await importPhotos(services, owner, pendingUris) };
  await Promise.allSettled(staleUris.map((uri) => photoPicker.deleteTemporaryCopy(uri)));
  return result;
}
