import { selectMergeContent } from './mergeContent';
import { isGroupWithinLimits } from './recordLimits';
import { compareWithStored, selectPhotoChanges } from './storedContent';
import { getDrawingByOwnerId } from '../../../../shared/database/drawings';
import { findEqualChildProfile } from '../../../../shared/database/importLookups';
import { findOwnerRecord } from '../../../../shared/database/owners';
import { measureLibrary } from '../../../../shared/database/recordGroups';
import { getRecord } from '../../../../shared/database/records';
import { listReminders, MAX_REMINDERS_PER_DATE } from '../../../../shared/database/reminders';
import { countDaysLeft } from '../../../../shared/database/trash/trashItems';
import { MAX_YEAR, MIN_YEAR, parseDate } from '../../../../shared/lib/dates';
import { parseNoteHtml } from '../../../../shared/lib/noteHtml';
import { DEFAULT_SETTINGS } from '../../../../shared/stores/settingsSchema';

const FIRST_LAUNCH_THEMES = ['light', 'dark'];

function planSkip(...skipReasons) {
  return { action: 'skip', photos: [], trashedPhotoIds: [], keywordUpdates: [], skipReasons };
}

function areSettingsInitial({ theme, ...preferences }) {
  const isDefault = ([key, value]) =>
    JSON.stringify(value) === JSON.stringify(DEFAULT_SETTINGS[key]);
  return FIRST_LAUNCH_THEMES.includes(theme) && Object.entries(preferences).every(isDefault);
}

/** Settings are the one record that always exists, so they apply only to an untouched install. */
async function planSettings(database, record) {
  const storedRecord = await getRecord(database, 'settings', record.id);
  const isUntouched =
    (await measureLibrary(database)).recordCount === 0 &&
    areSettingsInitial(storedRecord?.preferences ?? DEFAULT_SETTINGS);
  return { ...planSkip(), action: isUntouched ? 'add' : 'keep' };
}

async function findStoredRecord(database, { type, record }, mergeTargetIds) {
  const storedRecord = await getRecord(database, type, mergeTargetIds.get(record.id) ?? record.id);
  if (storedRecord || type !== 'childProfile') return storedRecord;
  return findEqualChildProfile(database, record);
}

async function canRestoreEntry(database, trashedEntry) {
  const liveEntry = await findOwnerRecord(database, { type: 'entry', date: trashedEntry.date });
  if (!liveEntry) return true;
  const drawing = await getDrawingByOwnerId(database, trashedEntry.id);
  const group = { record: { ...trashedEntry, mergedIds: [] }, drawing, canRepeatText: true };
  return (await selectMergeContent(database, liveEntry, group)) !== null;
}

async function planStoredRecord(database, group, storedRecord) {
  if (group.record.deletedAt) return { ...planSkip(), action: 'keep' };
  if (!isGroupWithinLimits(group)) return planSkip('tooLarge');
  const isTrashedEntry = group.type === 'entry' && storedRecord.deletedAt;
  if (isTrashedEntry && !(await canRestoreEntry(database, storedRecord))) {
    return planSkip('mergeTooLarge');
  }
  const selection = await selectPhotoChanges(database, group.photos);
  const { missingDrawing, isDifferent } = await compareWithStored(database, storedRecord, group);
  if (isDifferent) selection.skipReasons.push('differentVersion');
  const action = storedRecord.deletedAt ? 'restore' : 'keep';
  return { ...selection, action, storedRecord, missingDrawing };
}

async function exceedsReminderLimit(database, { type, record }) {
  if (type !== 'reminder' || record.state === 'cancelled') return false;
  return (await listReminders(database, record.date)).length >= MAX_REMINDERS_PER_DATE;
}

function hasContent({ type, record, photos, drawing }, selection) {
  if (drawing || selection.photos.length + selection.trashedPhotoIds.length > 0) return true;
  if (type === 'entry') return record.text.trim() !== '';
  if (type !== 'note') return type !== 'photo';
  const text = record.title + parseNoteHtml(record.bodyHtml).text;
  return text.trim() !== '' || photos.some((photo) => !photo.skipReason);
}

function isInCalendarRange(date) {
  const { year } = parseDate(date);
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

async function planNewRecord(database, group) {
  const { type, record } = group;
  if (record.deletedAt && countDaysLeft(record.deletedAt) === 0) return planSkip('trashExpired');
  if (record.date && !isInCalendarRange(record.date)) return planSkip('dateOutOfRange');
  if (!isGroupWithinLimits(group)) return planSkip('tooLarge');
  if (await exceedsReminderLimit(database, group)) return planSkip('tooManyReminders');

  const selection = await selectPhotoChanges(database, group.photos);
  if (record.deletedAt) selection.trashedPhotoIds = [];
  if (!hasContent(group, selection)) return planSkip(...selection.skipReasons);

  const isLiveEntry = type === 'entry' && !record.deletedAt;
  const storedEntry = isLiveEntry && (await findOwnerRecord(database, { type, date: record.date }));
  if (!storedEntry) return { ...selection, action: 'add' };
  const content = await selectMergeContent(database, storedEntry, group);
  if (!content) return planSkip('mergeTooLarge');
  return { ...selection, action: 'merge', storedRecord: storedEntry, content };
}

/**
 * Decides what importing a RecordGroup does, and changes nothing. Returns the fields of
 * `selectPhotoChanges`, whose `skipReasons` name what is left out, and an `action`:
 * - 'add' saves the record;
 * - 'merge' appends its `content` to `storedRecord`, the entry of its date;
 * - 'keep' leaves `storedRecord`, which is that record or holds it, and adds only what it lacks;
 * - 'restore' does the same after it takes `storedRecord` out of the trash;
 * - 'skip' saves nothing.
 */
export async function planGroup(database, group, mergeTargetIds) {
  if (!group.record) return planSkip();
  if (group.type === 'settings') return planSettings(database, group.record);
  const storedRecord = await findStoredRecord(database, group, mergeTargetIds);
  return storedRecord
    ? planStoredRecord(database, group, storedRecord)
    : planNewRecord(database, group);
}
