import { openPartWriter } from './partWriter';
import { iterateRecordGroups, measureLibrary } from '../../../../shared/database/recordGroups';
import { getLocalDate, getTimestamp } from '../../../../shared/lib/dates';
import { assertAvailableStorage } from '../archiveErrors';
import { PART_LIMITS } from '../archiveLimits';
import { createTaskMonitor } from '../taskMonitor';
import { EXPORT_DIRECTORY } from '../temporaryPaths';

// The compressed JSON, Markdown and share of the drawings of an average entry or note.
const BYTES_PER_OWNER = 2000;

/** Takes the result of `measureLibrary`. */
export function estimateExportByteCount({ ownerCount, photoByteCount }) {
  return photoByteCount + ownerCount * BYTES_PER_OWNER;
}

async function writeParts({ database, fileStorage }, { language, partLimits, monitor }) {
  const exportedAt = getTimestamp();
  const groups = iterateRecordGroups(database);
  const parts = [];
  let firstFileNumber = 1;
  let nextGroup = await groups.next();
  do {
    const partNumber = parts.length + 1;
    const suffix = partNumber > 1 ? `-part${partNumber}` : '';
    const fileName = `koyomi-diary-${getLocalDate(exportedAt)}${suffix}.zip`;
    const path = `${EXPORT_DIRECTORY}/${fileName}`;
    const writer = await openPartWriter(fileStorage, { path, firstFileNumber, language, monitor });
    try {
      while (!nextGroup.done && writer.canHoldGroup(nextGroup.value, partLimits)) {
        await writer.addGroup(nextGroup.value);
        await monitor.completeGroup(nextGroup.value);
        nextGroup = await groups.next();
      }
      const part = await writer.finishPart({ exportedAt, partNumber, isLastPart: nextGroup.done });
      firstFileNumber += part.recordFileCount;
      parts.push({ ...part, path, fileName });
    } finally {
      await writer.close();
    }
  } while (!nextGroup.done);
  return parts;
}

export function deleteExportFiles(fileStorage) {
  return fileStorage.deleteDirectory(EXPORT_DIRECTORY);
}

/**
 * Writes the library as standalone ZIP files, in place of those of the previous export. Returns
 * `{path, fileName, byteCount, missingPhotoCount}` for each. A failure or an abort leaves no file.
 */
export async function exportLibrary(services, options) {
  const { database, fileStorage } = services;
  const { language, signal, onProgress, partLimits = PART_LIMITS } = options;
  await deleteExportFiles(fileStorage);
  const librarySize = await measureLibrary(database);
  await assertAvailableStorage(fileStorage, estimateExportByteCount(librarySize));
  const monitor = createTaskMonitor({ signal, onProgress, totalCount: librarySize.ownerCount });
  try {
    return await writeParts(services, { language, partLimits, monitor });
  } catch (error) {
    await deleteExportFiles(fileStorage);
    throw error;
  }
}
