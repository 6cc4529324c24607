import { act, renderHook } from '@testing-library/react-native';

import { useSettingsMirror } from './useSettingsMirror';
import { createTestDatabase } from '../../dev/testing/database';
import { getRecord } from '../shared/database/records';
import { replaceSettings, SETTINGS_RECORD_ID } from '../shared/database/settingsRecord';
import { ServicesContext } from '../shared/hooks/useServices';
import { DEFAULT_SETTINGS } from '../shared/stores/settingsSchema';
import { getSettings, updateSettings } from '../shared/stores/settingsStore';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

// The read queues behind the mirror's transactions.
async function getMirroredSettings() {
  return (await getRecord(database, 'settings', SETTINGS_RECORD_ID)).preferences;
}

async function mountMirror() {
  const hook = renderHook(useSettingsMirror, {
    wrapper: ({ children }) => <ServicesContext value={{ database }}>{children}</ServicesContext>,
  });
  await getMirroredSettings();
  return hook;
}

test('writes the settings record at launch', async () => {
  await mountMirror();

  expect(await getMirroredSettings()).toEqual(DEFAULT_SETTINGS);
});

test('mirrors a change into the record', async () => {
  await mountMirror();

  await updateSettings({ theme: 'forest' });

  expect(await getMirroredSettings()).toMatchObject({ theme: 'forest' });
});

test('queues no backup change at a launch with unchanged settings', async () => {
  (await mountMirror()).unmount();
  const outboxRows = await database.getAll('SELECT * FROM outbox');

  await mountMirror();

  expect(await database.getAll('SELECT * FROM outbox')).toEqual(outboxRows);
});

test('applies the valid settings of a restore to the store', async () => {
  await mountMirror();

  await act(() => replaceSettings(database, { theme: 'sakura', weekStart: 9 }));

  expect(await getMirroredSettings()).toEqual({ ...DEFAULT_SETTINGS, theme: 'sakura' });
  expect(getSettings()).toEqual({ ...DEFAULT_SETTINGS, theme: 'sakura' });
});

test('applies at launch a restore that the previous run committed', async () => {
  await replaceSettings(database, { theme: 'sakura' });

  await mountMirror();

  expect(getSettings().theme).toBe('sakura');
});

test('keeps a change that follows a restore', async () => {
  await replaceSettings(database, { theme: 'sakura' });
  await mountMirror();

  await updateSettings({ theme: 'dark' });

  expect(await getMirroredSettings()).toMatchObject({ theme: 'dark' });
});
