import { orderEntriesWithinDates } from './entryOrder';
import { runWithImportSource } from './importSource';
import { addToSummary, createSummary } from './importSummary';
import { extractPhoto } from './photoMembers';
import { planGroup } from './planGroup';
import { saveGroup } from './saveGroup';
import { loadMergeTargetIds } from '../../../../shared/database/importLookups';
import { assertAvailableStorage } from '../archiveErrors';
import { BYTES_PER_MEGABYTE, MAX_PHOTO_MEGABYTES } from '../archiveLimits';
import { createTaskMonitor } from '../taskMonitor';

// Each commit syncs the disk and refetches the queries of the open screens.
const RECORDS_PER_TRANSACTION = 100;

// Below this, a full disk could make the image encoder fail, which would read as a damaged photo.
const MIN_AVAILABLE_BYTE_COUNT = 2 * MAX_PHOTO_MEGABYTES * BYTES_PER_MEGABYTE;

/** Returns `group` in which each photo either has its files or has a `skipReason`. */
async function extractNewPhotos({ services, reader, monitor, mergeTargetIds }, group) {
  if (group.photos.length === 0) return group;
  const plan = await planGroup(services.database, group, mergeTargetIds);
  const photos = [];
  for (const photo of group.photos) {
    if (plan.photos.includes(photo)) {
      await assertAvailableStorage(services.fileStorage, MIN_AVAILABLE_BYTE_COUNT);
      photos.push(await extractPhoto(services, reader, photo, monitor));
    } else {
      photos.push({ skipReason: 'photoMissing', ...photo });
    }
  }
  return { ...group, photos };
}

function saveGroups({ services, mergeTargetIds, summary }, groups) {
  return services.database.runTransaction(async (transaction) => {
    for (const group of groups) {
      // An earlier group of this transaction may have taken the date, so the plan is made again.
      const plan = await planGroup(transaction, group, mergeTargetIds);
      await saveGroup(transaction, group, plan, mergeTargetIds);
      addToSummary(summary, group, plan);
    }
  });
}

/**
 * Adds the archive that `previewImport` read to the library, and returns the summary of what was
 * added. A record is committed together with its photos and its drawing, so a run that is aborted
 * or fails leaves whole records, and the next run adds the rest.
 */
export function importArchive(services, preview, { signal, onProgress } = {}) {
  const monitor = createTaskMonitor({ signal, onProgress, totalCount: preview.ownerCount });
  return runWithImportSource(services, preview.uri, monitor, async (source, reader) => {
    const mergeTargetIds = await loadMergeTargetIds(services.database);
    const context = { services, reader, monitor, mergeTargetIds, summary: createSummary() };
    const groups = orderEntriesWithinDates(source.iterateGroups(), preview.entryCountsByDate);
    const pendingGroups = [];
    let pendingRecordCount = 0;

    for await (const group of groups) {
      pendingGroups.push(await extractNewPhotos(context, group));
      pendingRecordCount += 1 + group.photos.length;
      if (pendingRecordCount >= RECORDS_PER_TRANSACTION) {
        await saveGroups(context, pendingGroups.splice(0));
        pendingRecordCount = 0;
      }
      await monitor.completeGroup(group);
    }
    await saveGroups(context, pendingGroups);
    return context.summary;
  });
}
