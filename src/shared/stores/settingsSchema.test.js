import fc from 'fast-check';

import { DEFAULT_SETTINGS, pickValidSettings } from './settingsSchema';

test('accepts the defaults', () => {
  expect(pickValidSettings(DEFAULT_SETTINGS)).toEqual(DEFAULT_SETTINGS);
});

test.each([
  ['theme', 'sepia'],
  ['theme', 'constructor'],
  ['calendarStyle', 3],
  ['weekStart', '1'],
  ['weekStart', 6],
  ['holidayCountry', 'jp'],
  ['holidayCountry', ['JP']],
  ['showRokuyo', 0],
  ['language', 'fr'],
  ['homeButtons', {}],
  ['editorButtons', DEFAULT_SETTINGS.editorButtons.map(({ id }) => ({ id, visible: false }))],
  ['unknownKey', true],
])('drops %s=%j and keeps the other settings', (key, value) => {
  expect(pickValidSettings({ ...DEFAULT_SETTINGS, [key]: value })).toEqual({
    ...DEFAULT_SETTINGS,
    [key]: undefined,
  });
});

test('repairs a button layout and keeps its order', () => {
  const homeButtons = [
    { id: 'trash', visible: false },
    null,
    { id: 'camera', visible: true },
    { id: 'media' },
    { id: 'trash', visible: true },
  ];

  expect(pickValidSettings({ homeButtons }).homeButtons).toEqual([
    { id: 'trash', visible: false },
    { id: 'media', visible: true },
    { id: 'today', visible: true },
    { id: 'search', visible: true },
  ]);
});

test('is idempotent for any JSON value', () => {
  const settings = fc.dictionary(fc.constantFrom(...Object.keys(DEFAULT_SETTINGS)), fc.jsonValue());

  fc.assert(
    fc.property(fc.oneof(settings, fc.jsonValue()), (candidate) => {
      const validSettings = pickValidSettings(candidate);
      expect(pickValidSettings(validSettings)).toEqual(validSettings);
    }),
    { seed: 1 },
  );
});
