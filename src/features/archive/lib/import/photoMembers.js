import { importPhotoFile, writePhotoFiles } from '../../../photos/lib/photoFiles';
import { BYTES_PER_MEGABYTE, MAX_PHOTO_MEGABYTES } from '../archiveLimits';
import { getExtractedPhotoPath } from '../temporaryPaths';
import { assertMemberSupported, readMemberBytes } from '../zip/zipMembers';

const UNREADABLE_PHOTO_CODES = ['archive_member_damaged', 'image_unreadable'];

/** Returns `photo` with the ZIP `member` that holds its file, or with a `skipReason`. */
export function attachMember(photo, member) {
  if (!member) return { ...photo, skipReason: 'photoMissing' };
  assertMemberSupported(member);
  if (member.byteCount > MAX_PHOTO_MEGABYTES * BYTES_PER_MEGABYTE) {
    return { ...photo, skipReason: 'photoTooLarge' };
  }
  return { ...photo, member };
}

async function convertPhoto(services, photo, bytes) {
  const { fileStorage } = services;
  const path = getExtractedPhotoPath(photo.member.path.match(/\.(\w{1,5})$/)?.[1] ?? 'jpg');
  await fileStorage.writeBytes(path, bytes);
  try {
    return { ...photo, ...(await importPhotoFile(services, fileStorage.getUri(path), photo.id)) };
  } finally {
    await fileStorage.deleteFile(path);
  }
}

/**
 * Writes the files of a photo from `attachMember`, and returns its record, or `photo` with a
 * `skipReason`. A file that this app wrote keeps its bytes; any other is converted like a picked one.
 */
export async function extractPhoto(services, reader, photo, monitor) {
  try {
    const bytes = await readMemberBytes(reader, photo.member, monitor);
    const isUnchanged =
      bytes.length === photo.byteCount && (await services.computeSha256(bytes)) === photo.remoteKey;
    if (!isUnchanged) return await convertPhoto(services, photo, bytes);
    await writePhotoFiles(services, photo.id, bytes);
    return photo;
  } catch (error) {
    if (!UNREADABLE_PHOTO_CODES.includes(error.code)) throw error;
    return { ...photo, skipReason: 'photoUnreadable' };
  }
}
