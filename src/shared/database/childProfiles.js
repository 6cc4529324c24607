import { deleteRecord, saveRecord } from './records';
import { UserFacingError } from '../lib/errors';
import { assertWithinLimit, countCharacters } from '../lib/limits';

const MAX_CHILD_NAME_LENGTH = 30;

/** Returns the child profiles, oldest child first. */
export function listChildProfiles(database) {
  return database.getAll('SELECT * FROM childProfiles ORDER BY birthDate, name, id');
}

/** Updates the profile `id`, or creates one if `id` is undefined. */
export async function saveChildProfile(database, { id = database.createId(), name, birthDate }) {
  const trimmedName = name.replaceAll('\0', '').trim();
  if (trimmedName === '') throw new UserFacingError('child_name_empty', 'name is empty');
  assertWithinLimit('child_name_too_long', countCharacters(trimmedName), MAX_CHILD_NAME_LENGTH);
  return saveRecord(database, 'childProfile', { id, name: trimmedName, birthDate });
}

export function deleteChildProfile(database, id) {
  return deleteRecord(database, 'childProfile', id);
}
