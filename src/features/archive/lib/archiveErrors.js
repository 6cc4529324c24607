import { BYTES_PER_MEGABYTE } from './archiveLimits';
import { UserFacingError } from '../../../shared/lib/errors';

/** Returns an error whose message for the user names the member at `path`. */
export function createMemberError(code, path, cause, details) {
  return new UserFacingError(code, `Member path=${path}: ${cause}`, { path, ...details });
}

export function assertMemberWithinLimit({ path, byteCount }, limitMegabytes) {
  if (byteCount > limitMegabytes * BYTES_PER_MEGABYTE) {
    throw createMemberError(
      'archive_member_too_large',
      path,
      `byteCount=${byteCount} exceeds limitMegabytes=${limitMegabytes}`,
      { limit: limitMegabytes },
    );
  }
}

export async function assertAvailableStorage(fileStorage, requiredByteCount) {
  const availableByteCount = await fileStorage.getAvailableByteCount();
  if (availableByteCount < requiredByteCount) {
    throw new UserFacingError(
      'archive_storage_full',
      `requiredByteCount=${requiredByteCount} exceeds availableByteCount=${availableByteCount}`,
      { megabytes: Math.ceil((requiredByteCount - availableByteCount) / BYTES_PER_MEGABYTE) },
    );
  }
}
