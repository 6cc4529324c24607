import { getLiveEntryDate } from './entryOrder';
import { runWithImportSource } from './importSource';
import { addToSummary, createSummary } from './importSummary';
import { planGroup } from './planGroup';
import { loadMergeTargetIds } from '../../../../shared/database/importLookups';
import { createTaskMonitor } from '../taskMonitor';

/**
 * Validates every record of the archive at `uri`, and changes nothing. Returns the summary of what
 * `importArchive` would add, which is also that function's argument. `mergedDayCount` counts the
 * dates that already have an entry.
 */
export function previewImport(services, uri, { signal, onProgress } = {}) {
  const monitor = createTaskMonitor({ signal, onProgress });
  return runWithImportSource(services, uri, monitor, async (source) => {
    const mergeTargetIds = await loadMergeTargetIds(services.database);
    const summary = createSummary();
    const entryCountsByDate = new Map();
    const mergedDates = new Set();

    for await (const group of source.iterateGroups()) {
      const plan = await planGroup(services.database, group, mergeTargetIds);
      addToSummary(summary, group, plan);
      const date = getLiveEntryDate(group);
      if (date) entryCountsByDate.set(date, (entryCountsByDate.get(date) ?? 0) + 1);
      if (plan.action === 'merge') mergedDates.add(date);
      await monitor.completeGroup(group);
    }

    const dates = [...entryCountsByDate.keys()].sort();
    return {
      ...summary,
      uri,
      format: source.format,
      partNumber: source.partNumber,
      firstDate: dates[0],
      lastDate: dates.at(-1),
      mergedDayCount: mergedDates.size,
      ownerCount: monitor.getCompletedCount(),
      entryCountsByDate,
    };
  });
}
