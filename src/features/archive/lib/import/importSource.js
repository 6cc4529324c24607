import { openDayOneSource } from './dayOneSource';
import { openKoyomiSource } from './koyomiSource';
import { listZipMembers } from '../zip/zipDirectory';

/**
 * An archive of either format, read as RecordGroups whose photos come from `attachMember`.
 * `partNumber` is null unless the export has other parts.
 *
 * @typedef {{format: 'koyomi' | 'dayOne', partNumber: number | null, iterateGroups: Function}} ImportSource
 */

/** Calls `operation(source, reader)` while the archive at `uri` is open. */
export async function runWithImportSource(services, uri, monitor, operation) {
  const reader = await services.fileStorage.openReader(uri);
  try {
    const zip = { reader, members: await listZipMembers(reader, monitor) };
    const source =
      (await openKoyomiSource(zip, monitor)) ??
      openDayOneSource(zip, services.computeSha256, monitor);
    return await operation(source, reader);
  } finally {
    await reader.close();
  }
}
