import { selectMergeContent } from './mergeContent';
import { isGroupWithinLimits } from './recordLimits';
import { findEqualChildProfile } from '../../../../shared/database/importLookups';
import { findOwnerRecord } from '../../../../shared/database/owners';
import { measureLibrary } from '../../../../shared/database/recordGroups';
import { getRecord } from '../../../../shared/database/records';
import { countDaysLeft } from '../../../../shared/database/trash/trashItems';
import { MAX_YEAR, MIN_YEAR, parseDate } from '../../../../shared/lib/dates';
import { parseNoteHtml } from '../../../../shared/lib/noteHtml';
import { DEFAULT_SETTINGS } from '../../../../shared/stores/settingsSchema';

const FIRST_LAUNCH_THEMES = ['light', 'dark'];

function planSkip(...skipReasons) {
  return { action: 'skip', photos: [], skipReasons };
}

async function selectNewPhotos(database, photos) {
  const selection = { photos: [], skipReasons: [] };
  for (const photo of photos) {
    if (await getRecord(database, 'photo', photo.id)) continue;
    if (photo.skipReason) selection.skipReasons.push(photo.skipReason);
    else selection.photos.push(photo);
  }
  return selection;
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

async function planStoredRecord(database, { record, photos }, storedRecord) {
  if (record.deletedAt) return { ...planSkip(), action: 'keep' };
  if (storedRecord.deletedAt) return planSkip('inTrash');
  const selection = await selectNewPhotos(database, photos);
  if (record.updatedAt > storedRecord.updatedAt) selection.skipReasons.push('laterEdit');
  return { ...selection, action: 'keep', storedRecord };
}

function hasContent({ type, record, photos, drawing }, newPhotos) {
  if (drawing || newPhotos.length > 0) return true;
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

  const selection = await selectNewPhotos(database, group.photos);
  if (!hasContent(group, selection.photos)) return planSkip(...selection.skipReasons);

  const isLiveEntry = type === 'entry' && !record.deletedAt;
  const storedEntry = isLiveEntry && (await findOwnerRecord(database, { type, date: record.date }));
  if (!storedEntry) return { ...selection, action: 'add' };
  const content = await selectMergeContent(database, storedEntry, group);
  if (!content) return planSkip('mergeTooLarge');
  return { ...selection, action: 'merge', storedRecord: storedEntry, content };
}

/**
 * Decides what importing a RecordGroup does, and changes nothing. Returns the `photos` to add, the
 * `skipReasons` of what is left out, and an `action`:
 * - 'add' saves the record;
 * - 'merge' appends its `content` to `storedRecord`, the entry of its date;
 * - 'keep' leaves `storedRecord`, which is that record or holds it, and adds only `photos`;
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
