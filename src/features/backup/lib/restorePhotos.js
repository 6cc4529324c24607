import { transferInParallel } from './transferInParallel';
import { reservePhotoFiles } from '../../../shared/database/photoFileCleanup';
import {
  forEachIdPage,
  getStagedItem,
  markStagedPhotoFiles,
  PHOTOS_WITHOUT_FILES_SQL,
  summarizeStagedRecords,
} from '../../../shared/database/restore/staging';
import { getPhotoPath, getThumbnailPath } from '../../../shared/lib/photoPaths';
import { writeThumbnail } from '../../photos/lib/photoFiles';

// A photo's bytes never change for its id, and a file with no row is invisible. So files go
// straight to their final paths, where a later attempt finds them.

const MAX_DOWNLOAD_ATTEMPT_COUNT = 2;

async function reuseLocalFile(run, photo) {
  const { fileStorage, computeSha256 } = run;
  const path = getPhotoPath(photo.id);
  if (!(await fileStorage.hasFile(path))) return false;
  if ((await computeSha256(await fileStorage.readBytes(path))) !== photo.remoteKey) return false;
  if (!(await fileStorage.hasFile(getThumbnailPath(photo.id)))) await writeThumbnail(run, photo.id);
  return true;
}

async function downloadFile(run, photo) {
  for (let attemptIndex = 0; attemptIndex < MAX_DOWNLOAD_ATTEMPT_COUNT; attemptIndex += 1) {
    const bytes = await run.api.downloadPhoto(photo).catch((error) => {
      if (error.code !== 'photo_not_found') throw error;
    });
    if (bytes && (await run.computeSha256(bytes)) === photo.remoteKey) {
      await run.fileStorage.writeBytes(getPhotoPath(photo.id), bytes);
      await writeThumbnail(run, photo.id);
      return true;
    }
  }
  return false;
}

/** Calls `provideFile` for each staged photo with no files. It returns whether they now exist. */
async function providePhotoFiles(run, phase, provideFile) {
  const { database } = run;
  const { photoCount, missingPhotoCount } = await summarizeStagedRecords(database);
  let completedCount = photoCount - missingPhotoCount;
  await forEachIdPage(database, PHOTOS_WITHOUT_FILES_SQL, async (photoIds) => {
    await reservePhotoFiles(database, photoIds);
    const providedIds = [];
    await transferInParallel(photoIds, async (photoId) => {
      run.reportProgress({ phase, completedCount, totalCount: photoCount });
      const { record } = await getStagedItem(database, photoId);
      if (await provideFile(run, record)) providedIds.push(photoId);
      completedCount += 1;
    });
    await markStagedPhotoFiles(database, providedIds);
  });
}

/** Finds the staged photos whose files are already on the device with the right hash. */
export function reuseLocalPhotoFiles(run) {
  return providePhotoFiles(run, 'checking', reuseLocalFile);
}

/** Downloads the remaining files. A photo that the server lost or damaged stays without files. */
export function downloadPhotoFiles(run) {
  return providePhotoFiles(run, 'photos', downloadFile);
}
