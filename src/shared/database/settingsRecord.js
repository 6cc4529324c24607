import { getDeviceState, setDeviceState } from './deviceState';
import { getRecord, saveRecord } from './records';

export const SETTINGS_RECORD_ID = 'settings';
const UNAPPLIED_STATE_KEY = 'hasUnappliedSettings';

/** Stores restored settings. The settings store takes them over, at the next launch at latest. */
export function replaceSettings(database, preferences) {
  return database.runTransaction(async (transaction) => {
    await saveRecord(transaction, 'settings', { id: SETTINGS_RECORD_ID, preferences });
    await setDeviceState(transaction, UNAPPLIED_STATE_KEY, true);
  });
}

/** Mirrors the settings store into its record, after applying a restored record to the store. */
export function synchronizeSettings(database, { getSettings, updateSettings }) {
  return database.runTransaction(async (transaction) => {
    const record = await getRecord(transaction, 'settings', SETTINGS_RECORD_ID);
    if (await getDeviceState(transaction, UNAPPLIED_STATE_KEY)) {
      await updateSettings(record.preferences);
      await setDeviceState(transaction, UNAPPLIED_STATE_KEY, false);
    }
    const preferences = getSettings();
    if (JSON.stringify(record?.preferences) !== JSON.stringify(preferences)) {
      await saveRecord(transaction, 'settings', { id: SETTINGS_RECORD_ID, preferences });
    }
  });
}
