import { findRecords } from './records';
import { deserializeRecord, serializeRecord } from './serializer';
import { loadSampleLibrary } from '../../../dev/sample/loadSampleLibrary';
import { createStorageServices } from '../../../dev/testing/storageServices';

const NOTE_ITEM = {
  id: '11111111-2222-4333-8444-555555555555',
  type: 'note',
  schemaVersion: 1,
  data: {
    folderId: null,
    title: 'Soup',
    bodyHtml: '<p>Salt</p>',
    createdAt: '2026-11-03T00:00:00.000Z',
    updatedAt: '2026-11-03T00:00:00.000Z',
    deletedAt: null,
  },
};

test('round-trips records through JSON', async () => {
  const services = await createStorageServices();
  await loadSampleLibrary(services, { dayCount: 40 });

  for (const type of ['entry', 'drawing', 'photo', 'note', 'folder']) {
    const records = await findRecords(services.database, type, 'TRUE');
    const json = JSON.stringify(records.map((record) => serializeRecord(type, record)));
    expect(records).not.toHaveLength(0);
    expect(JSON.parse(json).map(deserializeRecord)).toEqual(records);
  }
});

test('omits device-only fields', () => {
  const { data } = serializeRecord('reminder', { id: NOTE_ITEM.id, osNotificationId: 'os-1' });

  expect(data).not.toHaveProperty('osNotificationId');
});

test('reduces a note body to the schema', () => {
  const data = { ...NOTE_ITEM.data, bodyHtml: '<p>Salt</p><script>run()</script>' };

  expect(deserializeRecord({ ...NOTE_ITEM, data }).bodyHtml).toBe('<p>Salt</p>');
});

test('refuses a newer schemaVersion', () => {
  expect(() => deserializeRecord({ ...NOTE_ITEM, schemaVersion: 2 })).toThrow(
    expect.objectContaining({ code: 'schema_too_new' }),
  );
});

test.each([
  ['id', { id: '../koyomi' }],
  ['type', { type: 'constructor' }],
  ['title', { data: { ...NOTE_ITEM.data, title: 1 } }],
])('names the invalid field %s', (field, changes) => {
  expect(() => deserializeRecord({ ...NOTE_ITEM, ...changes })).toThrow(
    expect.objectContaining({ code: 'invalid_record', details: { field } }),
  );
});
