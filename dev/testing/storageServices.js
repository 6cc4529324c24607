import { createHash } from 'node:crypto';

import { createTestDatabase } from './database';
import { importPhotoFile } from '../../src/features/photos/lib/photoFiles';
import { addPhoto } from '../../src/shared/database/photos';
import { createMemoryFileStorage } from '../fakes/fileStorage';
import { createFakeImageProcessor } from '../fakes/imageProcessor';

/** Returns the services that hold one device's data, for tests that render nothing. */
export async function createStorageServices({
  connection,
  fileStorage = createMemoryFileStorage(),
} = {}) {
  return {
    database: await createTestDatabase(connection),
    fileStorage,
    imageProcessor: createFakeImageProcessor(fileStorage),
    computeSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
  };
}

/** Adds a photo with unique bytes to `owner` and returns its record. */
export async function addTestPhoto(services, owner) {
  const photoFile = await importPhotoFile(services, `picked://${services.database.createId()}`);
  return addPhoto(services.database, owner, photoFile);
}
