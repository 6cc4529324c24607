import { replaceBackup } from './backupLink';
import { uploadBackup } from './uploadBackup';
import { dumpLibrary } from '../../../../dev/lib/dumpLibrary';
import { createMemoryServer } from '../../../../dev/memoryServer/createMemoryServer';
import {
  addEveryRecordType,
  createNetworkError,
  createTestDevice,
  readBackupData,
  restoreTestBackup,
  setSubscriptionEnd,
  TEST_EMAIL,
} from '../../../../dev/testing/backupDevices';
import { addTestPhoto } from '../../../../dev/testing/storageServices';
import { getEntry, moveEntry, saveEntryText } from '../../../shared/database/entries';
import { createNote } from '../../../shared/database/notes';
import { countPendingChanges } from '../../../shared/database/outbox';
import { listPhotos } from '../../../shared/database/photos';
import { findMatches } from '../../../shared/database/search';
import { restoreRecord } from '../../../shared/database/trash/restoreRecord';
import { listTrashItems } from '../../../shared/database/trash/trashItems';
import { getPhotoPath } from '../../../shared/lib/photoPaths';

const DATE = '2026-11-03';
const LOCAL_DATE = '2026-11-10';
const PHOTO_ROUTE = 'GET /backup/photos/*';

let server;
let source;
let target;
let photo;

beforeEach(async () => {
  server = createMemoryServer();
  source = await createTestDevice(server);
  await addEveryRecordType(source);
  await saveEntryText(source.database, DATE, 'Park walk');
  photo = await addTestPhoto(source, { type: 'entry', date: DATE });
  await uploadBackup(source);
  target = await createTestDevice(server);
});

async function expectEqualLibraries() {
  expect(await dumpLibrary(target)).toEqual(await dumpLibrary(source));
}

/** Runs `expectOutcome` on a restore, and checks that neither the device nor the writer changed. */
async function expectNoChange(options, expectOutcome) {
  await saveEntryText(target.database, LOCAL_DATE, 'On the new phone');
  const expectedLibrary = await dumpLibrary(target);

  await expectOutcome(expect(restoreTestBackup(target, options)));

  expect(await dumpLibrary(target)).toEqual(expectedLibrary);
  expect(await source.api.getSnapshot()).toMatchObject({ isWriter: true });
}

test('restores every record type, the trash and the photo bytes', async () => {
  await restoreTestBackup(target);

  await expectEqualLibraries();
  expect(await countPendingChanges(target.database)).toBe(0);
});

test('search finds restored text', async () => {
  await restoreTestBackup(target);

  const matches = await findMatches(target.database, 'entry', ['park'], { offset: 0, limit: 10 });
  expect(matches.records).toMatchObject([{ date: DATE }]);
});

test('the next edit takes a revision above every downloaded one', async () => {
  for (let index = 0; index < 500; index += 1) {
    await saveEntryText(source.database, DATE, `Draft ${index}`);
  }
  await uploadBackup(source);
  await restoreTestBackup(target);

  const entry = await saveEntryText(target.database, DATE, 'Final');
  await uploadBackup(target);

  expect((await readBackupData(target))[entry.id].text).toBe('Final');
});

test('an entry that the backup lacks can be restored from the trash with its photo', async () => {
  const owner = { type: 'entry', date: DATE };
  const entry = await saveEntryText(target.database, DATE, 'On the new phone');
  await addTestPhoto(target, owner);

  await restoreTestBackup(target);
  expect((await listTrashItems(target.database)).map(({ id }) => id)).toContain(entry.id);
  await restoreRecord(target.database, 'entry', entry.id);

  expect((await getEntry(target.database, DATE)).text).toBe('Park walk\n\nOn the new phone');
  expect(await listPhotos(target.database, owner)).toHaveLength(2);
});

test('the confirmation counts what goes to the trash and the unsent edits that are lost', async () => {
  await saveEntryText(source.database, DATE, 'Edited');
  await saveEntryText(source.database, LOCAL_DATE, 'New');
  await createNote(source.database, { title: 'New' });
  const confirmRestore = jest.fn(async () => false);

  await restoreTestBackup(source, { confirmRestore });

  expect(confirmRestore).toHaveBeenCalledWith(
    expect.objectContaining({ trashedCount: 2, overwrittenCount: 1 }),
  );
});

test('restores two entries whose dates were exchanged locally', async () => {
  await saveEntryText(source.database, LOCAL_DATE, 'Second');
  await uploadBackup(source);
  const expectedLibrary = await dumpLibrary(source);
  await moveEntry(source.database, DATE, '2026-12-01');
  await moveEntry(source.database, LOCAL_DATE, DATE);
  await moveEntry(source.database, '2026-12-01', LOCAL_DATE);

  await restoreTestBackup(source);

  expect(await dumpLibrary(source)).toEqual(expectedLibrary);
});

test('pages again when the source uploads before the claim', async () => {
  target.transport.interceptNextRequest('POST /backup/claim', async (deliverRequest) => {
    await addTestPhoto(source, { type: 'entry', date: LOCAL_DATE });
    await uploadBackup(source);
    return deliverRequest();
  });

  await restoreTestBackup(target);

  await expectEqualLibraries();
});

test('restores a replaced backup', async () => {
  await replaceBackup(target);
  const { replacedBackups } = await target.api.getSnapshot();

  await restoreTestBackup(target, { backup: replacedBackups[0] });

  await expectEqualLibraries();
});

test('restores 29 days after the subscription expired', async () => {
  await setSubscriptionEnd(target, -29);

  await restoreTestBackup(target);

  await expectEqualLibraries();
});

describe('photos', () => {
  test('a retry downloads no photo twice', async () => {
    const downloadedKeys = [];
    let maxDownloadCount = 5;
    target.transport.interceptRequest = ({ route, pathParameter }, deliverRequest) => {
      if (route !== PHOTO_ROUTE) return deliverRequest();
      if (downloadedKeys.length === maxDownloadCount) throw createNetworkError();
      downloadedKeys.push(pathParameter);
      return deliverRequest();
    };
    await expect(restoreTestBackup(target)).rejects.toThrow('Network Error');
    maxDownloadCount = Infinity;

    await restoreTestBackup(target);

    const { photoHashes } = await dumpLibrary(target);
    expect(downloadedKeys.sort()).toEqual(Object.values(photoHashes).sort());
  });

  test('a download with the wrong hash is repeated', async () => {
    target.transport.interceptNextRequest(PHOTO_ROUTE, () => ({
      status: 200,
      data: new ArrayBuffer(8),
    }));

    await restoreTestBackup(target);

    await expectEqualLibraries();
  });

  test('a damaged local file is replaced', async () => {
    await source.fileStorage.writeBytes(getPhotoPath(photo.id), [1, 2, 3]);

    await restoreTestBackup(source);

    expect((await dumpLibrary(source)).photoHashes[photo.id]).toBe(photo.remoteKey);
  });

  test('with consent, a photo that the server lost is left out', async () => {
    server.state.users.get(TEST_EMAIL).photos.delete(photo.remoteKey);
    const confirmMissingPhotos = jest.fn(async () => true);

    await restoreTestBackup(target, { confirmMissingPhotos });

    expect(confirmMissingPhotos).toHaveBeenCalledWith(1);
    expect(await getEntry(target.database, DATE)).toMatchObject({ text: 'Park walk' });
    expect(await listPhotos(target.database, { type: 'entry', date: DATE })).toEqual([]);
  });
});

describe('changes nothing', () => {
  test('when the user declines', () =>
    expectNoChange({ confirmRestore: async () => false }, ({ resolves }) => resolves.toBe(false)));

  test('when the user declines to go on without a damaged photo', async () => {
    server.state.users.get(TEST_EMAIL).photos.set(photo.remoteKey, new Uint8Array(8));

    await expectNoChange({ confirmMissingPhotos: async () => false }, ({ resolves }) =>
      resolves.toBe(false),
    );
  });

  test('when it is aborted', async () => {
    const abortController = new AbortController();
    const onProgress = ({ phase }) => phase === 'photos' && abortController.abort();

    await expectNoChange({ signal: abortController.signal, onProgress }, ({ rejects }) =>
      rejects.toThrow(),
    );
  });

  test('when free space is short, before any photo is downloaded', async () => {
    target.fileStorage.getAvailableByteCount = async () => 1000;

    await expectNoChange({}, ({ rejects }) =>
      rejects.toMatchObject({ code: 'restore_needs_space' }),
    );
    expect(target.transport.listRequests(PHOTO_ROUTE)).toEqual([]);
  });

  test('when a record has a newer schemaVersion', async () => {
    const item = { id: 'settings', type: 'settings', revision: 999, schemaVersion: 2, data: {} };
    await source.api.uploadItems(null, { items: [item], pendingChangeCount: 0 });

    await expectNoChange({}, ({ rejects }) => rejects.toMatchObject({ code: 'schema_too_new' }));
  });
});
