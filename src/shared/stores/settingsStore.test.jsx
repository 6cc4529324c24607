import AsyncStorage from '@react-native-async-storage/async-storage';

import { DEFAULT_SETTINGS } from './settingsSchema';

/** Loads a new instance of the store on the same storage, as a launch does. */
async function launchStore(systemColorScheme = 'light') {
  let store;
  jest.isolateModules(() => {
    const { Appearance } = require('react-native');
    jest.spyOn(Appearance, 'getColorScheme').mockReturnValue(systemColorScheme);
    store = require('./settingsStore');
  });
  await store.loadSettings();
  return store;
}

test.each([
  ['light', 'light'],
  ['dark', 'dark'],
  [null, 'light'],
])('with the system scheme %s, the first launch has the %s theme', async (scheme, theme) => {
  const { getSettings } = await launchStore(scheme);

  expect(getSettings()).toEqual({ ...DEFAULT_SETTINGS, theme });
});

test('keeps the first theme when the system scheme changes later', async () => {
  await launchStore('dark');

  const { getSettings } = await launchStore('light');

  expect(getSettings().theme).toBe('dark');
});

test('keeps a change over a restart', async () => {
  const { updateSettings } = await launchStore();
  await updateSettings({ theme: 'forest', showRokuyo: false });

  const { getSettings } = await launchStore();

  expect(getSettings()).toEqual({ ...DEFAULT_SETTINGS, theme: 'forest', showRokuyo: false });
});

test('ignores an invalid change', async () => {
  const { getSettings, updateSettings } = await launchStore();

  await updateSettings({ theme: 'sepia', weekStart: 1 });

  expect(getSettings()).toEqual({ ...DEFAULT_SETTINGS, weekStart: 1 });
});

test('uses the default for a missing or invalid stored setting and keeps the others', async () => {
  await AsyncStorage.setItem(
    'settings',
    JSON.stringify({ state: { theme: 'sakura', weekStart: 9 }, version: 0 }),
  );

  const { getSettings } = await launchStore();

  expect(getSettings()).toEqual({ ...DEFAULT_SETTINGS, theme: 'sakura' });
});

test.each(['{"state":', 'null', '[]', '"dark"'])(
  'uses the defaults for the stored text %s',
  async (text) => {
    await AsyncStorage.setItem('settings', text);

    const { getSettings } = await launchStore();

    expect(getSettings()).toEqual(DEFAULT_SETTINGS);
  },
);

test('does not overwrite the stored settings after a failed read', async () => {
  const { updateSettings } = await launchStore();
  await updateSettings({ theme: 'forest' });
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('EIO'));
  await launchStore();

  const { getSettings } = await launchStore();

  expect(getSettings().theme).toBe('forest');
});
