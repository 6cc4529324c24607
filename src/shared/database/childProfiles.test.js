import { listChildProfiles, saveChildProfile } from './childProfiles';
import { createTestDatabase } from '../../../dev/testing/database';

test('lists the oldest child first, with trimmed names', async () => {
  const database = await createTestDatabase();
  await saveChildProfile(database, { name: ' Aoi ', birthDate: '2026-11-05' });
  await saveChildProfile(database, { name: 'Hana', birthDate: '2023-04-01' });

  expect(await listChildProfiles(database)).toMatchObject([{ name: 'Hana' }, { name: 'Aoi' }]);
});

test.each([
  ['child_name_empty', ' \u3000'],
  ['child_name_empty', '\0'],
  ['child_name_too_long', 'あ'.repeat(31)],
])('rejects an invalid name with %s', async (code, name) => {
  const database = await createTestDatabase();

  await expect(saveChildProfile(database, { name, birthDate: '2026-11-05' })).rejects.toMatchObject(
    { code },
  );
});
