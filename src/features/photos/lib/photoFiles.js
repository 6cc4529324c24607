import { reservePhotoFiles } from '../../../shared/database/photoFileCleanup';
import { UserFacingError } from '../../../shared/lib/errors';
import { getPhotoPath, getThumbnailPath } from '../../../shared/lib/photoPaths';

const PHOTO_ENCODING = { maxSide: 2048, quality: 0.85 };
const THUMBNAIL_ENCODING = { maxSide: 480, quality: 0.75 };

/** Writes the thumbnail of a photo whose file exists. */
export async function writeThumbnail({ fileStorage, imageProcessor }, photoId) {
  const photoUri = fileStorage.getUri(getPhotoPath(photoId));
  const { bytes } = await imageProcessor.encodeJpeg(photoUri, THUMBNAIL_ENCODING);
  await fileStorage.writeBytes(getThumbnailPath(photoId), bytes);
}

/** Writes JPEG `bytes` unchanged, and their thumbnail, for a photo that has no row yet. */
export async function writePhotoFiles(services, photoId, bytes) {
  await reservePhotoFiles(services.database, [photoId]);
  await services.fileStorage.writeBytes(getPhotoPath(photoId), bytes);
  await writeThumbnail(services, photoId);
}

/**
 * Stores the image at `sourceUri` as an upright, downscaled JPEG with no metadata.
 * Returns the fields that `addPhoto` takes.
 */
export async function importPhotoFile(services, sourceUri, id = services.database.createId()) {
  const { bytes, width, height } = await services.imageProcessor
    .encodeJpeg(sourceUri, PHOTO_ENCODING)
    .catch((error) => {
      throw new UserFacingError('image_unreadable', `Cannot decode the image: ${error.message}`);
    });
  await writePhotoFiles(services, id, bytes);
  const remoteKey = await services.computeSha256(bytes);
  return { id, width, height, byteCount: bytes.length, remoteKey };
}
