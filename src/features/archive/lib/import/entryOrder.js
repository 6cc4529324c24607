/** Returns the date of a live entry's group, and undefined for any other group. */
export function getLiveEntryDate({ type, record }) {
  return type === 'entry' && !record?.deletedAt ? record?.date : undefined;
}

/**
 * Yields `groups` with the entries of each date in the order of their creation, whichever journal
 * they come from. It holds back only the dates of which `entryCountsByDate` expects more entries.
 */
export async function* orderEntriesWithinDates(groups, entryCountsByDate) {
  const pendingGroupsByDate = new Map();
  for await (const group of groups) {
    const date = getLiveEntryDate(group);
    const dateGroups = [...(pendingGroupsByDate.get(date) ?? []), group];
    if (dateGroups.length < entryCountsByDate.get(date)) {
      pendingGroupsByDate.set(date, dateGroups);
    } else {
      pendingGroupsByDate.delete(date);
      yield* dateGroups.sort(
        (first, second) => Date.parse(first.record.createdAt) - Date.parse(second.record.createdAt),
      );
    }
  }
  // A count is too high if the device changed time zone after the preview.
  yield* [...pendingGroupsByDate.values()].flat();
}
