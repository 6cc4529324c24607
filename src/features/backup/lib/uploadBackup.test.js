import { getBackupState, updateBackupState } from './backupState';
import { uploadBackup } from './uploadBackup';
import { createMemoryServer } from '../../../../dev/memoryServer/createMemoryServer';
import {
  addEveryRecordType,
  createTestDevice,
  readBackupData,
  readDeviceData,
  TEST_EMAIL,
} from '../../../../dev/testing/backupDevices';
import { addTestReminder } from '../../../../dev/testing/reminders';
import { addTestPhoto } from '../../../../dev/testing/storageServices';
import { saveEntryText } from '../../../shared/database/entries';
import { createNote } from '../../../shared/database/notes';
import { listRejectedChanges } from '../../../shared/database/outbox';
import { setPhotoKeywords } from '../../../shared/database/photos';
import { saveRecord } from '../../../shared/database/records';
import { emptyTrash } from '../../../shared/database/trash/purge';
import { restoreRecord } from '../../../shared/database/trash/restoreRecord';
import { trashRecord } from '../../../shared/database/trash/trashRecord';
import { addDays } from '../../../shared/lib/dates';
import { getPhotoPath } from '../../../shared/lib/photoPaths';

const DATE = '2026-11-03';
const OWNER = { type: 'entry', date: DATE };
const BATCH_ROUTE = 'POST /backup/items';
const PHOTO_ROUTE = 'PUT /backup/photos/*';

let server;
let device;
let database;

beforeEach(async () => {
  server = createMemoryServer();
  device = await createTestDevice(server);
  ({ database } = device);
});

async function addEntries(entryCount, text) {
  for (let index = 0; index < entryCount; index += 1) {
    await saveEntryText(database, addDays(DATE, index), text);
  }
}

async function expectBackupEqual() {
  expect(await readBackupData(device)).toEqual(await readDeviceData(device));
}

function listBatchSizes() {
  return device.transport
    .listRequests(BATCH_ROUTE)
    .map((request) => request.body.items.length)
    .filter((itemCount) => itemCount > 0);
}

test('the first backup sends every record, the trash included', async () => {
  await addEveryRecordType(device);

  await uploadBackup(device);

  await expectBackupEqual();
});

test('omits the notification id of a reminder', async () => {
  const reminder = await addTestReminder(database, { date: '2100-01-01' });
  await saveRecord(database, 'reminder', { ...reminder, osNotificationId: 'local-only' });

  await uploadBackup(device);

  expect((await readBackupData(device))[reminder.id]).not.toHaveProperty('osNotificationId');
});

test('sends records in batches of 500', async () => {
  await addEntries(1001, 'Park walk');

  await uploadBackup(device);

  expect(listBatchSizes()).toEqual([500, 500, 1]);
});

test('ends a batch by its size in bytes, not in characters', async () => {
  await addEntries(10, 'あ'.repeat(100_000));

  await uploadBackup(device);

  expect(listBatchSizes()).toEqual([7, 3]);
});

test('an edit made while its record is in flight is uploaded too', async () => {
  await uploadBackup(device);
  const entry = await saveEntryText(database, DATE, 'First');
  device.transport.interceptNextRequest(BATCH_ROUTE, async (deliverRequest) => {
    await saveEntryText(database, DATE, 'Second');
    return deliverRequest();
  });

  await uploadBackup(device);

  expect((await readBackupData(device))[entry.id].text).toBe('Second');
});

test('a purge deletes the record from the backup', async () => {
  const entry = await saveEntryText(database, DATE, 'Park walk');
  await uploadBackup(device);
  await trashRecord(database, 'entry', entry.id);
  await emptyTrash(database, device.fileStorage);

  await uploadBackup(device);

  expect(await readBackupData(device)).toEqual({});
});

test('reports progress up to the number of changes', async () => {
  await addTestPhoto(device, OWNER);
  await addTestPhoto(device, OWNER);
  const onProgress = jest.fn();

  await uploadBackup(device, onProgress);

  expect(onProgress.mock.calls.flat()).toEqual(
    [0, 1, 2, 3].map((completedCount) => ({ completedCount, totalCount: 3 })),
  );
});

describe('photos', () => {
  test('uploads four files at a time', async () => {
    for (let index = 0; index < 10; index += 1) await addTestPhoto(device, OWNER);
    const activeCounts = [];
    let activeCount = 0;
    device.transport.interceptRequest = async (request, deliverRequest) => {
      activeCounts.push((activeCount += 1));
      await new Promise(setImmediate);
      activeCount -= 1;
      return deliverRequest();
    };

    await uploadBackup(device);

    expect(Math.max(...activeCounts)).toBe(4);
  });

  test('a keyword edit does not upload the file again', async () => {
    const photo = await addTestPhoto(device, OWNER);
    await uploadBackup(device);
    await setPhotoKeywords(database, photo.id, ['zoo']);

    await uploadBackup(device);

    expect(device.transport.listRequests(PHOTO_ROUTE)).toHaveLength(1);
    await expectBackupEqual();
  });

  test('uploads the file again when the server answers photo_missing', async () => {
    const photo = await addTestPhoto(device, OWNER);
    await uploadBackup(device);
    server.state.users.get(TEST_EMAIL).photos.clear();
    await setPhotoKeywords(database, photo.id, ['zoo']);

    await uploadBackup(device);

    expect(device.transport.listRequests(PHOTO_ROUTE)).toHaveLength(2);
    await expectBackupEqual();
  });

  test('with Wi-Fi only, mobile data carries the text and reports the photo as pending', async () => {
    await addTestPhoto(device, OWNER);
    await updateBackupState(database, { isWifiOnly: true });
    await device.network.setState({ isWifi: false });

    await uploadBackup(device);

    expect(await device.api.getSnapshot()).toMatchObject({
      recordCounts: { entries: 1, photos: 0 },
      pendingChangeCount: 1,
    });
    expect(await getBackupState(database)).toMatchObject({ lastBackupAt: null });
  });
});

describe('one rejected record does not block the rest', () => {
  async function expectOnlyRejection(id, rejectionCode) {
    await addTestPhoto(device, { type: 'entry', date: '2026-11-04' });

    await uploadBackup(device);

    const expectedData = await readDeviceData(device);
    delete expectedData[id];
    expect(await readBackupData(device)).toEqual(expectedData);
    expect(await listRejectedChanges(database, 10)).toMatchObject([{ id, rejectionCode }]);
    expect(await getBackupState(database)).toMatchObject({ rejectedCount: 1 });
  }

  test.each([
    [5, 'record_too_large'],
    [9, 'payload_too_large'],
  ])('a record of %i MiB', async (mebibyteCount, rejectionCode) => {
    const profile = { id: database.createId(), birthDate: DATE };
    const name = 'a'.repeat(mebibyteCount * 2 ** 20);
    await saveRecord(database, 'childProfile', { ...profile, name });

    await expectOnlyRejection(profile.id, rejectionCode);
  });

  test('a record that a restore would refuse', async () => {
    const profile = { id: database.createId(), name: 'A', birthDate: '2026-02-30' };
    await saveRecord(database, 'childProfile', profile);

    await expectOnlyRejection(profile.id, 'invalid_record');
  });

  test('a photo whose file is gone', async () => {
    const photo = await addTestPhoto(device, OWNER);
    await device.fileStorage.deleteFile(getPhotoPath(photo.id));

    await expectOnlyRejection(photo.id, 'photo_unreadable');
  });

  test('a photo whose file is damaged', async () => {
    const photo = await addTestPhoto(device, OWNER);
    await device.fileStorage.writeBytes(getPhotoPath(photo.id), [1, 2, 3]);

    await expectOnlyRejection(photo.id, 'photo_hash_mismatch');
  });
});

describe('a full quota', () => {
  test('still lets a photo deletion through', async () => {
    const photo = await addTestPhoto(device, OWNER);
    await uploadBackup(device);
    server.state.quotaByteCount = 500;
    await createNote(database, { bodyHtml: 'a'.repeat(1000) });
    await trashRecord(database, 'photo', photo.id);
    await emptyTrash(database, device.fileStorage);

    await expect(uploadBackup(device)).rejects.toMatchObject({ code: 'quota_exceeded' });

    expect(await readBackupData(device)).not.toHaveProperty(photo.id);
  });

  test('keeps an entry in the backup whose merged text cannot be uploaded', async () => {
    const entry = await saveEntryText(database, DATE, 'Acknowledged');
    await uploadBackup(device);
    server.state.quotaByteCount = 500;
    await trashRecord(database, 'entry', entry.id);
    await saveEntryText(database, DATE, 'a'.repeat(1000));
    await restoreRecord(database, 'entry', entry.id);

    await expect(uploadBackup(device)).rejects.toMatchObject({ code: 'quota_exceeded' });

    expect((await readBackupData(device))[entry.id].text).toBe('Acknowledged');
  });
});
