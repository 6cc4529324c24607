const COUNT_KEYS = { entry: 'entries', note: 'notes', folder: 'folders' };

/**
 * What an import adds or would add. `counts` has the live records, and `otherCount` the reminders,
 * child profiles, trashed records, and the drawings and keywords that stored records lack.
 * `existingCount` counts the entries and notes that the library already has.
 * Each of `skippedItems` is a `reason` with the `date` or the `name` that it concerns.
 */
export function createSummary() {
  return {
    counts: { entries: 0, notes: 0, photos: 0, folders: 0 },
    otherCount: 0,
    existingCount: 0,
    hasSettings: false,
    skippedItems: [],
  };
}

export function addToSummary(summary, group, plan) {
  const { type, record, location, skipReasons = [] } = group;
  const date = record?.date ?? record?.takenDate;
  const name = location ?? record.title ?? record.name;
  for (const reason of [...skipReasons, ...plan.skipReasons]) {
    summary.skippedItems.push(date ? { reason, date } : { reason, name });
  }
  if (plan.action === 'skip') return;

  summary.counts.photos += record.deletedAt ? 0 : plan.photos.length + plan.trashedPhotoIds.length;
  summary.otherCount += plan.keywordUpdates.length + (plan.missingDrawing ? 1 : 0);
  if (plan.action === 'keep') {
    if (!record.deletedAt && (type === 'entry' || type === 'note')) summary.existingCount += 1;
  } else if (type === 'settings') {
    summary.hasSettings = true;
  } else if (record.deletedAt || type === 'reminder' || type === 'childProfile') {
    summary.otherCount += 1;
  } else if (type !== 'photo') {
    summary.counts[COUNT_KEYS[type]] += 1;
  }
}

export function hasAdditions({ counts, otherCount }) {
  return otherCount > 0 || Object.values(counts).some((count) => count > 0);
}

/** Returns `{reason, count, items}` for each reason. An item is `{date, name, count}`. */
export function groupSkippedItems(skippedItems) {
  const reasons = new Set(skippedItems.map(({ reason }) => reason));
  return Array.from(reasons, (reason) => {
    const reasonItems = skippedItems.filter((item) => item.reason === reason);
    const itemsByKey = new Map();
    for (const { date, name } of reasonItems) {
      const count = (itemsByKey.get(date ?? name)?.count ?? 0) + 1;
      itemsByKey.set(date ?? name, { date, name, count });
    }
    return { reason, count: reasonItems.length, items: [...itemsByKey.values()] };
  });
}
